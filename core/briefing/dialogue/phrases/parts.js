/** Patterns with semicolons between them as one pattern. A long one may break after a bar. */
export const oneOf = (list) => `(?:${list.trim().replace(/\|\n\s*|;\s*/g, '|')})`;

/** Where a clause starts and ends, in a sentence's plain words. */
export const START = '(?<=^|[,:] |(?:^|, )(?:and|but|so|now|oh|then|just|okay) )';
export const END = '(?= ?[,.?!:]|$)';

export const IT = '(?:(?:that|this) one|it|that|this|things|them)';
export const MOMENT = '(?:just )?(?:a|one) (?:second|sec|minute|moment|beat)';
export const PRAISE = oneOf(`
  good; great; nice; fine; fair; fun; lovely; perfect; excellent; smart; clever; reasonable;
  tidy; smooth; cool; sharp; right; favou?rite; best; big`);
