const SECONDS_A_LETTER = 0.072;

/** How long a cohost takes over one sentence, without the pause after it. */
export const estimateSeconds = (spoken, cohost) =>
  (0.2 + spoken.replace(/[^\p{L},]/gu, '').length * SECONDS_A_LETTER) / cohost.voice.speed;
