// Pieces of the patterns that are matched against an outline.

export const any = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;
/** Any number of these, each after its space. */
export const run = (...choices) => `(?: (?:${choices.join('|')}))*`;
export const whole = (...choices) => new RegExp(`^(?:${choices.join('|')})$`);

export const ARTICLE = any('a an the this that these those my your our some another each more');
export const ORDER = any('first next last');
export const LINK = any(`about across against alongside at beside between by for from in into of on
  onto or over through to with without then here there`);
export const HOST = any('me us you PERSON');
export const QUESTION_WORD = any('what how when where which who whose whether');

/** What a cohost does on purpose, and so may promise or ask for. */
export const SPEAKING = any(`
  acknowledge address admit analyse analyze answer ask begin brief calculate check circle clarify
  comment compare conclude confess consult contextualise contextualize contrast cover decipher
  decode define describe detail discuss dwell elaborate emphasise emphasize enlighten examine
  explain explore flag focus frame glance highlight include inform inspect interpret interrupt
  introduce linger list listen look mention narrate note outline paint paraphrase pause peek
  present pronounce quote read recap recite recount remind repeat rephrase report restate reveal
  review revisit rewind say scan show simplify sketch skim speak spell start summarise summarize
  survey tackle talk tally tell translate underline unpack untangle unveil update visit widen`);
export const NOTICING = any(`
  absorb concentrate digest grasp hear know learn mean measure meet notice picture process
  realise realize remember see spot think wonder`);
export const TELLING = `(?:${SPEAKING}|${NOTICING})`;
/** Harmless when done to a part of the show, and a tip when done to a holding. */
export const HANDLING = any(`
  add appreciate bookmark borrow bring carry catch close come continue count crunch deliver do
  draw end enjoy fetch file find finish flatter flip follow gather get give go grab guide hand
  handle have help join keep lead leave lend let like love make mark move need offer open owe
  pass pour prefer prepare print promise provide put quiz raise reach run save scroll set sharpen
  sip skip spare spend spoil steer step take thank throw toss try turn understand use wait walk
  want welcome write`);

/** Words about the telling of a fact, and not about the fact. */
export const SHOW_WORDS = [
  ARTICLE,
  ORDER,
  LINK,
  HOST,
  'TOPIC|NEWS|QUALITY|something|anything|everything|else|only|all|any|as|before|further|mine|(?<=NEWS |PERSON )its',
].join('|');
/** Those, and the names of what facts are about. With no verb among them they claim nothing. */
export const NAMING_WORDS = `${SHOW_WORDS}|MARKET|EVENT|PERIOD|it|(?<!NEWS |PERSON )its|other|rest`;
export const NAMED = run(
  NAMING_WORDS,
  'THING|as it be|(?<=(?:with|against) (?:a|the|its) )ASKING|the (?:start|end)(?= of (?:the|this|our) TOPIC)',
  `(?<=\\b(?:to|me|us|you) )(?:${TELLING}|put|understand|make|add|finish|end|close)`,
);
