import { shareSnapshotSchema } from '#core/share/snapshot.js';
import { bodyOf } from '#core/sync/replies.js';
import { client } from '../../api/client.js';

/** Null only when the server says so: being offline is an error, not "no longer available". */
export const loadShare = (code) =>
  client.get(`/share/${encodeURIComponent(code)}`).then(
    ({ status, data }) => bodyOf({ status, body: data }, shareSnapshotSchema),
    (error) => (error.code === 'share_gone' ? null : Promise.reject(error)),
  );
