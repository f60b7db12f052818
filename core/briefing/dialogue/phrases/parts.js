/** Patterns with semicolons between them as one pattern. A long one may break after a bar. */
export const oneOf = (list) => `(?:${list.trim().replace(/\|\n\s*|;\s*/g, '|')})`;

/** Where a clause starts and ends, in a sentence's plain words. */
export const START = '(?<=^|[,:] |^(?:and|but|so|now|oh) )';
export const END = '(?= ?[,.?!:]|$)';

export const IT = '(?:(?:that|this) one|it|that|this|things|them)';
export const MOMENT = '(?:just )?(?:a|one) (?:second|sec|minute|moment|beat)';
export const SPEAK = oneOf(`
  ask; say; tell; give; read; start; begin; finish; end; explain; mention; note; admit; confess;
  put; leave; turn to; move on; get to; come to; hand; let; make; write; jot; pour; do the;
  keep it; take (?:a|the|you|this); look at; check; raise; be (?:brief|quick|honest); spare; walk;
  translate; interrupt; repeat; add; spell; stick`);
