const CLAUSE_BREAKS = [
  { pattern: /[.!?…]["”)]* /g, pauseSeconds: 0.3 },
  { pattern: /[,;:—]["”)]* /g, pauseSeconds: 0.16 },
];
const ANY_BREAKS = [
  ...CLAUSE_BREAKS,
  { pattern: / /g, pauseSeconds: 0.05 },
  { pattern: /./g, pauseSeconds: 0 },
];

/** The strongest kind of break that leaves no scrap, at the place nearest the middle. */
function bestBreak(text, { breaks, leastShare }) {
  const offCentre = (at) => Math.abs(at / text.length - 0.5);
  for (const { pattern, pauseSeconds } of breaks) {
    const [at] = [...text.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((place) => offCentre(place) < 0.5 - leastShare)
      .sort((a, b) => offCentre(a) - offCentre(b));
    if (at) return { at, pauseSeconds };
  }
}

function splitUp(text, rules, pauseSeconds = 0) {
  const split = text.length > rules.longest && bestBreak(text, rules);
  if (!split) return [{ text, pauseSeconds }];
  return [
    ...splitUp(text.slice(0, split.at).trim(), rules, split.pauseSeconds),
    ...splitUp(text.slice(split.at).trim(), rules, pauseSeconds),
  ];
}

/** Splits phonemes into runs no longer than `longest`, each with the pause that follows it. */
export const splitPhonemes = (phonemes, longest) =>
  splitUp(phonemes, { longest, breaks: ANY_BREAKS, leastShare: 0.1 });

/** The same for words, but only where a speaker would pause anyway, so a run may stay longer. */
export const splitIntoClauses = (words, longest) =>
  splitUp(words, { longest, breaks: CLAUSE_BREAKS, leastShare: 0.2 });
