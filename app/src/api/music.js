import { excerptFor } from '#core/music/cuts.js';
import { client } from './client';
import { queryClient } from './queryClient';

/** Sends a music file, and gives the server's reading of it (`trackSchema`). */
export async function uploadMusic(body, { signal, onProgress }) {
  const { data } = await client.post('/music', body, {
    headers: { 'Content-Type': 'application/octet-stream' },
    transformRequest: [],
    timeout: 10 * 60_000,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}

/** The finished clip for `part` from `beat`. Only those few seconds travel. */
export const loadClip = (track, part, beat) =>
  queryClient.fetchQuery({
    queryKey: ['clip', track.id, part, beat],
    queryFn: async () =>
      (await client.post('/music/clip', excerptFor(track, part, beat))).data.clip,
    staleTime: Infinity,
  });

export const forgetClips = () => queryClient.removeQueries({ queryKey: ['clip'] });
