/** An event with the company as a main party, its move with a reason, a tip or tease, the rest. */
export const CLASSES = ['event', 'move', 'tip', 'other'];
export const WIDTH = 384;
export const MOST_CUES = 64;
export const TERM_HASHES = 2 ** 15;
