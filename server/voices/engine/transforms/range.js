export const range = (length, make) => Array.from({ length }, (_, index) => make(index));
