// Stands in for a voice process in the pool's tests. A line's words say how it misbehaves.
import { existsSync, writeFileSync } from 'node:fs';
import { answerRequests } from '../../../models/model-process.js';

function isFirstTime(marker) {
  if (existsSync(marker)) return false;
  writeFileSync(marker, '');
  return true;
}

answerRequests(async ({ load, line }) => {
  if (load && existsSync(load.brokenIf)) throw new Error('the model is missing');
  if (load) return {};
  const acts = !line.onlyOnce || isFirstTime(line.onlyOnce);
  if (acts && line.spoken === 'die') process.kill(process.pid, 'SIGKILL');
  if (acts && line.spoken === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (line.spoken === 'refuse') throw new Error('There is no such voice.');
  return { samples: Int16Array.of(line.spoken.length) };
});
