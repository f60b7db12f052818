import { Unreadable } from '../library/formats.js';
import { Refusal } from '../refusal.js';
import { readSyncCode } from './code.js';
import { mergeLibraries } from './merge.js';
import { problem, PROBLEMS } from './problems.js';
import { openRemote } from './remote.js';
import { deleting, keeping } from './server-items.js';
import { NO_PROBLEM } from './state.js';

const REFUSALS = {
  code_unknown: 'Nothing is synced under this code. Get it from the other device.',
  code_own: 'This device already has this code. Enter it on your other device.',
  already_syncing:
    'This device already syncs under another code, which will stop working. Devices that use ' +
    'it keep their portfolios, and pause until you enter the new code on them too.',
};

const refusal = (code) => new Refusal(code, REFUSALS[code]);

/** What was picked while setting this device up is newer, but must not replace their settings. */
const joined = (ours, theirs) =>
  mergeLibraries({ ...ours, preferences: { ...ours.preferences, ...theirs.preferences } }, theirs);

/** Which blob is this device's, and the ways to another one. Its arguments are `createSyncer`'s. */
export function createLinking({ library, state, identity, session, ...io }) {
  let current;

  function remoteFor(secret) {
    if (current?.syncSecret !== secret) current = openRemote(secret, { ...io, send: session.send });
    return current;
  }

  /** Null when the device has no code. */
  async function findRemote() {
    const me = await identity
      .read()
      .catch((error) => (error instanceof Unreadable ? null : Promise.reject(error)));
    return me?.syncId ? remoteFor(me.syncSecret) : null;
  }

  const ownRemote = async () => (await findRemote()) ?? Promise.reject(problem('keyless'));

  /**
   * The blob in use, once its last edits are taken in. A device that leaves it deletes it, so that
   * the others pause and do not seem in step. One that cannot be read is left as it is.
   */
  async function blobToLeave() {
    if (!state.read().enabled) return null;
    try {
      const remote = await ownRemote();
      const theirs = await remote.download();
      library.write(mergeLibraries(library.read(), theirs.library));
      return remote.serverItem;
    } catch (error) {
      if (PROBLEMS[error.code]?.isPaused) return null;
      throw error;
    }
  }

  async function adopt({ syncId, syncSecret, serverItem }, { me, left }) {
    session.throwIfStopped();
    if (me.syncId) {
      await state.update(keeping(state.read(), openRemote(me.syncSecret, io).serverItem));
    }
    await identity.write({ ...me, syncId, syncSecret });
    const lists = deleting(keeping(state.read(), serverItem), left ? [left] : []);
    await state.update({ enabled: true, ...NO_PROBLEM, ...lists });
  }

  async function createBlob() {
    const me = await identity.ensure();
    const left = await blobToLeave();
    const remote = remoteFor(me.syncId ? await identity.newSecret() : me.syncSecret);
    // The upload may land even if its answer never comes.
    await state.update(keeping(state.read(), remote.serverItem));
    await remote.upload(library.read());
    await adopt(remote, { me, left });
  }

  async function link(typedCode, { leaveCurrent = false } = {}) {
    const secret = readSyncCode(typedCode);
    if (secret === (await findRemote())?.syncSecret) throw refusal('code_own');
    const left = await blobToLeave();
    const remote = remoteFor(secret);
    const theirs = await remote.download().catch((error) => {
      throw ['gone', 'refused'].includes(error.code) ? refusal('code_unknown') : error;
    });
    if (left && !leaveCurrent) throw refusal('already_syncing');
    await adopt(remote, { me: await identity.ensure(), left });
    library.write(joined(library.read(), theirs.library));
  }

  async function eraseCode() {
    await identity.erase();
    current = undefined;
  }

  return { findRemote, ownRemote, createBlob, link, eraseCode };
}
