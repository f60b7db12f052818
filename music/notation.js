const LETTERS = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS = { '': 0, '#': 1, b: -1 };

/** Semitones above the root: the third (or what stands for it), the fifth, then the rest. */
const QUALITIES = {
  '': [4, 7],
  m: [3, 7],
  sus: [5, 7],
  add9: [4, 7, 14],
  madd9: [3, 7, 14],
  6: [4, 7, 9],
  m6: [3, 7, 9],
  69: [4, 7, 9, 14],
  m69: [3, 7, 9, 14],
  7: [4, 7, 10],
  m7: [3, 7, 10],
  maj7: [4, 7, 11],
  m7b5: [3, 6, 10],
  9: [4, 7, 10, 14],
  m9: [3, 7, 10, 14],
  maj9: [4, 7, 11, 14],
  '7b9': [4, 7, 10, 13],
  '9sus': [5, 7, 10, 14],
};

function match(text, pattern, what) {
  const found = pattern.exec(text);
  if (!found) throw new Error(`"${text}" is not ${what}`);
  return found.slice(1);
}

const classOf = (name) => (LETTERS[name[0]] + ACCIDENTALS[name.slice(1)] + 12) % 12;
const barsOf = (text) => text.split('|').map((bar) => bar.trim().split(/\s+/));

/** "C4" is middle C, MIDI note 60. */
export function pitchOf(name) {
  const [letter, accidental, octave] = match(name, /^([A-G])([#b]?)(\d)$/, 'a note');
  return LETTERS[letter] + ACCIDENTALS[accidental] + 12 * (Number(octave) + 1);
}

/** "Dm | Bb/D Gm": the chords of a bar share it equally. Times are in beats. */
export function readChords(text, beatsInBar) {
  return barsOf(text).flatMap((symbols, bar) =>
    symbols.map((symbol, i) => {
      const [root, quality, bass = root] = match(
        symbol,
        /^([A-G][#b]?)([^/]*)(?:\/([A-G][#b]?))?$/,
        'a chord',
      );
      if (!QUALITIES[quality]) throw new Error(`"${symbol}" is not a known kind of chord`);
      const length = beatsInBar / symbols.length;
      return {
        symbol,
        beat: bar * beatsInBar + i * length,
        length,
        root: classOf(root),
        bass: classOf(bass),
        intervals: QUALITIES[quality],
      };
    }),
  );
}

/**
 * "A4:.5 D5 r:1 D5+F#5:2 | …": notes with their length in beats, which holds until the next one
 * is given. `r` rests and `+` joins notes. Every bar must be full.
 */
export function readTune(text, beatsInBar) {
  const notes = [];
  let [beat, length] = [0, 1];
  barsOf(text).forEach((tokens, bar) => {
    for (const token of tokens) {
      const [names, beats = length] = token.split(':');
      length = Number(beats);
      const pitches = names === 'r' ? [] : names.split('+').map(pitchOf);
      const force = length >= 0.75 || Number.isInteger(beat) ? 0.9 : 0.8;
      notes.push(...pitches.map((pitch) => ({ pitch, beat, length, force })));
      beat += length;
    }
    if (beat !== (bar + 1) * beatsInBar) {
      throw new Error(`bar ${bar + 1} of "${text}" does not last ${beatsInBar} beats`);
    }
  });
  return notes;
}

/**
 * "x-.x | R...": each sign is an equal step of its bar, `-` holds and `.` rests.
 * The bars repeat from beat `from` to beat `to`.
 */
export function readPattern(text, beatsInBar, from, to) {
  const bars = barsOf(text).map((groups) => [...groups.join('')]);
  const hits = [];
  for (let bar = 0; from + bar * beatsInBar < to; bar++) {
    const signs = bars[bar % bars.length];
    const length = beatsInBar / signs.length;
    signs.forEach((sign, step) => {
      if (sign === '-') hits.at(-1).length += length;
      else hits.push({ sign, beat: from + bar * beatsInBar + step * length, length });
    });
  }
  return hits.filter(({ sign }) => sign !== '.');
}
