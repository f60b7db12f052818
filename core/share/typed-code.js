const LOOKALIKES = { 0: 'O', 1: 'I', 8: 'B' };

/** Base32 as people type it: in any case, with spaces or dashes, and with 0, 1, 8 for O, I, B. */
export const tidyBase32 = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b-\u200f\u2010-\u2015-]/g, '')
    .replace(/[018]/g, (digit) => LOOKALIKES[digit]);

export const inGroups = (code) => code.match(/.{1,4}/g).join(' ');
