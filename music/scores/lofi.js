/** Slow, swung sixteenths under ninth chords, with the top end rolled off like an old tape. */
export default {
  swing: { step: 0.25, share: 0.6 },
  brightestHertz: 4800,
  players: {
    lead: { program: 11, tuneIn: ['intro', 'sting', 'outro'], level: 0, reverb: 60, touch: 0.85 },
    guitar: { program: 26, tuneIn: ['bed'], level: -5, reverb: 60, touch: 0.7 },
    keys: { program: 4, low: 'G3', strum: 0.03, level: -1, reverb: 40, touch: 0.8 },
    bass: { program: 33, low: 'A1', level: -4, touch: 0.9 },
    kit: { drums: true, program: 8, level: -4, reverb: 15 },
    hats: { drums: true, program: 8, level: -14 },
  },
  otherLeads: {
    guitar: { lead: { program: 26, octave: -1, level: 1 } },
    flute: { lead: { program: 73 } },
  },
  band: {
    groove: {
      keys: 'X--- --.x X--- -.x-',
      bass: 'R--- ...R R-.F -.N.',
      kit: ['K... ...k ..K. ....', '.... S... .... S..g'],
      hats: 'H.h. H.hh H.h. H.ho',
    },
    ending: { keys: 'X--.', bass: 'R--.', kit: 'K', hats: 'r' },
    bed: {
      keys: 'x--- ---- --x- ----',
      bass: 'R--- ...R ..F- ....',
      kit: ['k... .... ..k. ....', '.... x... .... x...'],
      hats: 'h.h. h.hh h.h. h.h.',
    },
    sting: { keys: 'X-..', bass: 'R-..', kit: 'K..g S... .... ....' },
  },
  bright: {
    tempo: 80,
    intro: {
      chords: 'Bbmaj9 Am7 | Gm9 C9sus | Fmaj9',
      tune: `F5:.5 A5:.25 C6 A5:.5 F5 G5:.75 E5 C5:.5 |
             D5:.5 F5:.25 A5:.75 G5:.5 r F5:.25 D5 F5:.5 G5 | A5:3 r:1`,
    },
    bed: {
      chords: 'Bbmaj9 | Am7 | Gm9 | C9sus',
      tune: 'r:2 A4:.25 C5 A4:.5 F4:1 | G4:1.5 r:2.5 | r:2 D4:.5 F4:.25 A4:1.25 | G4:1.5 r:2.5',
    },
    sting: { chords: 'Fmaj9', tune: 'F5:.25 A5 C6 G5:1.25 r:2' },
    outro: {
      chords: 'Gm9 C9sus | Fmaj9',
      tune: 'D5:.5 F5:.25 A5 C6:.5 A5 G5:.75 D5 G5:.5 | F5:3.5 r:.5',
    },
  },
  dark: {
    tempo: 72,
    players: { keys: { low: 'Eb3' } },
    intro: {
      chords: 'Dbmaj9 Cm7 | Bbm9 C7b9 | Fm9',
      tune: `F4:.5 Ab4:.25 C5 Ab4:.5 F4 G4:.75 Eb4 G4:.5 |
             F4:.5 Ab4:.25 C5:.75 Bb4:.5 r Db5:.25 Bb4 G4:.5 E4 | G4:3 r:1`,
    },
    bed: {
      chords: 'Fm9 | Dbmaj9 | Bbm9 | C9sus C7b9',
      tune: 'r:2 Ab4:.25 C5 Ab4:.5 G4:1 | F4:1.5 r:2.5 | r:2 Db4:.5 F4:.25 Ab4:1.25 | G4:1.5 r:2.5',
    },
    sting: { chords: 'Fm9', tune: 'F4:.25 Ab4 C5 G4:1.25 r:2' },
    outro: {
      chords: 'Bbm9 C7b9 | Fm9',
      tune: 'Db5:.5 C5:.25 Ab4 F4:.5 Ab4 G4:.75 E4 G4:.5 | F4:3.5 r:.5',
    },
  },
};
