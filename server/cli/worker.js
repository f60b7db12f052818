import { work } from '../work.js';
import { startService } from './lifetime.js';

export async function workerCommand() {
  const lifetime = startService();
  const { id, capacity } = await work(lifetime);
  console.log(`Ready to voice ${capacity()} briefings at once, as worker ${id}.`);
}
