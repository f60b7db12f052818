import { shrinkTombstones } from '../library/tombstones.js';
import { writeSyncCode } from './code.js';
import { createLinking } from './linking.js';
import { mergeLibraries } from './merge.js';
import { problem, PROBLEMS } from './problems.js';
import { deleting, listServerItems, PROMPT_REPLY_MS, sendPendingDeletes } from './server-items.js';
import { createSession } from './session.js';
import { createSharing, withSharesOfVersion1 } from './sharing.js';
import { INITIAL_SYNC_STATE, NO_PROBLEM } from './state.js';

const UPLOAD_ATTEMPTS = 6;

/**
 * All that one device keeps on the server. `library` has `read()` and `write(library)`; `state` has
 * `read()` and `update(patch)`, which resolves once saved; `identity` is from `openIdentity`;
 * `send` is as replies.js says, and rejects only when no answer comes; `now()`; `randomBytes(count)`.
 */
export function createSyncer(device) {
  const { library, state, now } = device;
  const session = createSession(device.send);
  const linking = createLinking({ ...device, session });
  const sharing = createSharing(device);
  let waitingCycle;

  async function exchange(remote) {
    for (let attempt = 0; attempt < UPLOAD_ATTEMPTS; attempt += 1) {
      const theirs = await remote.download();
      // Another browser tab may have deleted all data meanwhile.
      if (!state.read().enabled) return;
      // No await between the read and the write, so an edit made meanwhile cannot be lost.
      const ours = shrinkTombstones(mergeLibraries(library.read(), theirs.library), now());
      library.write(ours);
      const merged = mergeLibraries(theirs.library, ours);
      if (merged === theirs.library || (await remote.upload(merged, theirs.etag))) {
        return state.update({ ...NO_PROBLEM, lastSyncedAt: now() });
      }
    }
    throw problem('busy');
  }

  async function runCycle() {
    library.write(withSharesOfVersion1(library.read(), state.read(), now()));
    await sendPendingDeletes(state, session);
    if (!state.read().enabled) return;
    try {
      await exchange(await linking.ownRemote());
    } catch (error) {
      if (!PROBLEMS[error.code]) throw error;
      if (!session.isStopped()) await state.update({ problem: error.code, cause: error.message });
    }
  }

  const makeNewCode = () => linking.createBlob().then(runCycle);

  async function resumeOrCreate() {
    if (!(await linking.findRemote())) return makeNewCode();
    await state.update({ enabled: true });
    await runCycle();
    if (['gone', 'refused'].includes(state.read().problem)) await makeNewCode();
  }

  async function forget(briefings) {
    const remote = await linking.findRemote();
    // A linked device may have made a share since the last cycle.
    const theirs = await remote?.download({ timeoutMs: PROMPT_REPLY_MS }).catch(() => null);
    const latest = theirs ? mergeLibraries(library.read(), theirs.library) : library.read();
    const everything = [
      ...briefings,
      ...listServerItems(state.read(), latest, now()),
      ...(remote ? [remote.serverItem] : []),
    ];
    const { pendingDeletes } = deleting(state.read(), everything);
    await state.update({ ...INITIAL_SYNC_STATE, pendingDeletes });
    await linking.eraseCode();
  }

  return {
    /** Never rejects for the server's sake: what went wrong is in the state. */
    cycle: () =>
      (waitingCycle ??= session.serially(() => {
        waitingCycle = undefined;
        return runCycle();
      })),

    turnOn: () => session.serially(resumeOrCreate),
    turnOff: () => session.stop(() => state.update({ enabled: false, ...NO_PROBLEM })),
    makeNewCode: () => session.serially(makeNewCode),
    syncCode: async () => writeSyncCode((await linking.ownRemote()).syncSecret),

    /** Resolves as soon as it can no longer be cancelled. The next cycle uploads. */
    link: (typedCode, options) => session.serially(() => linking.link(typedCode, options)),
    cancel: () => session.stop(),

    share: sharing.share,
    withdraw: sharing.withdraw,

    /**
     * Stops all work, erases the identity, and leaves the next cycle to delete everything on the
     * server. `briefings` are the `[{path}]` of those that are there.
     */
    forget: (briefings = []) => session.stop(() => sharing.settled().then(() => forget(briefings))),
  };
}
