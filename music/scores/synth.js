/** Synthwave: a saw-wave hook over an octave bass, a running arpeggio and four on the floor. */
export default {
  players: {
    lead: { program: 81, tuneIn: ['intro', 'sting', 'outro'], level: 0, reverb: 80 },
    bells: { program: 5, tuneIn: ['bed'], level: -4, reverb: 90, touch: 0.7 },
    arpeggio: { program: 80, low: 'A3', level: -8, reverb: 60, legato: 0.5 },
    pad: { program: 50, low: 'E3', level: -5, reverb: 70, legato: 1 },
    bass: { program: 38, low: 'A1', level: -5, legato: 0.7 },
    kit: { drums: true, program: 24, level: -3, reverb: 45 },
  },
  otherLeads: {
    saxophone: { lead: { program: 65, octave: -1, level: 1 } },
    guitar: { lead: { program: 30 } },
  },
  band: {
    groove: {
      arpeggio: '1345 6543 1345 6543',
      pad: 'x',
      bass: 'RORO RORO',
      kit: ['KKKK', '.S.S | .... S... .... S.ud', 'hhoh hhoh hhoh hhoh'],
    },
    ending: { arpeggio: '1345 67.. .... ....', pad: 'X--.', bass: 'R-..', kit: ['K', 'C'] },
    bed: { arpeggio: '1343 1343', pad: 'x', bass: 'RRRR RRRR', kit: ['k.k.', '.h.h .h.h'] },
    sting: { pad: 'X-..', bass: 'RORO R--. .... ....', kit: 'uudd K... .... ....' },
  },
  bright: {
    tempo: 118,
    intro: {
      chords: 'A E/G# | F#m D | A/C# D | Esus E | A',
      tune: `E5:.5 E5:.25 A5:.75 E5:.5 B5:1 G#5:.5 E5 | F#5:.5 F#5:.25 A5:.75 C#6:.5 A5:2 |
             E5:.5 E5:.25 A5:.75 E5:.5 F#5:1 A5:.5 D6 | B5:1.5 A5:.5 G#5:1 B5 | A5:3 r:1`,
    },
    bed: {
      chords: 'A | A | F#m | F#m | D | D | Esus | E',
      tune: 'E5:1.5 A5:2.5 | r:4 | F#5:1.5 C#5:2.5 | r:4 | F#5:1.5 A5:2.5 | r:4 | B4:4 | r:4',
    },
    sting: { chords: 'E A A A', tune: 'B4:.25 E5 G#5 B5 A5:1.25 r:1.75' },
    outro: {
      chords: 'F#m D | F G | Aadd9',
      tune: 'F#5:.5 F#5:.25 A5:.75 C#6:.5 A5:1.5 F#5:.5 | F5 F5:.25 A5:.75 C6:.5 B5:1 G5 | A5:3 r:1',
    },
  },
  dark: {
    tempo: 112,
    players: { arpeggio: { low: 'D3' } },
    intro: {
      chords: 'Am Em/G | F Dm | Am/C Dm | Esus E | Am',
      tune: `E4:.5 E4:.25 A4:.75 E4:.5 B4:1 G4:.5 E4 | F4:.5 F4:.25 A4:.75 C5:.5 A4:2 |
             E4:.5 E4:.25 A4:.75 E4:.5 F4:1 A4:.5 D5 | B4:1.5 A4:.5 G#4:1 E4 | A4:3 r:1`,
    },
    bed: {
      chords: 'Am | Am | F | F | Dm | Dm | Esus | Em',
      tune: 'E4:1.5 A4:2.5 | r:4 | F4:1.5 C5:2.5 | r:4 | A4:1.5 F4:2.5 | r:4 | E4:4 | r:4',
    },
    sting: { chords: 'Em Am Am Am', tune: 'E5:.25 B4 G4 B4 A4:1.25 r:1.75' },
    outro: {
      chords: 'F Dm | Esus E | Amadd9',
      tune: 'F4:.5 F4:.25 A4:.75 C5:.5 D5:1.5 A4:.5 | E5 E5:.25 B4:.75 A4:.5 G#4:1 B4 | A4:3 r:1',
    },
  },
};
