const RESTART_AFTER_MS = 2500;
// Players land a little short of where they were sent.
const SLACK_MS = 60;
// Room left on the scrubber for the part of a script that is still being written.
const UNWRITTEN_MS = 90_000;

const isVoiced = (segment) => segment.startMs != null;

/** The segment being spoken or last spoken at `ms`; -1 during the opening music. */
export function segmentIndexAt(segments, ms) {
  const index = segments.findLastIndex((each) => isVoiced(each) && each.startMs <= ms + SLACK_MS);
  // A turn gets its times only when all of it is voiced, by which time it may be playing.
  const next = segments[index + 1];
  return next && !isVoiced(next) && ms > segments[index]?.endMs ? index + 1 : index;
}

/** Where "next" goes, or null when nothing later has been voiced. */
export function nextStartMs(segments, ms) {
  return segments[segmentIndexAt(segments, ms) + 1]?.startMs ?? null;
}

/** "Back" restarts a segment or a chapter, or goes to the one before if it has only just begun. */
export function previousStartMs(segments, ms) {
  const index = segmentIndexAt(segments, ms);
  if (index < 0) return 0;
  const startMs = segments[index].startMs ?? segments[index - 1].endMs;
  return ms - startMs > RESTART_AFTER_MS ? startMs : (segments[index - 1]?.startMs ?? 0);
}

/**
 * Lays a briefing out in time. Segments that are not yet voiced are estimated from the pace of
 * those that are, so the scrubber has its shape early. `reachMs` is as far as one can seek.
 */
export function timelineOf(segments, durationMs, scriptDone = true) {
  const voiced = segments.filter((segment) => segment.endMs != null);
  const letters = voiced.reduce((sum, { spoken }) => sum + spoken.length, 0);
  const msPerLetter = letters ? (voiced.at(-1).endMs - voiced[0].startMs) / letters : 0;
  const chapters = [];
  let cursorMs = 0;
  for (const { chapter, spoken, startMs, endMs } of segments) {
    const fromMs = startMs ?? cursorMs;
    if (chapter.index !== chapters.at(-1)?.index) {
      chapters.push({ ...chapter, startMs: chapters.length ? fromMs : 0, voiced: startMs != null });
    }
    cursorMs = endMs ?? fromMs + spoken.length * msPerLetter;
  }
  const totalMs = durationMs ?? cursorMs + (scriptDone ? 0 : UNWRITTEN_MS);
  return {
    totalMs,
    reachMs: durationMs ?? segments.findLast(isVoiced)?.startMs ?? 0,
    chapters: chapters.map((each, i) => ({ ...each, endMs: chapters[i + 1]?.startMs ?? totalMs })),
  };
}

/** 83000 -> "1:23" */
export function clockText(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The chapter at `ms`, among `timelineOf`'s. The opening music belongs to the first. */
export const chapterIndexAt = (chapters, ms) => Math.max(0, segmentIndexAt(chapters, ms));

/** Where "next chapter" goes, or null when that is not voiced yet or there is none. */
export function nextChapterMs(chapters, ms) {
  const next = chapters[chapterIndexAt(chapters, ms) + 1];
  return next?.voiced ? next.startMs : null;
}

/** A briefing's "4:10", or "1:05 left" once it is begun. Null until it is whole. */
export const lengthText = ({ durationMs, positionMs }) =>
  durationMs && `${clockText(durationMs - positionMs)}${positionMs > 0 ? ' left' : ''}`;
