const grand = { program: 0, reverb: 75 };

/** A waltz for one piano, with a pedalled left hand that climbs through each chord. */
export default {
  beatsInBar: 3,
  players: {
    lead: { ...grand, tuneIn: ['intro', 'sting', 'outro'], level: 0, touch: 0.8, legato: 1.15 },
    echo: { ...grand, tuneIn: ['bed'], level: -3, touch: 0.55, legato: 1.15 },
    middle: { ...grand, low: 'G3', ring: true, level: -5, touch: 0.68, legato: 1 },
    left: { ...grand, low: 'D2', ring: true, level: -5, touch: 0.72, legato: 1 },
    kit: { drums: true, program: 40, level: -9, reverb: 50 },
  },
  otherLeads: {
    cello: { lead: { program: 42, octave: -1, legato: 1 } },
    celesta: { lead: { program: 8, octave: 1, level: -1 } },
  },
  band: {
    groove: { left: 'RF....', middle: '..1232', kit: ['K..', '.ss', 'r.rrr.'] },
    ending: { left: 'RFO... ......', middle: '...123 4.....', kit: ['k', 'R'] },
    bed: { left: 'R.F...', middle: '.1.232 | .1.3.2', kit: ['k..', '.gg'] },
    sting: { left: 'RF.... ......', middle: '..12.. ......', kit: ['ks.', '...R..'] },
  },
  bright: {
    tempo: 108,
    intro: {
      chords: 'Eb | Gm/D | Abmaj7 | Bbsus Bb | Ebadd9',
      tune: `G5:1 Bb5:.5 G5 Eb5 F5 | G5:1.5 D5:.5 Bb4:1 | C5:.5 Eb5 G5:1 C6 |
             Bb5:1 Eb5:.5 D5 F5:1 | G4+Eb5:3`,
    },
    bed: {
      chords: 'Eb | Gm/D | Cm7 | Abmaj7 | Eb/G | Fm7 | Abmaj7 | Bbsus',
      tune: 'G5:3 | r:2 D5:1 | Eb5:3 | r:3 | Bb4:2 Eb5:1 | C5:3 | r:3 | F5:3',
    },
    sting: { chords: 'Ebadd9', tune: 'G5:.5 Bb5 F5 Eb5+G5:1.5' },
    outro: {
      chords: 'Abmaj7 | Bbsus Bb7 | Eb',
      tune: 'C6:1 G5:.5 Eb5 C5 Eb5 | F5:1.5 Ab5:.5 F5 D5 | G4+Bb4+Eb5:3',
    },
  },
  dark: {
    tempo: 94,
    intro: {
      chords: 'Cm | Gm/Bb | Fm/Ab | Gsus G | Cm',
      tune: `Eb5:1 G5:.5 Eb5 C5 D5 | D5:1.5 Bb4:.5 G4:1 | Ab4:.5 C5 F5:1 Ab5 |
             G5:1 C5:.5 B4 D5:1 | Eb4+C5:3`,
    },
    bed: {
      chords: 'Cm | Gm/Bb | Abmaj7 | Fm7 | Cm/Eb | Dm7b5 | Fm | Gsus',
      tune: 'Eb5:3 | r:2 Bb4:1 | C5:3 | r:3 | G4:2 C5:1 | Ab4:3 | r:3 | D5:3',
    },
    sting: { chords: 'Cm', tune: 'Eb5:.5 G5 D5 G4+C5:1.5' },
    outro: {
      chords: 'Fm | Gsus G7 | Cm',
      tune: 'Ab5:1 F5:.5 C5 Ab4 C5 | D5:1.5 F5:.5 D5 B4 | Eb4+G4+C5:3',
    },
  },
};
