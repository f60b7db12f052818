// None tells of a rise, a fall, a cause, a trade or a company's doings.

const REGULAR = `absorb acknowledge add address admire admit affect agree amount analyse analyze
  announce answer appreciate arrive ask attach attend await belong bookmark borrow brew brief
  browse calculate call care carry chat check chew circle clarify clear clock close collect
  comment compare complete concentrate conclude confess consult contextualise contextualize
  continue contrast convert count cover crunch cue decide decipher decode define deliver describe
  deserve detail digest discuss dwell elaborate emphasise emphasize end enjoy enlighten enquire
  enter examine explain explore fare fetch file fill finish fit flag flatter flip focus follow
  frame gather glance grasp greet guide hand handle happen head help highlight hop hope include
  indulge inform inquire insist inspect interest interpret interrupt intrigue introduce invite
  involve join jot jump label land learn like linger list listen look love mark matter measure
  mention move muse name narrate need note notice observe offer open outline owe paint paraphrase
  pass pause pay peek perform permit pick picture place play ponder pour prefer prepare present
  print proceed process promise pronounce provide publish query quiz quote raise rank reach
  realise realize recap recite recount reflect register relate remember remind repeat rephrase
  reply report represent request restate resume return reveal review revisit round save scan
  scribble scroll seem serve settle sharpen shift show simplify sip sketch skim skip sound spare
  spell spoil spot start state steer step stress study summarise summarize supply survey switch
  tackle talk tally thank thicken toss touch trace track trade translate travel try tune turn
  underline underscore unfold unpack untangle unveil update use visit wait walk want weigh welcome
  widen wonder work wrap`;

const IRREGULAR = `be am is are was were been being; begin began begun beginning; bring brought;
  catch caught; choose chose; come came; do does did done; draw drew drawn; drink drank;
  drive drove driven; feel felt; find found; forget forgot forgotten; get got gotten;
  give gave given; go goes went gone; grab grabbed; have has had; hear heard; hit; keep kept;
  know knew known; lead led; leave left; lend lent; let; make made; mean meant; meet met; put;
  read; rewind; run ran; say said; see saw seen seeing; set; sit sat; speak spoke spoken;
  spend spent; stand stood; swing; take took taken; teach taught; tell told; think thought;
  throw threw; understand understood; write wrote written`;

export const withS = (word) =>
  `${word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=[sx]|[cs]h)$/, 'e')}s`;

const beforeVowel = (verb) =>
  verb.replace(/^([^aeiou]*[aeiou])([^aeiouwxy])$/, '$1$2$2').replace(/e$/, '');
const pastOf = (verb) => `${beforeVowel(verb).replace(/(?<=[^aeiou])y$/, 'i')}ed`;

export const regularFormsOf = (verb) => [verb, pastOf(verb), `${beforeVowel(verb)}ing`];

const formsOf = ([verb, ...others]) =>
  [verb, withS(verb), `${beforeVowel(verb)}ing`, ...others].map((form) => [form, verb]);

/** Every form of a verb, to its plain form. */
export const VERBS = new Map(
  [
    ...REGULAR.split(/\s+/).map((verb) => [verb, pastOf(verb)]),
    ...IRREGULAR.split(/;\s+/).map((forms) => forms.split(' ')),
  ].flatMap(formsOf),
);
