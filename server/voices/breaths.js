// The model takes 510 symbols, but hurries on long input, and its memory grows with the length.
const LONGEST_BREATH = 200;

const BREAKS = [
  { pattern: /[.!?…]["”)]* /g, pauseSeconds: 0.3 },
  { pattern: /[,;:—]["”)]* /g, pauseSeconds: 0.16 },
  { pattern: / /g, pauseSeconds: 0.05 },
  { pattern: /./g, pauseSeconds: 0 },
];

/** The strongest kind of break that leaves no scrap, at the place nearest the middle. */
function bestBreak(phonemes) {
  const offCentre = (at) => Math.abs(at / phonemes.length - 0.5);
  for (const { pattern, pauseSeconds } of BREAKS) {
    const [at] = [...phonemes.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((place) => offCentre(place) < 0.4)
      .sort((a, b) => offCentre(a) - offCentre(b));
    if (at) return { at, pauseSeconds };
  }
}

/** Splits phonemes into runs that the model voices whole, each with the pause that follows it. */
export function splitIntoBreaths(phonemes, pauseSeconds = 0) {
  if (phonemes.length <= LONGEST_BREATH) return [{ phonemes, pauseSeconds }];
  const split = bestBreak(phonemes);
  return [
    ...splitIntoBreaths(phonemes.slice(0, split.at).trim(), split.pauseSeconds),
    ...splitIntoBreaths(phonemes.slice(split.at).trim(), pauseSeconds),
  ];
}
