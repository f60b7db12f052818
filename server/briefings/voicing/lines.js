import { pauseBefore, SLOWER } from '#core/pauses.js';

/** The voice model hurries on longer input. */
const MOST_JOINED_CHARACTERS = 180;

/** Personal sentences are voiced together, so that they flow. Public ones stay apart, to be shared. */
function joinPersonal(sentences) {
  const joined = [];
  for (const sentence of sentences) {
    const last = joined.at(-1);
    const spoken = `${last?.spoken} ${sentence.spoken}`;
    const joins = last?.personal && sentence.personal && !last.greeting;
    if (joins && spoken.length <= MOST_JOINED_CHARACTERS) last.spoken = spoken;
    else joined.push({ ...sentence });
  }
  return joined;
}

/**
 * A chapter's segments as lines, the unit of voicing: `{segment, voice, spoken, personal, greeting,
 * endsSegment, startsChapter, pause, nextPause}`. `segment` is an index into the script, which
 * holds `segmentsBefore` ahead of this chapter. Pauses are in seconds.
 */
export function linesOf(segments, { cohosts, segmentsBefore }) {
  const lines = segments.flatMap((segment, index) => {
    const { speaker, sentences, chapter, follows, slower } = segment;
    const { voice } = cohosts.find(({ id }) => id === speaker);
    const place = segmentsBefore + index;
    const startsChapter = place > 0 && chapter.index !== segments[index - 1]?.chapter.index;
    return joinPersonal(sentences).map((sentence, nth, all) => ({
      ...sentence,
      segment: place,
      voice: slower && nth === 0 ? { ...voice, speed: voice.speed * SLOWER } : voice,
      endsSegment: nth === all.length - 1,
      startsChapter: startsChapter && nth === 0,
      pause: pauseBefore(sentence.spoken, nth === 0 ? follows : 'sentence'),
    }));
  });
  return lines.map((line, index) => {
    const next = lines[index + 1];
    return next && !next.startsChapter ? { ...line, nextPause: next.pause } : line;
  });
}
