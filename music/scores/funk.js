const horn = { tuneIn: ['intro', 'sting', 'outro'], reverb: 30, legato: 0.75 };

/** A two-chord vamp on the one: clipped horn lines, a slapped bass and a clavinet in the gaps. */
export default {
  swing: { step: 0.25, share: 0.54 },
  players: {
    lead: { ...horn, program: 56, level: -1 },
    double: { ...horn, program: 65, octave: -1, level: -3 },
    organ: { program: 17, tuneIn: ['bed'], level: -6, reverb: 35, legato: 0.7 },
    clavinet: { program: 7, low: 'G3', level: -6, reverb: 15, legato: 0.55 },
    keys: { program: 4, low: 'G3', level: -3, reverb: 35, touch: 0.75, legato: 1 },
    guitar: { program: 28, low: 'E3', level: -9, reverb: 15, legato: 0.6 },
    bass: { program: 36, low: 'E1', level: -3, legato: 0.75 },
    kit: { drums: true, program: 0, level: -3, reverb: 15 },
  },
  otherLeads: {
    organ: { lead: { program: 18, octave: 0 }, double: { program: 16 } },
    synth: { lead: { program: 81, octave: 0 }, double: { program: 80 } },
  },
  band: {
    groove: {
      clavinet: '..x. .x.X ..x1 .X.3',
      guitar: '.RR. R..S .O.R R.S.',
      bass: 'R-.O ..R. R.SO .FSO',
      kit: ['K..k ..k. ..K. .k..', '.... S..g .g.. S..g', 'H.h. H.h. H.h. H.o.'],
    },
    ending: { clavinet: 'X-..', bass: 'R-..', kit: ['K', 'C'] },
    bed: {
      keys: 'x--- --x- ---- ----',
      guitar: '.RR. R..S .O.. R...',
      bass: 'R-.. ..R. R.S. .F..',
      kit: ['k... ..k. ..k. ....', '.x.x', 'hhhh hhhh'],
    },
    sting: {
      clavinet: 'X..X ..X- -... ....',
      bass: 'R..O ..R- -... ....',
      kit: ['K..k ..K. .... ....', '.g.. ss.. .... ....', '...c ....'],
    },
  },
  bright: {
    tempo: 108,
    intro: {
      chords: 'E9 | A9 | E9 | A9 B9 | E9',
      tune: `E5:.25 r G5 G#5 B5:.5 r:.25 D5 E5:.5 r B4:.25 D5 E5:.5 |
             G5:.75 E5:.25 r C#5 E5:.5 A5:.25 r G5 E5:.75 r:.5 |
             E5:.25 r G5 G#5 B5:.5 r:.25 G#5 F#5:.5 E5:.25 D5 r:1 |
             C#5:.25 E5 G5:.5 r:.25 A5 r:.5 F#5:.25 A5 B5:.5 r:.25 D#5 F#5:.5 | E5:2 r`,
    },
    bed: {
      chords: 'E9 | E9 | A9 | A9 | E9 | E9 | A9 | B9',
      tune: `r:1.5 G#4+D5:.5 r:2 | r:2.75 G#4+D5:.25 r:1 | r:1.5 G4+C#5:.5 r:2 | r:4 |
             r:1.5 G#4+D5:.5 r:2 | r:2 B4:.25 D5 E5:.5 r:1 | r:1.5 G4+C#5:.5 r:2 | A4+D#5:2 r`,
    },
    sting: { chords: 'E9', tune: 'E5:.25 r G5 G#5 r D5 E5:1 r:1.5' },
    outro: {
      chords: 'E9 | A9 A9 C9 B9 | E9',
      tune: `E5:.25 r G5 G#5 B5:.5 r:.25 D5 E5:.5 r B4:.25 D5 E5:.5 |
             A5:.25 r G5 E5 r C#5 E5:.5 G5:.25 E5 G5:.5 F#5:.25 D#5 B4:.5 | E5+G#5:3.5 r:.5`,
    },
  },
  dark: {
    tempo: 102,
    players: { lead: { program: 57, octave: -1 }, double: { program: 66 } },
    intro: {
      chords: 'Em9 | Am9 | Em9 | Cmaj7 B7b9 | Em9',
      tune: `E5:.25 r F#5 G5 B5:.5 r:.25 D5 E5:.5 r B4:.25 D5 E5:.5 |
             G5:.75 E5:.25 r C5 E5:.5 A5:.25 r G5 E5:.75 r:.5 |
             E5:.25 r F#5 G5 B5:.5 r:.25 G5 F#5:.5 E5:.25 D5 r:1 |
             C5:.25 E5 G5:.5 r:.25 E5 r:.5 F#5:.25 A5 F#5:.5 r:.25 D#5 B4:.5 | E5:2 r`,
    },
    bed: {
      chords: 'Em9 | Em9 | Am9 | Am9 | Em9 | Em9 | Am9 | B7b9',
      tune: `r:1.5 G3+D4:.5 r:2 | r:2.75 G3+D4:.25 r:1 | r:1.5 G3+C4:.5 r:2 | r:4 |
             r:1.5 G3+D4:.5 r:2 | r:2 B3:.25 D4 E4:.5 r:1 | r:1.5 G3+C4:.5 r:2 | A3+D#4:2 r`,
    },
    sting: { chords: 'Em9', tune: 'E5:.25 r F#5 G5 r D5 E5:1 r:1.5' },
    outro: {
      chords: 'Em9 | Am9 Am9 C9 B7 | Em9',
      tune: `E5:.25 r F#5 G5 B5:.5 r:.25 D5 E5:.5 r B4:.25 D5 E5:.5 |
             A5:.25 r G5 E5 r C5 E5:.5 G5:.25 E5 Bb4:.5 B4:.25 D#5 F#5:.5 | E5:3.5 r:.5`,
    },
  },
};
