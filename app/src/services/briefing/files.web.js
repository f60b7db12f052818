import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { client } from '../../api/client';

const files = createStore('portfolio-podcast-briefings', 'files');
let lastUri;

export async function keepAudio(id, url, signal) {
  const { data } = await client.get(url, { responseType: 'blob', timeout: 120_000, signal });
  await set(`${id}.mp3`, data, files);
  return data.size;
}

export const readAudio = (id) => get(`${id}.mp3`, files);

/** One briefing plays at a time, so asking for the next frees the one before. */
export async function audioUri(id) {
  const uri = URL.createObjectURL(await readAudio(id));
  if (lastUri) URL.revokeObjectURL(lastUri);
  lastUri = uri;
  return uri;
}

export const writeTranscript = (id, transcript) => set(`${id}.json`, transcript, files);

export const readTranscript = (id) => get(`${id}.json`, files);

export const listFiles = () => keys(files);

export const removeFiles = (names) => delMany(names, files);
