const tuneIn = ['intro', 'sting', 'outro'];

/** A top-of-the-hour fanfare: brass over driving strings, with a telegraph figure in the marimba. */
export default {
  players: {
    lead: { program: 61, tuneIn, level: 0, reverb: 60 },
    double: { program: 60, tuneIn, octave: -1, level: -4, reverb: 70 },
    pizzicato: { program: 45, tuneIn: ['bed'], level: -4, reverb: 60 },
    strings: { program: 48, low: 'A3', level: -4, reverb: 55, legato: 0.8 },
    telegraph: { program: 12, low: 'D5', level: -10, reverb: 40 },
    basses: { program: 48, low: 'C2', level: -6, reverb: 40, legato: 0.8 },
    timpani: { program: 47, tunedDrum: true, low: 'F2', level: -6, reverb: 55, ring: true },
    kit: { drums: true, program: 8, level: -8, reverb: 50 },
  },
  otherLeads: {
    guitar: { lead: { program: 29 }, double: { program: 30, octave: -1, level: -7 } },
    piano: {
      lead: { program: 1, octave: 1, level: -2 },
      double: { program: 0, octave: 0, level: -1 },
    },
  },
  band: {
    groove: {
      strings: 'X.13 1.X. 13X. 1343',
      telegraph: 'R.RR R.R. RRR. R.RR',
      basses: 'R-.R -.R- R-.R -.R-',
      timpani: 'R..R ..R. .... ..RR',
      kit: ['K..k ..K. .... ..k.', '.... S... .g.g S.gg | .... S... .g.g SgsS'],
    },
    ending: { strings: 'X--.', basses: 'R--.', timpani: 'R', kit: ['K', 'C'] },
    bed: {
      strings: 'x',
      telegraph: 'R.RR R... RR.. R...',
      basses: 'R..R ..R. R... R...',
      kit: ['k..k ..k. .... ....', '.... x... .... x...', 'h.h. h.h. h.h. h.hh'],
    },
    sting: {
      strings: 'X... X--- .... ....',
      basses: 'R... R--- .... ....',
      timpani: 'R.RR R--- .... ....',
      kit: ['s.ss S... .... ....', '.c..'],
    },
  },
  bright: {
    tempo: 124,
    intro: {
      chords: 'D | C/D G/D | Bm G | Asus A | D',
      tune: `A4:.75 D5 E5:.5 A5:1.5 F#5:.5 | G5:.75 E5 C5:.5 D5:2 |
             F#5:.75 D5 B4:.5 G5:1 F#5:.5 E5 | D5:1 E5 C#5:1.5 A4:.5 | D5:3 r:1`,
    },
    bed: {
      chords: 'D | C/D | G/D | D | Bm | G | Em7 | Asus A',
      tune: `A4:.75 D5 E5:.5 r:2 | r:4 | G4:.75 B4 D5:.5 r:2 | r:4 |
             F#4:.75 B4 D5:.5 r:2 | r:4 | G4:.75 B4 E5:.5 r:2 | D5:1 r C#5 r`,
    },
    sting: { chords: 'Asus D D D', tune: 'A4:.5 D5:.25 E5 A5:1.25 r:1.75' },
    outro: {
      chords: 'G D/F# | Bb C | D',
      tune: 'G4:.75 B4 D5:.5 A5:1.5 F#5:.5 | F5:.75 D5 F5:.5 G5:.75 E5 G5:.5 | D5+A5:3 r:1',
    },
  },
  dark: {
    tempo: 116,
    players: { lead: { program: 57 }, double: { octave: 0, level: -2 }, strings: { low: 'E3' } },
    intro: {
      chords: 'Dm | Bb/D Gm/D | Dm/F Gm | Asus A | Dm',
      tune: `A3:.75 D4 E4:.5 F4:1.5 A4:.5 | Bb4:.75 F4 D4:.5 G4:2 |
             A4:.75 F4 D4:.5 Bb4:1 A4:.5 G4 | D4:1 E4 C#4:1.5 E4:.5 | D4:3 r:1`,
    },
    bed: {
      chords: 'Dm | Bb/D | Gm/D | Dm | Bb | Gm | Em7b5 | Asus A',
      tune: `A3:.75 D4 F4:.5 r:2 | r:4 | G3:.75 Bb3 D4:.5 r:2 | r:4 |
             F4:.75 D4 Bb3:.5 r:2 | r:4 | G3:.75 Bb3 E4:.5 r:2 | D4:1 r C#4 r`,
    },
    sting: { chords: 'Asus Dm Dm Dm', tune: 'A3:.5 D4:.25 E4 F4:1.25 r:1.75' },
    outro: {
      chords: 'Bb Dm/F | Gm A | Dm',
      tune: 'Bb3:.75 D4 F4:.5 A4:1.5 F4:.5 | Bb4:.75 G4 D4:.5 E4:.75 C#4 E4:.5 | D4:3 r:1',
    },
  },
};
