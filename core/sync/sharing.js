import { digest } from '../library/digest.js';
import { deleteShare, listShares, saveShare } from '../library/shares.js';
import { findPortfolio, listHoldings } from '../library/views.js';
import { SHARE_MS, shareReceiptSchema, shareRequestFor } from '../share/snapshot.js';
import { bodyOf, refusalIn } from './replies.js';
import { deleting, itemOfShare, partsOf, PROMPT_REPLY_MS } from './server-items.js';
import { createSession } from './session.js';

/** A code is handed out again only while its recipient has a week or so to open it. */
const SHORTEST_LIFE_MS = SHARE_MS / 4;

/** Version 1 kept share codes on the device. In the library, a linked device can withdraw them. */
export function withSharesOfVersion1(library, { serverItems }, now) {
  return serverItems.reduce((result, item) => {
    const { kind, id: code } = partsOf(item);
    if (kind !== 'share' || result.shares[code] || !(item.until > now)) return result;
    const expiresAt = new Date(item.until).toISOString();
    return saveShare(result, { code, token: item.token, portfolioId: null, expiresAt }, { now });
  }, library);
}

/**
 * A share is `{code, token, expiresAt, portfolioId, url, contents}`, the last being a digest of
 * what it shows. The arguments are `createSyncer`'s.
 */
export function createSharing({ library, state, now, ...io }) {
  // Never stopped: a share may have been made, and only the answer says what to delete.
  const { serially, send } = createSession(io.send);

  const drop = ({ code }) => library.write(deleteShare(library.read(), code, { now: now() }));

  /** As when a linked device has deleted all its data. Without an answer, a code counts as good. */
  const isWithdrawn = (share) =>
    send({ method: 'GET', path: itemOfShare(share).path, timeoutMs: PROMPT_REPLY_MS }).then(
      (reply) => refusalIn(reply).code === 'share_gone',
      () => false,
    );

  async function share(portfolioId) {
    const portfolio = findPortfolio(library.read(), portfolioId);
    const body = shareRequestFor(portfolio, listHoldings(library.read(), portfolioId));
    const contents = digest(portfolioId, body);
    const lasting = listShares(library.read(), now() + SHORTEST_LIFE_MS);
    const earlier = lasting.findLast((each) => each.contents === contents);
    if (earlier) {
      if (!(await isWithdrawn(earlier))) return earlier;
      drop(earlier);
    }
    const reply = await send({ method: 'POST', path: '/share', body });
    const made = { ...bodyOf(reply, shareReceiptSchema), portfolioId, contents };
    library.write(saveShare(library.read(), made, { now: now() }));
    return made;
  }

  return {
    /** Resolves to a share of the portfolio as it is now: the same one for as long as that holds. */
    share: (portfolioId) => serially(() => share(portfolioId)),

    /** The next cycle deletes it from the server. */
    async withdraw(unwanted) {
      await state.update(deleting(state.read(), [itemOfShare(unwanted)]));
      drop(unwanted);
    },

    /** Resolves when every share that was asked for is in the library, or has failed. */
    settled: () => serially(() => {}),
  };
}
