// None tells of a rise, a fall, a cause, a trade or a company's doings.

const REGULAR = `absorb acknowledge add admire affect amount announce answer appreciate arrive ask
  attach attend await belong borrow brew browse calculate call care carry chat check chew circle
  clarify clear clock close collect comment compare complete concentrate conclude confess consult
  continue contrast convert count cover decipher decode define deliver describe deserve detail
  digest discuss dwell elaborate emphasise emphasize end enjoy enlighten enquire enter examine
  explain explore fare fetch file fill finish fit flag flip focus follow frame gather glance grasp
  greet guide hand happen head help highlight include indulge inform inquire inspect interest
  interpret interrupt intrigue introduce invite involve join jot label land learn like linger list
  listen look love mark matter measure mention move muse name narrate need note notice observe
  offer open outline owe paint paraphrase pass pause peek perform pick picture place play ponder
  pour prefer prepare present proceed process promise pronounce provide publish query quote raise
  rank reach recap recite recount reflect register relate remember remind repeat rephrase reply
  report request restate resume return reveal revisit round scan scribble seem serve settle
  sharpen shift show simplify sip sketch skim sound spare spell spot start state steer step stress
  study summarise summarize supply survey switch tackle talk thank thicken touch trace track
  translate travel try tune turn underline underscore unfold unpack untangle visit walk want weigh
  welcome wonder work`;

const IRREGULAR = `be am is are was were been being; begin began begun beginning; bring brought;
  catch caught; come came; do does did done; draw drew drawn; drink drank; drive drove driven;
  feel felt; find found; get got gotten; give gave given; go goes went gone; have has had; hear heard; keep kept;
  know knew known; lead led; leave left; lend lent; let; make made; mean meant; meet met; put; read;
  run ran; say said; see saw seen seeing; set; sit sat; speak spoke spoken; spend spent; stand stood;
  take took taken; teach taught; tell told; think thought; understand understood; write wrote written`;

export const withS = (word) =>
  `${word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=[sx]|[cs]h)$/, 'e')}s`;

const beforeVowel = (verb) =>
  verb.replace(/^([^aeiou]*[aeiou])([^aeiouwxy])$/, '$1$2$2').replace(/e$/, '');
const pastOf = (verb) => `${beforeVowel(verb).replace(/(?<=[^aeiou])y$/, 'i')}ed`;

const formsOf = ([verb, ...others]) =>
  [verb, withS(verb), `${beforeVowel(verb)}ing`, ...others].map((form) => [form, verb]);

/** Every form of a verb, to its plain form. */
export const VERBS = new Map(
  [
    ...REGULAR.split(/\s+/).map((verb) => [verb, pastOf(verb)]),
    ...IRREGULAR.split(/;\s+/).map((forms) => forms.split(' ')),
  ].flatMap(formsOf),
);
