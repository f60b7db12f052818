import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * In target durations: how much a growing playlist must hold at first, and how long it may stand
 * still. AVPlayer's are RFC 8216's (6.3.3 and 6.2.1); ExoPlayer's, DefaultHlsPlaylistTracker's.
 */
export const PLAYER_RULES = {
  AVPlayer: { toStart: 3, unchanged: 1.5 },
  ExoPlayer: { toStart: 0, unchanged: 3.5 },
};

const TS_PACKET_BYTES = 188;
/** ExoPlayer recognises MPEG-TS by the sync bytes of this many packets. */
const PACKETS_SNIFFED = 5;

/** Far more often than a player reloads, so that every moment at which one might is covered. */
const RELOAD_MS = 100;

async function load(url) {
  const reply = await fetch(url);
  assert.equal(reply.status, 200, `${url}`);
  return Buffer.from(await reply.arrayBuffer());
}

/** Follows a stream to its end, and throws where the player would fail. Gives its pieces. */
export async function followAsPlayer(url, { toStart, unchanged }) {
  const pieces = [];
  let [known, changedAt] = ['', performance.now()];
  while (!known.includes('#EXT-X-ENDLIST')) {
    const askedAt = performance.now();
    const text = String(await load(url));
    const target = Number(text.match(/#EXT-X-TARGETDURATION:(\d+)\n/)[1]);
    const listed = [...text.matchAll(/#EXTINF:([\d.]+),\n(\S+)/g)];
    assert.ok(text.startsWith(known), 'an EVENT playlist may only be added to');
    if (!known && !text.includes('#EXT-X-ENDLIST')) {
      const seconds = listed.reduce((sum, [, length]) => sum + Number(length), 0);
      assert.ok(seconds >= toStart * target, `offered with only ${seconds} s`);
    }
    if (text !== known) [known, changedAt] = [text, performance.now()];
    const stillMs = Math.round(askedAt - changedAt);
    assert.ok(stillMs <= unchanged * target * 1000, `unchanged for ${stillMs} ms`);

    for (const [, length, name] of listed.slice(pieces.length)) {
      assert.ok(length > 0 && Math.round(length) <= target, `a piece of ${length} s`);
      const bytes = await load(new URL(name, url));
      for (let n = 0; n < PACKETS_SNIFFED; n++) assert.equal(bytes[n * TS_PACKET_BYTES], 0x47);
      pieces.push({ seconds: Number(length), bytes });
    }
    await sleep(RELOAD_MS);
  }
  return pieces;
}
