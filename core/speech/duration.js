// Seconds that each adds at speed 1, fitted to voiced briefings. `bench:speech` shows the fit.
const COSTS = [
  [/\p{L}/gu, 0.0717],
  [/[,:;]/g, 0.135],
  [/\b[A-Z]\b/g, 0.165],
];

/** How long a cohost takes over one sentence, without the pause after it. */
export function estimateSeconds(spoken, { pace, voice }) {
  const seconds = COSTS.reduce(
    (sum, [each, cost]) => sum + cost * (spoken.match(each)?.length ?? 0),
    0,
  );
  return (seconds * pace) / voice.speed;
}
