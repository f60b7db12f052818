/** A quartet swinging through turnarounds; after dark a muted trumpet takes the tenor's place. */
export default {
  swing: { step: 0.5, share: 0.65 },
  players: {
    lead: { program: 66, tuneIn: ['intro', 'sting', 'outro'], level: 0, reverb: 45, touch: 0.9 },
    fills: { program: 0, tuneIn: ['bed'], level: -4, reverb: 45, touch: 0.6 },
    piano: { program: 0, low: 'F3', level: -5, reverb: 40, legato: 0.8 },
    bass: { program: 32, low: 'A1', level: -5, reverb: 10 },
    kit: { drums: true, program: 32, level: -8, reverb: 30 },
  },
  otherLeads: {
    vibes: { lead: { program: 11, octave: 1 } },
    guitar: { lead: { program: 26 } },
  },
  band: {
    groove: {
      piano: 'X-.n ..x. | .x.. X-..',
      bass: 'RNRF | RTRN',
      kit: ['R.Rr R.Rr', '.p.p', 'k..g .... | .g.. ...s'],
    },
    ending: { piano: 'X--.', bass: 'R--.', kit: ['k', 'c'] },
    bed: {
      piano: 'x-.x .... | ...x -... | x--. .... | ..x. .x..',
      bass: 'RTFN | RFTN',
      kit: ['r.rr r.rr', '.p.p'],
    },
    sting: { piano: 'X..X --..', bass: 'R..R --..', kit: ['r..C ....', '..sK ....'] },
  },
  bright: {
    tempo: 152,
    intro: {
      chords: 'Bb6 G7 | Cm7 F7 | Dm7 G7b9 | Cm7 F9 | Bb69',
      tune: `F4:.5 G4 Bb4 D5:1 B4:.5 G4 F4 | Eb4 G4 Bb4 D5 C5:1 r:.5 A4 |
             C5 A4 F4 D4 B3 D4 F4 Ab4 | G4:1 Eb4:.5 C4 A4 G4 F4 C5 | Bb4:3 r:1`,
    },
    bed: {
      chords: 'Bb6 | G7 | Cm7 | F9 | Dm7 | G7b9 | Cm9 | F9',
      tune: `r:4 | r:1.5 D5:.5 B4 G4 F4:1 | r:4 | r:2 G4:.5 A4 C5:1 |
             r:4 | r:1.5 Ab4:.5 B4 D5 F5:1 | Eb5:2 r | r:4`,
    },
    sting: { chords: 'Bb69', tune: 'F4:.5 G4 Bb4 D5:1.5 r:1' },
    outro: {
      chords: 'Dm7 G7b9 | Cm7 F7 | Bb69',
      tune: 'D5:.5 C5 A4 F4 Ab4 B4 D5 F5 | Eb5:1 Bb4:.5 G4 A4 F4 G4 A4 | Bb4:4',
    },
  },
  dark: {
    tempo: 132,
    players: { lead: { program: 59 } },
    intro: {
      chords: 'Bbm6 Gm7b5 | Cm7b5 F7b9 | Bbm7 Gbmaj7 | Cm7b5 F7b9 | Bbm69',
      tune: `F4:.5 G4 Bb4 Db5:1 Bb4:.5 G4 F4 | Eb4 Gb4 Bb4 Eb5 C5:1 r:.5 A4 |
             Bb4 Db5 F5:1 Db5:.5 Bb4 Gb4 F4 | Gb4:1 Eb4:.5 C4 A4 Gb4 F4 C5 | Bb4:3 r:1`,
    },
    bed: {
      chords: 'Bbm6 | Gm7b5 | Cm7b5 | F7b9 | Ebm7 | Gbmaj7 | Cm7b5 | F7b9',
      tune: `r:4 | r:1.5 Db5:.5 Bb4 G4 F4:1 | r:4 | r:2 Gb4:.5 A4 C5:1 |
             r:4 | r:1.5 F4:.5 Gb4 Bb4 Db5:1 | C5:2 r | r:4`,
    },
    sting: { chords: 'Bbm69', tune: 'F4:.5 G4 Bb4 Db5:1.5 r:1' },
    outro: {
      chords: 'Ebm7 Gbmaj7 | Cm7b5 F7b9 | Bbm69',
      tune: 'Eb5:.5 Db5 Bb4 Gb4 F4 Gb4 Bb4 Db5 | Eb5:1 Bb4:.5 Gb4 A4 Gb4 F4 A4 | Bb4:4',
    },
  },
};
