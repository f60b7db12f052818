import {
  SHARE_MS,
  shareReceiptSchema,
  shareRequestFor,
  shareSnapshotSchema,
} from '#core/share/snapshot.js';
import { problem } from '#core/sync/problems.js';
import { client } from '../../api/client.js';
import { selectHoldings, selectPortfolio } from '../../store/librarySlice.js';
import { syncChanged } from '../../store/syncSlice.js';

function bodyOf({ data }, schema) {
  const checked = schema.safeParse(data);
  if (!checked.success) throw problem('busy');
  return checked.data;
}

/** A thunk that resolves to `{name, code, url}`, and keeps the token that withdraws the share. */
export const sharePortfolio = (portfolioId) => async (dispatch, getState) => {
  const state = getState();
  const request = shareRequestFor(
    selectPortfolio(state, portfolioId),
    selectHoldings(state, portfolioId),
  );
  const { code, url, token } = bodyOf(await client.post('/share', request), shareReceiptSchema);
  const now = Date.now();
  const unexpired = getState().sync.claims.filter(({ until = Infinity }) => until > now);
  const serverItem = { path: `/share/${code}`, token, until: now + SHARE_MS };
  dispatch(syncChanged({ claims: [...unexpired, serverItem] }));
  return { name: request.name, code, url };
};

/** Null only when the server says so: being offline is an error, not "no longer available". */
export const loadShare = (code) =>
  client.get(`/share/${encodeURIComponent(code)}`).then(
    (reply) => bodyOf(reply, shareSnapshotSchema),
    (error) => (error.code === 'share_gone' ? null : Promise.reject(error)),
  );
