// Pieces of the patterns that are matched against an outline.

export const any = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;
/** Any number of these, each after its space. */
export const run = (...choices) => `(?: (?:${choices.join('|')}))*`;
export const whole = (...choices) => new RegExp(`^(?:${choices.join('|')})$`);

export const ARTICLE = any('a an the this that these those my your our some another each more');
export const ORDER = any('first next last');
export const LINK = any(`about across against alongside at beside between by for from in into of on
  onto or over through to with then here there`);
export const HOST = any('me us you PERSON');
export const QUESTION_WORD = any('what how where which who whose whether');

export const TELLING = any(`
  absorb acknowledge answer ask begin check circle clarify comment compare concentrate consult
  contrast cover decipher decode define describe digest discuss dwell elaborate emphasise
  emphasize examine explain explore flag focus frame glance grasp hear highlight interpret
  interrupt introduce know learn linger listen look mean measure meet mention note notice
  outline paint pause peek picture process quote read recap recite recount remember remind
  repeat rephrase report restate say scan see show simplify sketch skim speak spell spot start
  summarise summarize survey talk tell think translate underline unpack untangle visit wonder`);

/** Words about the telling of a fact, and not about the fact. */
export const SHOW_WORDS = [
  ARTICLE,
  ORDER,
  LINK,
  HOST,
  'TOPIC|NEWS|QUALITY|something|else|only|(?<=NEWS |PERSON )its',
].join('|');
/** Those, and the names of what facts are about. With no verb among them they claim nothing. */
export const NAMING_WORDS = `${SHOW_WORDS}|MARKET|EVENT|PERIOD|it|(?<!NEWS |PERSON )its|other|rest`;
