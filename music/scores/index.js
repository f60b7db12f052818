import acoustic from './acoustic.js';
import bossa from './bossa.js';
import funk from './funk.js';
import jazz from './jazz.js';
import lofi from './lofi.js';
import newsroom from './newsroom.js';
import piano from './piano.js';
import synth from './synth.js';

export const SCORES = { newsroom, lofi, jazz, acoustic, synth, piano, funk, bossa };
