import { contentChanged, selectContent } from '../../store/contentsSlice';
import { select, store } from '../../store/store';
import { readTranscript, writeTranscript } from './files';

const FORMAT = 1;

/** Saves a briefing's transcript and the quotes it was made from, beside its audio. */
export function saveTranscript(id) {
  const { segments, quotes } = select(selectContent, id);
  return writeTranscript(id, { format: FORMAT, segments, quotes });
}

/** The audio still plays when its transcript cannot be read. */
export async function restoreTranscript(id) {
  const isLoaded = () => select(selectContent, id).quotes.length > 0;
  if (isLoaded()) return;
  const transcript = await readTranscript(id).catch(() => null);
  if (transcript?.format !== FORMAT || isLoaded()) return;
  store.dispatch(contentChanged({ id, segments: transcript.segments, quotes: transcript.quotes }));
}
