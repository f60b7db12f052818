import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SAMPLE_RATE } from '../server/audio/format.js';
import { hum, openTestServer } from '../server/testing/briefings.js';
import { decode, statusWhen } from './testing/briefings.js';
import { followAsPlayer, PLAYER_RULES } from './testing/native-player.js';
import { scratchFolder } from './testing/server.js';

/** One voice process, which takes `delayMs(nth, speechMs)` over a line. */
function slowVoices(delayMs) {
  const serially = pLimit(1);
  let nth = 0;
  function speak({ spoken }) {
    const samples = hum(spoken.length * 1500);
    return serially(() => sleep(delayMs(nth++, (1000 * samples.length) / SAMPLE_RATE), samples));
  }
  return { processes: 1, pids: () => [0], speak };
}

const SERVERS = {
  'voices slower than real time': (nth, speechMs) =>
    [1, 2, 3].includes(nth) ? speechMs + 2000 : 0,
  'a wait of nine seconds behind other listeners': (nth) => (nth === 3 ? 9000 : 100),
};

function decodeBytes(name, bytes) {
  const file = join(scratchFolder(), name);
  writeFileSync(file, bytes);
  return decode(file);
}

describe('AVPlayer’s and ExoPlayer’s rules hold', { concurrency: true }, () => {
  for (const [name, delayMs] of Object.entries(SERVERS)) {
    test(`with ${name}, and the stream is the MP3`, async (t) => {
      const { app, start } = await openTestServer(t, { voices: slowVoices(delayMs) });
      const url = await app.listen({ host: '127.0.0.1', port: 0 });
      const id = await start({ music: {} });
      const { streamUrl } = await statusWhen(url, id, (status) => status.streamUrl);
      const [pieces] = await Promise.all(
        Object.values(PLAYER_RULES).map((rules) => followAsPlayer(url + streamUrl, rules)),
      );
      assert.ok(
        pieces.filter(({ seconds }) => seconds < 0.2).length >= 3,
        'the voices never lagged',
      );

      const { audioUrl } = await statusWhen(url, id);
      const file = decodeBytes('whole.mp3', (await app.inject(audioUrl)).rawPayload);
      const streamed = decodeBytes('stream.ts', Buffer.concat(pieces.map(({ bytes }) => bytes)));
      assert.equal(streamed.length, file.length);
      assert.ok(streamed.every((sample, i) => sample === file[i]));
    });
  }
});
