import { work } from '../work.js';
import { startLifetime } from './lifetime.js';

export async function workerCommand() {
  const lifetime = startLifetime();
  lifetime.closeOnSignal();
  const { id, capacity } = await work(lifetime);
  console.log(`Ready to voice ${capacity()} briefings at once, as worker ${id}.`);
}
