import { errorCodes } from 'fastify';
import { Refusal } from '#core/refusal.js';

const PART_BYTES = 2 ** 20;

/** A body parser that gives a list of buffers. Joining 50 MB at once would hold up other requests. */
export async function readInParts({ headers, routeOptions: { bodyLimit } }, payload) {
  function check(bytes) {
    if (bytes > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  }
  check(Number(headers['content-length']));
  const [parts, chunks] = [[], []];
  let size = 0;
  try {
    // The connection must outlast a refusal, to carry it.
    for await (const chunk of payload.iterator({ destroyOnReturn: false })) {
      check((size += chunk.length));
      chunks.push(chunk);
      if (size >= (parts.length + 1) * PART_BYTES) parts.push(Buffer.concat(chunks.splice(0)));
    }
  } catch (error) {
    throw error.statusCode ? error : new Refusal('bad_request', 'The upload was cut short.');
  }
  return [...parts, Buffer.concat(chunks)];
}
