import { Refusal } from '../refusal.js';

const MEGABYTES = 50;

export const MUSIC_FILE = Object.freeze({
  megabytes: MEGABYTES,
  bytes: MEGABYTES * 2 ** 20,
  minutes: 10,
  leastSeconds: 2,
  formats: 'MP3, M4A, WAV, FLAC, Ogg or Opus',
});

/** Refuses a file by its size, before any of it is read or sent. */
export function checkFileSize(bytes) {
  if (bytes === 0) throw new Refusal('not_audio', 'This file is empty.');
  if (bytes > MUSIC_FILE.bytes) {
    const reason = `This file is ${Math.ceil(bytes / 2 ** 20)} MB, over the limit of ${MEGABYTES} MB.`;
    throw new Refusal('too_large', reason, { status: 413 });
  }
}
