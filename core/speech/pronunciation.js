const LETTER_A = /(?<=\S )A\b(?!')|^A(?= [A-Z]\b)/g;

/** Respells what the phonemizer would get wrong. Call it last: the result is only for the voice. */
export const respell = (spoken) => spoken.replace(LETTER_A, 'eigh');
