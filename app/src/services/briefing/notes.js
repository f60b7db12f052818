import { contentChanged, selectContent } from '../../store/playerSlice';
import { store } from '../../store/store';
import { readNotes, writeNotes } from './files';

const FORMAT = 1;

/** Saves a briefing's transcript and the quotes it was made from, beside its audio. */
export function saveNotes(id) {
  const { segments, quotes } = selectContent(store.getState(), id);
  return writeNotes(id, { format: FORMAT, segments, quotes });
}

/** Notes that cannot be read cost only the transcript: the audio still plays. */
export async function restoreNotes(id) {
  if (selectContent(store.getState(), id).quotes.length > 0) return;
  const notes = await readNotes(id).catch(() => null);
  if (notes?.format !== FORMAT) return;
  const segments = notes.segments.length > 0 ? notes.segments : undefined;
  store.dispatch(contentChanged({ id, segments, quotes: notes.quotes }));
}
