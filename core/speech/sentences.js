// The voice model drops whatever lies past about 510 phonemes and rushes long input well before that.
const MAX_CHARACTERS = 240;

// From the most natural place to take a breath to the least.
const BREAKS = [/(?<=[:;]) /g, /(?<=,) /g, / (?=(?:but|while|which|with|after|at) )/g, / /g];

function halve(sentence) {
  if (sentence.length <= MAX_CHARACTERS) return [sentence];
  const middle = sentence.length / 2;
  const distance = (index) => Math.abs(index - middle);
  const [cut = Math.floor(middle)] = BREAKS.flatMap((pattern) =>
    [...sentence.matchAll(pattern)]
      .map(({ index }) => index)
      .filter((index) => distance(index) < middle * 0.6)
      .sort((a, b) => distance(a) - distance(b)),
  );
  return [sentence.slice(0, cut), sentence.slice(cut).trim()].flatMap(halve);
}

/** The pieces that are voiced one at a time: sentences, and parts of any that is too long. */
export const splitSentences = (spoken) =>
  spoken
    .split(/(?<=[.?!])\s+/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /\p{L}/u.test(sentence))
    .flatMap(halve);

export const wordCount = (words) => words.split(' ').length;
