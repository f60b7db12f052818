import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';

const waiting = (cause) => ({ label: 'Waiting', cause });
const paused = (cause) => ({ label: 'Paused', cause, isPaused: true });
const cutOff = (cause) => ({ ...paused(cause), needsNewCode: true });

/** Why a cycle may not finish. Cycles go on regardless, so each of these can clear by itself. */
export const PROBLEMS = {
  offline: { label: 'Offline', cause: 'The server cannot be reached. Check your connection.' },
  busy: waiting('The server could not answer just now.'),
  vault: waiting("This device's secure storage is not available just now."),
  gone: cutOff('The synced copy was deleted, or another device changed to a new code.'),
  refused: cutOff("The server does not accept this device's sync code."),
  keyless: cutOff('This device no longer has its sync code, as after restoring a backup.'),
  damaged: cutOff('The synced copy is damaged, and has been left as it is.'),
  newer: paused('Another device runs a newer version of the app. Update this one.'),
  too_large: paused(`Your data is over the sync limit of ${LIMITS.syncBlobBytes / 2 ** 20} MB.`),
  no_room: paused('The server has no room for your data.'),
};

export const problem = (code, cause = PROBLEMS[code].cause) => new Refusal(code, cause);
