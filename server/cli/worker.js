import { work } from '../work.js';
import { startLifetime } from './lifetime.js';

export async function workerCommand() {
  const lifetime = startLifetime();
  lifetime.closeOnSignal();
  console.log(`Ready to voice ${await work(lifetime)} briefings at once.`);
}
