import { pitchOf } from './notation.js';

/** General MIDI drums by sign. A capital is an accent. */
const DRUMS = {
  k: 36, // kick
  x: 37, // side stick
  s: 38, // snare
  g: 38, // snare, barely touched
  l: 39, // clap
  h: 42, // closed hi-hat
  p: 44, // hi-hat pedal
  o: 46, // open hi-hat
  d: 45, // low tom
  u: 48, // high tom
  c: 49, // crash
  r: 51, // ride
  t: 54, // tambourine
  m: 82, // shaker
};

const above = (floor, pitchClass) => floor + ((((pitchClass - floor) % 12) + 12) % 12);

export const chordAt = (chords, beat) => chords.findLast((chord) => chord.beat <= beat + 1e-6);

/** The chord within the octave over `floor`, so one chord moves little to reach the next. */
function voicing({ root, intervals }, floor) {
  // A five-note chord leaves its root to the bass.
  const tones = intervals.length > 3 ? intervals : [0, ...intervals];
  const [lowest, ...rest] = tones.map((tone) => above(floor, root + tone)).sort((a, b) => a - b);
  // A semitone at the bottom is mud; opened to a seventh, it is colour.
  return rest[0] - lowest === 1 ? [...rest, lowest + 12] : [lowest, ...rest];
}

/**
 * The pitches for a sign: `x` the chord (`X` with an accent), `n` the next chord played early,
 * a digit that note of the chord counting up; for bass lines `R` the root, `T` third, `F` fifth,
 * `S` seventh, `O` octave and `N` the semitone under the next root.
 */
function pitchesFor(sign, chord, next, floor) {
  const tones = voicing(sign === 'n' ? next : chord, floor);
  if ('xXn'.includes(sign)) return tones;
  if (/\d/.test(sign)) {
    return [tones[(sign - 1) % tones.length] + 12 * Math.floor((sign - 1) / tones.length)];
  }
  const bass = above(floor, chord.bass);
  const [third, fifth, seventh = 12] = chord.intervals;
  const tone = (interval) => above(bass + 1, chord.root + interval);
  const pitch = {
    R: bass,
    T: tone(third),
    F: tone(fifth),
    S: tone(seventh),
    O: bass + 12,
    N: above(floor, next.bass) - 1,
  }[sign];
  if (!pitch) throw new Error(`"${sign}" is not a pattern sign`);
  return [pitch];
}

/** A note held over a change of chord is struck again on the new one. */
function splitAtChanges(hit, chords) {
  const end = hit.beat + hit.length;
  const changes = hit.sign === 'n' ? [] : chords.map(({ beat }) => beat);
  const starts = [hit.beat, ...changes.filter((beat) => beat > hit.beat && beat < end - 1e-6)];
  return starts.map((beat, i) => ({ ...hit, beat, length: (starts[i + 1] ?? end) - beat }));
}

/** Turns a pattern's hits into one pitched player's notes. After the last chord comes the first. */
export function accompany(hits, chords, { low, strum = 0, ring = false }) {
  return hits
    .flatMap((hit) => splitAtChanges(hit, chords))
    .flatMap(({ sign, beat, length }) => {
      const chord = chordAt(chords, beat);
      const next = chords[chords.indexOf(chord) + 1] ?? chords[0];
      const force = sign === 'X' ? 0.9 : Number.isInteger(beat) ? 0.76 : 0.66;
      const sounds = ring ? Math.max(length, chord.beat + chord.length - beat) : length;
      return pitchesFor(sign, chord, next, pitchOf(low)).map((pitch, string) => ({
        pitch,
        beat: beat + string * strum,
        length: sounds - string * strum,
        force,
      }));
    });
}

export function drum(hits) {
  return hits.map(({ sign, beat, length }) => {
    const pitch = DRUMS[sign.toLowerCase()];
    if (!pitch) throw new Error(`"${sign}" is not a drum`);
    const force = sign === 'g' ? 0.36 : sign in DRUMS ? 0.62 : 0.86;
    return { pitch, beat, length, force };
  });
}
