import { contentChanged, selectContent } from '../../store/playerSlice';
import { store } from '../../store/store';
import { readTranscript, writeTranscript } from './files';

const FORMAT = 1;

/** Saves a briefing's transcript and the quotes it was made from, beside its audio. */
export function saveTranscript(id) {
  const { segments, quotes } = selectContent(store.getState(), id);
  return writeTranscript(id, { format: FORMAT, segments, quotes });
}

/** The audio still plays when its transcript cannot be read. */
export async function restoreTranscript(id) {
  if (selectContent(store.getState(), id).quotes.length > 0) return;
  const transcript = await readTranscript(id).catch(() => null);
  if (transcript?.format !== FORMAT) return;
  const segments = transcript.segments.length > 0 ? transcript.segments : undefined;
  store.dispatch(contentChanged({ id, segments, quotes: transcript.quotes }));
}
