import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const shippedFeed = (name) => join(import.meta.dirname, '../../../feeds', `${name}.json`);

/** In place of an editor, to see every headline that a feed gives. */
export const passThrough = { choose: async (records) => ({ records }) };

/** Writes a feed file that lasts as long as test `t`, and gives its path. */
export function writeFeed(t, content) {
  const folder = mkdtempSync(join(tmpdir(), 'feed-'));
  t.after(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'feed.json'), JSON.stringify(content));
  return join(folder, 'feed.json');
}

/**
 * A feed on loopback. `answer(url, request)` gives `{status, headers, body}`, or a promise that
 * never settles for a feed that hangs. `asked` lists the URLs requested.
 */
export async function startUpstream(t, answer) {
  const asked = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    asked.push(url);
    const { status = 200, headers, body = '' } = await answer(url, request);
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    response.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, asked };
}
