/**
 * The words from which a larger model may write talk of its own. None is a word of number, size,
 * direction, approval, denial, cause, time to come or advice, and none names a company, so no
 * arrangement of them says anything about a market.
 */
export const TALK_WORDS = `
  a about again ah along already and answer appreciate are as ask asked asking attention backdrop
  background briefing carry caught cheers clear clearly context continue course covered curious
  detail details did do ears else explained fair figure figures follow following friend glad
  headline headlines hear heard hearing hello here hmm i i'm indeed interesting is just know
  let's listen listener listeners listening me mention mentioned moving my noted notebook notes
  noticed oh okay on our paying picture please pleasure put question questions quite radio read
  reading ready really recap right said say see show spotted still story summary tell thank thanks
  that that's the then there there's together told understood us was we we're welcome well were
  what what's where with wondered wondering word words yes you you're your for of to
`
  .trim()
  .split(/\s+/);

export const TALK_MAX_WORDS = 14;

const ALLOWED = new Set(TALK_WORDS);
const SHAPE = /^[A-Za-z]+(?:'[a-z]+)?(?:[,.?!]? [A-Za-z]+(?:'[a-z]+)?)*[.?!]$/;

/** Harmless words that together would be heard as a tip, a move or a cause. */
const TURNS_OF_PHRASE =
  /\b(?:for (?:you|me|us|your)|put (?:your|that|the)|(?:is|was|are|were|'s|'re|still|really) moving(?! (?:on|along))|ready (?:to|for)|follow (?:that|the|me|us|my|our)|explained (?:the|that) (?!word)|(?:is|was|'s) fair|a put|paying(?! attention))\b/i;

/** Whether a line of the model's own may be said. `names` are the people that it may address. */
export function checkTalk(text, { names = [] } = {}) {
  const refuse = (reason) => ({ ok: false, reason });
  if (typeof text !== 'string' || !SHAPE.test(text)) return refuse('not a plain sentence');
  const sentences = text.split(/[.?!] ?/).filter(Boolean);
  const words = sentences.flatMap((sentence) =>
    // A capital in mid-sentence makes a name or a ticker, so only the first letter is folded.
    sentence.split(/,? /).map((word, at) => {
      if (names.includes(word) || /^I(?:'m)?$/.test(word)) return 'i';
      return at === 0 ? word[0].toLowerCase() + word.slice(1) : word;
    }),
  );
  if (words.length > TALK_MAX_WORDS) return refuse(`more than ${TALK_MAX_WORDS} words`);
  const stranger = words.find((word) => !ALLOWED.has(word));
  if (stranger) return refuse(`"${stranger}" is outside the vocabulary`);
  if (words.some((word, at) => word !== 'i' && word === words[at - 1])) return refuse('a stutter');
  if (TURNS_OF_PHRASE.test(text)) return refuse('could be heard as a tip or a move');
  return { ok: true };
}
