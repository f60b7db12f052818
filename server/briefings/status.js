import { holdsEnoughToStart } from '../audio/playlist.js';
import { AUDIO_FILE, PLAYLIST_FILE } from './store/files.js';

export const canStream = ({ phase, audio }) =>
  phase === 'done' || (phase !== 'failed' && holdsEnoughToStart(audio.pieces));

/** The script as listeners get it. A segment has times once all its sentences are voiced. */
export function timedSegments(script, lines) {
  return script.map(({ sentences, ...segment }, index) => {
    const own = lines.filter((line) => line.segment === index);
    const voiced = own.at(-1)?.endsSegment;
    return {
      ...segment,
      personal: sentences.some(({ personal }) => personal),
      startMs: voiced ? own[0].startMs : null,
      endMs: voiced ? own.at(-1).endMs : null,
    };
  });
}

/** From 0 to 1, counted in chapters, since their number is known before their words are. */
export function progressOf(segments, chapterCount) {
  const current = segments.findLast(({ endMs }) => endMs !== null)?.chapter.index;
  if (current === undefined) return 0;
  const chapter = segments.filter((segment) => segment.chapter.index === current);
  const share = chapter.filter(({ endMs }) => endMs !== null).length / chapter.length;
  return Math.min(1, (current + share) / chapterCount);
}

export function statusOf(briefing) {
  const { id, version, phase, error, chapterCount, script, scriptDone, audio } = briefing;
  const segments = timedSegments(script, audio.lines);
  const playable = canStream(briefing);
  return {
    version,
    status: phase === 'failed' ? 'failed' : playable ? 'ready' : 'generating',
    error,
    progress: phase === 'done' ? 1 : progressOf(segments, chapterCount),
    scriptDone,
    durationMs: audio.durationMs,
    segments,
    streamUrl: playable ? `/briefing/${id}/${PLAYLIST_FILE}` : null,
    audioUrl: phase === 'done' ? `/briefing/${id}/${AUDIO_FILE}` : null,
  };
}
