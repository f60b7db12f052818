import { base64 } from '@scure/base';
import { client } from './client';
import { queryClient } from './queryClient';

const keyOf = (lines) => ['preview', lines];

/** A refusal is JSON, though audio was asked for. */
const readRefusal = (data, headers) =>
  /json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(data)) : data;

/** `lines`, each `{voice, text}`, as a base64 MP3. It is remembered until the app closes. */
export const loadPreview = (lines) =>
  queryClient.fetchQuery({
    queryKey: keyOf(lines),
    async queryFn({ signal }) {
      const options = { signal, responseType: 'arraybuffer', transformResponse: readRefusal };
      const { data } = await client.post('/preview', { lines }, options);
      return base64.encode(new Uint8Array(data));
    },
    staleTime: Infinity,
  });

export const loadedPreview = (lines) => queryClient.getQueryData(keyOf(lines));

export const cancelPreview = (lines) =>
  queryClient.cancelQueries({ queryKey: keyOf(lines), exact: true });
