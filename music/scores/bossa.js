/** A flute floats off the beat, over the guitar's two-bar pattern and a clave on the rim. */
export default {
  players: {
    lead: { program: 73, tuneIn: ['intro', 'sting', 'outro'], level: 0, reverb: 55, touch: 0.85 },
    vibes: { program: 11, tuneIn: ['bed'], level: -6, reverb: 60, touch: 0.6 },
    guitar: { program: 24, low: 'G3', strum: 0.012, level: -2, reverb: 35, legato: 0.8 },
    bass: { program: 32, low: 'A1', level: -5 },
    kit: { drums: true, program: 32, level: -9, reverb: 25 },
  },
  otherLeads: {
    saxophone: { lead: { program: 66, octave: -1, touch: 0.7, level: 1 } },
    piano: { lead: { program: 0 } },
  },
  band: {
    groove: {
      guitar: 'x-x- .x-n | -.x- .x-.',
      bass: 'R--R F--F',
      kit: ['X..X ..X. | ..X. .X..', 'MmMm MmMm', 'k..k k..k'],
    },
    ending: { guitar: 'X--.', bass: 'R--.', kit: ['k', 'r'] },
    bed: {
      guitar: 'x-x- .x-n | -.x- .x-.',
      bass: 'R--R F--F',
      kit: ['x..x ..x. | ..x. .x..', 'mmmm mmmm'],
    },
    sting: { guitar: 'x-.X ---.', bass: 'R-.F ---.', kit: ['X..X ....', 'MmMm ....'] },
  },
  bright: {
    tempo: 134,
    intro: {
      chords: 'Cmaj9 | Em7 A7b9 | Dm9 | Fm6 G7 | C69',
      tune: `E5:.5 G5:1 B5 A5:.5 G5 D5 | E5:1.5 G5:.5 Bb5 G5:1 E5:.5 |
             F5 A5:1 E5 D5:.5 C5 A4 | Ab4:1 C5:.5 D5 F5:1 D5:.5 B4 | E5:3 r:1`,
    },
    bed: {
      chords: 'Cmaj9 | C69 | Em7 | A7b9 | Dm9 | Fm6 | Dm9 | G9',
      tune: 'r:.5 G5:1 B4:2.5 | r:4 | r:.5 G5:1 D5:2.5 | r:4 | r:.5 F5:1 E5:2.5 | D5:4 | r:4 | r:4',
    },
    sting: { chords: 'C69', tune: 'E5:.5 G5 B5 A5:1.5 r:1' },
    outro: {
      chords: 'Dm9 | Ab7 Db9 | Cmaj9',
      tune: 'A5:.5 F5:1 E5 D5:.5 F5 A5 | Ab5:1 Gb5:.5 Eb5 F5 Eb5:1 B4:.5 | C5:4',
    },
  },
  dark: {
    tempo: 120,
    players: { lead: { program: 71 }, guitar: { low: 'D3' } },
    intro: {
      chords: 'Cm9 | Gm7b5 C7b9 | Fm9 | Dm7b5 G7b9 | Cm69',
      tune: `Eb4:.5 G4:1 Bb4 G4:.5 Eb4 D4 | F4:1.5 G4:.5 Bb4 G4:1 E4:.5 |
             F4 Ab4:1 G4 F4:.5 Eb4 C4 | Ab4:1 F4:.5 D4 F4:1 D4:.5 B3 | Eb4:3 r:1`,
    },
    bed: {
      chords: 'Cm9 | Cm69 | Gm7b5 | C7b9 | Fm9 | Abmaj7 | Dm7b5 | G7b9',
      tune: 'r:.5 G4:1 D5:2.5 | r:4 | r:.5 F4:1 Bb4:2.5 | r:4 | r:.5 Ab4:1 G4:2.5 | Eb4:4 | r:4 | r:4',
    },
    sting: { chords: 'Cm69', tune: 'Eb4:.5 G4 D5 C5:1.5 r:1' },
    outro: {
      chords: 'Fm9 | Dm7b5 G7b9 | Cm9',
      tune: 'C5:.5 Ab4:1 G4 F4:.5 Ab4 C5 | D5:1 C5:.5 Ab4 G4 Ab4:1 B4:.5 | C5:4',
    },
  },
};
