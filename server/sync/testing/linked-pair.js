import { buildTestApp } from '../../testing/app.js';
import { createDevice, sendTo, START } from './devices.js';

/** Devices A and B, linked through the real routes, that both hold Tech: AAPL and MSFT. */
export async function linkedPair(t, options) {
  const clock = { now: START };
  const app = await buildTestApp({ now: () => clock.now, market: {}, ...options });
  t.after(() => app.close());
  const send = sendTo(app);
  const newDevice = () => createDevice({ send, clock });
  const [a, b] = [newDevice(), newDevice()];
  a.create('Tech', 'AAPL', 'MSFT');
  await a.turnOn();
  await b.link(await a.syncCode());
  clock.now += 60_000;
  const blobs = () => app.db.selectFrom('sync_blobs').selectAll().execute();
  const shares = () => app.db.selectFrom('shares').selectAll().execute();
  const replaceBlob = (columns) => app.db.updateTable('sync_blobs').set(columns).execute();
  return { app, send, clock, a, b, newDevice, blobs, shares, replaceBlob };
}
