import { Refusal } from '#core/refusal.js';
import { ANSWER_WITHIN_MS } from '../../api/briefing';
import { sleep } from '../platform/sleep';

/** Settles as `work` does, or rejects once the listener has waited 30 s for it. */
export const withinTimeLimit = (work) =>
  Promise.race([
    work,
    sleep(ANSWER_WITHIN_MS).then(() => {
      throw new Refusal('timeout', 'The server did not answer in time. Check your connection.');
    }),
  ]);
