import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '#core/limits.js';
import { Refusal } from '#core/refusal.js';

export const badFeed = (file, reason) => new Refusal('bad_feed', `The feed ${file} ${reason}`);

const REASONS = { ENOENT: 'does not exist.', EISDIR: 'is a folder.', EACCES: 'cannot be read.' };

export async function readFeedFile(file) {
  try {
    if ((await stat(file)).size > LIMITS.feedReplyBytes) {
      throw badFeed(file, `is larger than ${LIMITS.feedReplyBytes / 2 ** 20} MB.`);
    }
    return JSON.parse(new TextDecoder().decode(await readFile(file)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const [detail] = error.message.split('\n');
    throw badFeed(file, REASONS[error.code] ?? `is not valid JSON: ${detail}`);
  }
}
