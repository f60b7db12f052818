const wordsOf = (list) => list.trim().split(/\s+/);

/** Harmless at the start of a sentence only: "well" is a pause there, and "did well" a verdict. */
const OPENERS = wordsOf('ah hmm oh okay right well carry moving');

/**
 * The words from which a larger model may write talk of its own. None is a word of number, size,
 * direction, approval, denial, cause, time to come or advice, and none names a company.
 */
export const TALK_WORDS = [
  ...OPENERS,
  ...wordsOf(`
    a about and answer are as ask asked asking backdrop background briefing context curious detail
    details did do else figure figures for friend hear heard hearing hello here i i'm indeed
    interesting is just know let's listen listener listeners listening me mention mentioned my
    noted notebook notes noticed of on our picture please question questions radio read reading
    really recap said say see show spotted story summary tell thank thanks that that's the then
    there there's told understood us was we we're were what what's where with wondered wondering
    word words yes you you're your
  `),
];

export const TALK_MAX_WORDS = 14;

const ALLOWED = new Set(TALK_WORDS);
const SHAPE = /^[A-Za-z]+(?:'[a-z]+)?(?:[,.?!]? [A-Za-z]+(?:'[a-z]+)?)*[.?!]$/;

/** Harmless words that together would be heard as a tip, a move or a cause. */
const TURNS_OF_PHRASE =
  /\b(?:for (?:you|me|us|your)|(?:moving|carry)(?! on\b)|do (?:that|as|what)|thank (?!you)|on (?:the|that|a|your) (?:story|figures?|words?|notes))\b/i;

/** Whether a line of the model's own may be said. `names` are the people that it may address. */
export function checkTalk(text, { names = [] } = {}) {
  const refuse = (reason) => ({ ok: false, reason });
  if (typeof text !== 'string' || !SHAPE.test(text)) return refuse('not a plain sentence');
  const sentences = text
    .split(/[.?!] ?/)
    .filter(Boolean)
    .map((sentence) =>
      sentence.split(/,? /).map((word, at) => {
        if (names.includes(word) || /^I(?:'m)?$/.test(word)) return 'i';
        // A capital in mid-sentence makes a name or a ticker, so only the first is folded.
        return at === 0 ? word[0].toLowerCase() + word.slice(1) : word;
      }),
    );
  const words = sentences.flat();
  if (words.length > TALK_MAX_WORDS) return refuse(`more than ${TALK_MAX_WORDS} words`);
  const stranger = words.find((word) => !ALLOWED.has(word));
  if (stranger) return refuse(`"${stranger}" is outside the vocabulary`);
  if (words.some((word, at) => word !== 'i' && word === words[at - 1])) return refuse('a stutter');
  const strayOpener = sentences.some((sentence) =>
    sentence.some(
      (word, at) => at > 0 && OPENERS.includes(word) && !OPENERS.includes(sentence[at - 1]),
    ),
  );
  if (strayOpener || TURNS_OF_PHRASE.test(text))
    return refuse('could be heard as a verdict or a tip');
  return { ok: true };
}
