import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';

const SAFE = 'Everything is still on this device.';

/** Why a cycle may not finish. Cycles go on regardless, so each of these can clear by itself. */
export const PROBLEMS = {
  offline: { label: 'Offline', message: 'The server cannot be reached. Check your connection.' },
  busy: { label: 'Waiting', message: 'The server could not answer just now.' },
  vault: { label: 'Waiting', message: "This device's secure storage is not available just now." },
  gone: {
    label: 'Paused',
    message: `The synced copy was deleted, perhaps from another device. ${SAFE}`,
    needsNewCode: true,
  },
  refused: {
    label: 'Paused',
    message: `The server does not accept this device's sync code. ${SAFE}`,
    needsNewCode: true,
  },
  keyless: {
    label: 'Paused',
    message: `This device no longer has its sync code. ${SAFE}`,
    needsNewCode: true,
  },
  damaged: {
    label: 'Paused',
    message: `The synced copy is damaged, and has been left as it is. ${SAFE}`,
    needsNewCode: true,
  },
  newer: {
    label: 'Paused',
    message: `Another device runs a newer version of the app. Update this one. ${SAFE}`,
  },
  too_large: {
    label: 'Paused',
    message: `Your data is over the sync limit of ${LIMITS.syncBlobBytes / 2 ** 20} MB. ${SAFE}`,
  },
};

export const problem = (code) => new Refusal(code, PROBLEMS[code].message);
