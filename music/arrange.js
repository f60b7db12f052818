import { accompany, drum } from './accompany.js';
import { readChords, readPattern, readTune } from './notation.js';

/** The outro's last chord is held this long, whatever the tempo. */
const FERMATA_SECONDS = 2.6;

/** Delays every second step, as a share of a pair of them: 0.5 is straight, 0.67 triplets. */
function swung(beat, { step, share } = { step: 0.5, share: 0.5 }) {
  const pairs = beat / (2 * step);
  const within = pairs % 1;
  const moved = within < 0.5 ? 2 * within * share : share + (2 * within - 1) * (1 - share);
  return (Math.floor(pairs) + moved) * 2 * step;
}

/** From -1 to 1, and the same for a note in every render. */
const wobble = (beat, pitch) => Math.sin(beat * 12.9898 + pitch * 78.233);

const isDrum = (player) => player.drums || player.tunedDrum;

/** Which of the band's patterns play, and over which beats. */
function sectionsOf(part, beats, beatsInBar) {
  if (part === 'bed' || part === 'sting') return [[part, 0, beats]];
  return [
    ['groove', 0, beats - beatsInBar],
    ['ending', beats - beatsInBar, beats],
  ];
}

/**
 * One part of a score in one reading, as each player's notes in seconds.
 * The reading gives the tempo, chords and tune; the score's `band` says what is played over them.
 * One of the score's `otherLeads` changes the players who have the tune.
 */
export function arrange(score, { reading, part, lead, drums = true }) {
  const { beatsInBar = 4, swing, band } = score;
  const { tempo, players: recast = {}, [part]: written } = score[reading];
  const chords = readChords(written.chords, beatsInBar);
  const beats = chords.at(-1).beat + chords.at(-1).length;
  const tune = readTune(written.tune, beatsInBar);
  const secondsAt = (beat) => (swung(beat, swing) * 60) / tempo;
  const lastChordSeconds = secondsAt(chords.at(-1).beat);
  const isFermata = (beat, length) =>
    part === 'outro' && beat >= chords.at(-1).beat && beat + length > chords.at(-1).beat + 1.9;

  function notesOf(name, player) {
    if (player.tuneIn?.includes(part)) {
      return tune.map((note) => ({ ...note, pitch: note.pitch + 12 * (player.octave ?? 0) }));
    }
    return sectionsOf(part, beats, beatsInBar).flatMap(([section, from, to]) =>
      [band[section][name] ?? []].flat().flatMap((pattern) => {
        const hits = readPattern(pattern, beatsInBar, from, to);
        return player.drums ? drum(hits) : accompany(hits, chords, player);
      }),
    );
  }

  const tracks = Object.entries(score.players).map(([name, cast]) => {
    const player = { ...cast, ...recast[name], ...score.otherLeads[lead]?.[name] };
    const { touch = 1, legato = 0.94 } = player;
    const notes = notesOf(name, player).map(({ pitch, beat, length, force }) => ({
      pitch,
      start: secondsAt(beat),
      end: isFermata(beat, length)
        ? lastChordSeconds + FERMATA_SECONDS
        : secondsAt(beat + length - Math.min(length, 1) * (1 - legato)),
      velocity: Math.round(touch * (127 * force + 5 * wobble(beat, pitch))),
    }));
    return { name, player, notes };
  });
  return {
    chords,
    tune,
    seconds: secondsAt(beats),
    lastChordSeconds,
    tracks: tracks.filter(({ player, notes }) => notes.length > 0 && (drums || !isDrum(player))),
  };
}
