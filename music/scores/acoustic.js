/** A front-porch tune for fiddle over one picked and one strummed guitar; a cello on dark days. */
export default {
  players: {
    lead: { program: 110, tuneIn: ['intro', 'sting', 'outro'], level: -1, reverb: 50, legato: 1 },
    melody: { program: 25, tuneIn: ['intro', 'bed', 'sting', 'outro'], level: -3, reverb: 45 },
    picked: { program: 25, low: 'G3', ring: true, level: -4, reverb: 35, touch: 0.85 },
    strummed: { program: 25, low: 'D3', strum: 0.025, level: -5, reverb: 30 },
    bass: { program: 32, low: 'A1', level: -6 },
    kit: { drums: true, program: 40, level: -11, reverb: 30 },
  },
  otherLeads: {
    harmonica: { lead: { program: 22, octave: 0 } },
    banjo: { lead: { program: 105, octave: 0, level: 0 } },
  },
  band: {
    groove: {
      picked: '1.32 4.23 1.32 4.32',
      strummed: 'X-xx -xX- X-xx -xXx',
      bass: 'R-.F R-F.',
      kit: ['K.k.', '.T.T', 'Mmmm Mmmm Mmmm Mmmm'],
    },
    ending: { picked: '1234 5--- ---- ....', strummed: 'X--.', bass: 'R--.', kit: ['K', 't'] },
    bed: { picked: '1.32 4.23 1.32 4.2.', bass: 'R-.. F-..', kit: 'm.Mm m.Mm m.Mm m.Mm' },
    sting: { strummed: 'x.xx X--- ---- ....', bass: '.R-.', kit: '.t..' },
  },
  bright: {
    tempo: 110,
    intro: {
      chords: 'G G/B | Cadd9 G | Em7 D | G',
      tune: `B4:.5 D5:.25 E5 G5:.75 E5:.25 D5:.5 B4 D5:1 | E5:.5 G5 E5:.25 D5 C5:.5 B4:1.5 A4:.25 B4 |
             G4:.5 B4 E5:.75 D5:.25 A4:.5 F#4 A4:.75 B4:.25 | G4:3 r:1`,
    },
    bed: {
      chords: 'G | G/B | Cadd9 | G | Em7 | Cadd9 | Am7 | Dsus D',
      tune: `r:4 | r:2 B4:.5 D5:1.5 | E5:2 r | r:4 |
             r:4 | r:2 G5:.5 E5:1.5 | C5:2 r | r:2 A4`,
    },
    sting: { chords: 'D G G G', tune: 'A4:.5 D5:.25 E5 G5:1.5 r:1.5' },
    outro: {
      chords: 'Cadd9 G/B | Am7 D | G',
      tune: `E5:.5 G5:.25 E5 G5:.75 A5:.25 G5:.5 D5 B4:1 | C5:.5 E5 D5:.25 C5 B4:.5 A4 F#4 A4:1 |
             G4:4`,
    },
  },
  dark: {
    tempo: 100,
    players: { lead: { program: 42, octave: -1 } },
    intro: {
      chords: 'Em Em/G | Cmaj7 Am | Em/B B7 | Emadd9',
      tune: `G4:.5 B4:.25 D5 E5:.75 D5:.25 B4:.5 G4 B4:1 | C5:.5 E5 B4:.25 A4 G4:.5 A4:1.5 G4:.25 A4 |
             B4:.5 G4 E4:.75 G4:.25 F#4:.5 D#4 F#4:.75 G4:.25 | E4:3 r:1`,
    },
    bed: {
      chords: 'Em | Em/G | Cmaj7 | Em | Am7 | Cmaj7 | Am | Bsus B7',
      tune: `r:4 | r:2 G4:.5 B4:1.5 | E5:2 r | r:4 |
             r:4 | r:2 E5:.5 B4:1.5 | A4:2 r | r:2 F#4`,
    },
    sting: { chords: 'Bm Em Em Em', tune: 'F#4:.5 B4:.25 D5 E5:1.5 r:1.5' },
    outro: {
      chords: 'Cmaj7 Em/B | Am B7 | Em',
      tune: `C5:.5 E5:.25 C5 E5:.75 F#5:.25 E5:.5 B4 G4:1 | A4:.5 C5 B4:.25 A4 G4:.5 F#4 D#4 F#4:1 |
             E4:4`,
    },
  },
};
