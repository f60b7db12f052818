/**
 * What Radio Mode plays while it waits: calm, and in no theme's style. It dies away before it
 * comes round, because phones leave a small gap when they loop an MP3.
 */
export default {
  players: {
    celesta: { program: 8, tuneIn: ['intro'], level: -2, reverb: 80, touch: 0.7 },
    harp: { program: 46, low: 'C3', ring: true, level: 0, reverb: 70 },
    pad: { program: 89, low: 'F3', level: -5, reverb: 70, legato: 1 },
  },
  band: {
    groove: { harp: '1345 6543', pad: 'x' },
    ending: { harp: '1345 6...', pad: 'x-..' },
  },
  bright: {
    tempo: 92,
    intro: {
      chords: 'Fadd9 | Dm7 | Bbmaj7 | Csus',
      tune: 'r:1 C6 A5:2 | r:1 F5 A5:2 | r:1 D6 A5:2 | G5:2 r',
    },
  },
};
