import { work } from '../work.js';
import { startLifetime } from './lifetime.js';

export async function workerCommand() {
  const lifetime = startLifetime();
  lifetime.closeOnSignal();
  const { id, slots } = await work(lifetime);
  console.log(`Ready to voice ${slots} briefings at once, as worker ${id}.`);
}
