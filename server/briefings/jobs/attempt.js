import { mp3Files, pieceFile } from '../store/files.js';
import { voiceScript } from '../voicing/voice-script.js';

export const LEASE_LOST = new Error(
  'The briefing was deleted, paused or failed, or has a new owner',
);

async function* followScript({ id, store, signal, onChapter }) {
  for (let known = 0; ;) {
    const hasMore = ({ script, scriptDone }) => scriptDone || script.length > known;
    const briefing = await store.waitFor(id, hasMore, { signal });
    signal.throwIfAborted();
    if (briefing?.phase !== 'working') throw LEASE_LOST;
    onChapter();
    yield briefing.script.slice(known);
    if (briefing.scriptDone) return;
    known = briefing.script.length;
  }
}

/** One attempt at a stored briefing: voices its script as that grows, and saves as it goes. */
export async function voiceAndSave({ id, owner, store, voices, signal, onChapter }) {
  const [briefing, inputs] = await Promise.all([store.read(id), store.readInputs(id)]);
  if (!briefing || !inputs) throw LEASE_LOST;
  const earlier = briefing.audio;
  let savedPieces = earlier.pieces.length;

  async function save({ lines, pieces, mp3, durationMs = null }) {
    // A listener may have heard the earlier attempt, so what it saved is never taken back.
    if (lines.length < earlier.lines.length || pieces.length < savedPieces) return;
    const files = pieces
      .slice(savedPieces)
      .map(({ index, bytes }) => ({ name: pieceFile(index), bytes }));
    if (mp3) files.push(...mp3Files(mp3));
    // From here on the store has their bytes.
    for (const piece of pieces.slice(savedPieces)) piece.bytes = null;
    savedPieces = pieces.length;
    const audio = {
      lines,
      pieces: pieces.map(({ seconds }) => seconds),
      durationMs,
      audioBytes: mp3?.length ?? null,
    };
    if (!(await store.saveAudio(id, owner, audio, files))) throw LEASE_LOST;
  }

  const chapters = followScript({ id, store, signal, onChapter });
  await save(await voiceScript({ ...inputs, chapters, voices, earlier, signal, onLine: save }));
}
