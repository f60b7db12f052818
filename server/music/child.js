import { Refusal } from '#core/refusal.js';
import { answerRequests } from '../models/model-process.js';
import { decodeFile } from './decode.js';
import { limitMemory } from './memory-limit.js';
import { trackOf } from './track.js';

// The decoders print a line for each damaged frame, with which a file could flood the log.
console.error = console.warn = () => {};

const parts = [];

answerRequests(async ({ part, memoryBytes }) => {
  if (part) return { received: parts.push(part) };
  await limitMemory(memoryBytes);
  try {
    // The decoders expect a file to start where its buffer does.
    const bytes = new Uint8Array(Buffer.concat(parts.splice(0)));
    return { track: await trackOf(await decodeFile(bytes)) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.code, error.message] };
    throw error;
  }
});
