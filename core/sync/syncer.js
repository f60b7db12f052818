import pLimit from 'p-limit';
import { Unreadable } from '../library/formats.js';
import { shrinkTombstones } from '../library/tombstones.js';
import { Refusal } from '../refusal.js';
import { withItem, withdraw, withoutItem } from './server-items.js';
import { readSyncCode, writeSyncCode } from './code.js';
import { mergeLibraries } from './merge.js';
import { problem, PROBLEMS } from './problems.js';
import { openRemote } from './remote.js';

const UPLOAD_ATTEMPTS = 6;

const unknownCode = () =>
  new Refusal('code_unknown', 'Nothing is synced under this code. Get it from the other device.');

/**
 * One device's sync. `library` has `read()` and `write(library)`; `state` has `read()` and
 * `update(patch)`, which resolves once saved; `identity` is from `openIdentity`; `send` is as in
 * `openRemote`.
 */
export function createSyncer({ library, state, identity, ...io }) {
  const serially = pLimit(1);
  let session = new AbortController();
  let current;
  let waitingCycle;

  /** Work from before `turnOff` or `forget` ends at its next step, and so changes nothing. */
  async function unlessStopped(work) {
    const { signal } = session;
    const result = await work;
    if (signal.aborted) throw problem('offline');
    return result;
  }
  const send = (request) => unlessStopped(io.send({ ...request, signal: session.signal }));
  const remoteFor = (secret) =>
    current?.syncSecret === secret ? current : (current = openRemote(secret, { ...io, send }));

  const readIdentity = () =>
    identity.read().catch((error) => (error instanceof Unreadable ? null : Promise.reject(error)));

  async function ownRemote() {
    const me = await readIdentity();
    if (!me?.syncId) throw problem('keyless');
    return remoteFor(me.syncSecret);
  }

  async function exchange(remote) {
    for (let attempt = 0; attempt < UPLOAD_ATTEMPTS; attempt += 1) {
      const theirs = await remote.download();
      // No await between the read and the write, so an edit made meanwhile cannot be lost.
      const ours = shrinkTombstones(mergeLibraries(library.read(), theirs.library), io.now());
      library.write(ours);
      const merged = mergeLibraries(theirs.library, ours);
      if (merged === theirs.library || (await remote.upload(merged, theirs.etag))) return;
    }
    throw problem('busy');
  }

  async function runCycle() {
    if (!state.read().enabled) return;
    try {
      await exchange(await ownRemote());
      await state.update({ problem: null, lastSyncedAt: io.now() });
    } catch (error) {
      if (!PROBLEMS[error.code]) throw error;
      if (!session.signal.aborted) await state.update({ problem: error.code });
    }
  }

  async function withdrawPending() {
    for (const serverItem of state.read().pendingDeletes) {
      const done = await withdraw(serverItem, send).catch(() => null);
      if (done === null) return;
      if (done) {
        await state.update({
          pendingDeletes: withoutItem(state.read().pendingDeletes, serverItem),
        });
      }
    }
  }

  const remember = (serverItem) =>
    state.update({ claims: withItem(state.read().claims, serverItem) });

  /** Makes `remote` this device's. The blob it leaves is remembered for "Delete all data". */
  async function adopt(remote, me) {
    if (me.syncId) await remember(openRemote(me.syncSecret, io).serverItem);
    const { syncId, syncSecret, serverItem } = remote;
    await unlessStopped(identity.write({ ...me, syncId, syncSecret }));
    const { claims, pendingDeletes } = state.read();
    await state.update({
      enabled: true,
      problem: null,
      claims: withoutItem(claims, serverItem),
      pendingDeletes: withoutItem(pendingDeletes, serverItem),
    });
  }

  async function createBlob() {
    const me = await identity.ensure();
    const remote = remoteFor(me.syncId ? await identity.newSecret() : me.syncSecret);
    // The upload may land even if its answer never comes.
    await remember(remote.serverItem);
    await remote.upload(library.read());
    await adopt(remote, me);
    await runCycle();
  }

  async function resumeOrCreate() {
    if (!(await identity.ensure()).syncId) return createBlob();
    await state.update({ enabled: true });
    await runCycle();
    if (['gone', 'refused'].includes(state.read().problem)) await createBlob();
  }

  async function link(typedCode) {
    const remote = remoteFor(readSyncCode(typedCode));
    const theirs = await remote.download().catch((error) => {
      throw ['gone', 'refused'].includes(error.code) ? unknownCode() : error;
    });
    const me = await identity.ensure();
    await adopt(remote, me);
    if (me.syncId !== remote.syncId) {
      // What was picked while setting this device up is newer, but must not replace their settings.
      const ours = library.read();
      library.write({
        ...ours,
        preferences: { ...ours.preferences, ...theirs.library.preferences },
      });
    }
    await runCycle();
  }

  async function turnOff() {
    session.abort();
    await serially(() => {
      session = new AbortController();
      return state.update({ enabled: false, problem: null });
    });
  }

  return {
    /** Never rejects for the server's sake: what went wrong is in the state's `problem`. */
    cycle: () =>
      (waitingCycle ??= serially(async () => {
        waitingCycle = undefined;
        await withdrawPending();
        await runCycle();
      })),

    turnOn: () => serially(resumeOrCreate),
    turnOff,
    startAgain: () => serially(createBlob),
    link: (typedCode) => serially(() => link(typedCode)),
    syncCode: async () => writeSyncCode((await ownRemote()).syncSecret),

    /** Erases the identity, and leaves the next cycle to delete what is on the server. */
    async forget() {
      await turnOff();
      const me = await readIdentity();
      const { claims, pendingDeletes } = state.read();
      const own = me?.syncId ? [openRemote(me.syncSecret, io).serverItem] : [];
      const all = [...own, ...claims].reduce(withItem, pendingDeletes);
      await state.update({ lastSyncedAt: null, claims: [], pendingDeletes: all });
      await identity.erase();
      current = undefined;
    },
  };
}
