import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, restartAfterSaving, setUpApp } from './testing/app-rig.js';
import * as steps from './testing/steps.js';

const { addItem, button, createPortfolio, heading, holdingRow, shown, tap } = steps;
const app = setUpApp();
const APPLE = { type: 'stock', symbol: 'AAPL', quantity: 10, avgCost: 100 };
const BITCOIN = { type: 'crypto', symbol: 'BTCUSDT' };

const listedNames = (page) =>
  page
    .getByRole('button', { name: /^Options for / })
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.replace('Options for ', '')));
const tile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} \\d+ item`) });
const rowCount = (page) => page.getByTestId(/^holding-/).count();

test('check 1: a fresh install starts empty, with a create button', async (t) => {
  const page = await app.newDevice(t, { onboard: false });
  await heading(page, 'Follow what you own').waitFor();
  await tap(page, 'Next');
  await heading(page, 'Hear it as a podcast').waitFor();
  await tap(page, 'Next');
  await heading(page, 'Listen on the go').waitFor();
  await tap(page, 'Choose cohosts');
  await tap(page, 'Get started');

  await button(page, 'Create your first portfolio').waitFor();
  assert.deepEqual(await listedNames(page), []);
});

test('check 2: an empty name is refused with the length, and "Tech" is listed', async (t) => {
  const page = await app.newDevice(t);
  await tap(page, 'Create your first portfolio');
  for (const name of ['', '   ', '\u200b', 'x'.repeat(41)]) {
    await page.getByLabel('Portfolio name').fill(name);
    await tap(page, 'Create');
    await expectTexts(page.getByRole('alert'), '1 to 40 characters');
  }
  await page.getByLabel('Portfolio name').fill('Tech');
  await tap(page, 'Create');
  await expectTexts(tile(page, 'Tech'), '0 items', 'No briefing yet');
  assert.deepEqual(await listedNames(page), ['Tech']);
});

test('check 3: 10 at 100, priced 120, is worth 1,200 and gains +200 (+20.0%)', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Tech');
  await addItem(page, APPLE);
  await expectTexts(
    holdingRow(page, 'AAPL'),
    '$120.00',
    '+1.69%',
    '$1,200.00',
    '+$200.00 (+20.0%)',
  );
  await expectTexts(
    page.getByTestId('summary'),
    '$1,200.00',
    'Cost $1,000.00',
    '+$200.00 (+20.0%)',
  );
  await steps.goToPortfolios(page);
  await expectTexts(tile(page, 'Tech'), '1 item', '+$20.00 (+1.69%)');
});

test('check 4: a second BTCUSDT is refused, and nothing is added', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Coins');
  await addItem(page, BITCOIN);
  await steps.pickItem(page, BITCOIN);
  await expectTexts(page.getByRole('alert'), 'Already in this portfolio');
  await tap(page, 'Back');
  await expectTexts(page.getByTestId('summary'), '1 rose · 0 fell');
  assert.equal(await rowCount(page), 1);
});

test('renaming, reordering and a confirmed delete survive a restart', async (t) => {
  const page = await app.newDevice(t);
  for (const name of ['One', 'Two', 'Three']) await createPortfolio(page, name);
  await steps.chooseOption(page, 'Delete');
  await tap(page, 'Cancel');
  await steps.chooseOption(page, 'Rename');
  await page.getByLabel('Portfolio name').fill('Third');
  await tap(page, 'Save');

  await steps.goToPortfolios(page);
  await tap(page, 'Reorder portfolios');
  await tap(page, 'Move Third up');
  await tap(page, 'Move Third up');
  await tap(page, 'Done');
  assert.deepEqual(await listedNames(page), ['Third', 'One', 'Two']);

  await steps.openPortfolio(page, 'One');
  await steps.chooseOption(page, 'Delete');
  await tap(page, 'Delete portfolio');
  await restartAfterSaving(page, '"deleted":true');
  await tile(page, 'Two').waitFor();
  assert.deepEqual(await listedNames(page), ['Third', 'Two']);
});

test('a swipe or the Remove button deletes a holding, and Undo brings it back whole', async (t) => {
  const page = await app.openWith(t, [APPLE, { symbol: 'MSFT' }]);
  const row = holdingRow(page, 'AAPL');
  await expectTexts(row, '$1,200.00');
  const swipe = async (distance) => {
    const { x, y, width } = await row.boundingBox();
    await page.mouse.move(x + width - 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 20 - distance, y + 20, { steps: 12 });
    await page.mouse.up();
  };

  await swipe(50);
  await row.hover();
  assert.equal(await rowCount(page), 2);
  await swipe(200);
  await row.waitFor({ state: 'detached' });
  await tap(page, 'Undo');
  await expectTexts(page.getByTestId(/^holding-/).first(), 'AAPL', '+$200.00 (+20.0%)');

  await row.press('Enter');
  await button(page, 'Remove AAPL').press('Enter');
  await heading(page, 'Holdings').waitFor();
  assert.equal(await rowCount(page), 1);
  await tap(page, 'Undo');
  await expectTexts(row, '$1,200.00');
});

test('a link opens its portfolio above the list, or says that it has gone', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Tech');
  await page.waitForURL('**/portfolio/*');
  await restartAfterSaving(page, '"name":"Tech"');
  await heading(page, 'Tech').waitFor();
  await tap(page, 'Back');
  await tile(page, 'Tech').waitFor();

  await page.goto(`${app.server.url}/portfolio/unknown`);
  await tap(page, 'Go to your portfolios');
  await tile(page, 'Tech').waitFor();
});

test('offline, prices are marked stale and a portfolio is still editable', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Tech');
  await addItem(page, APPLE);
  const clock = holdingRow(page, 'AAPL').getByRole('img', { name: 'Stale price' });
  assert.equal(await clock.count(), 0);

  await page.context().setOffline(true);
  await shown(page, 'Offline. New briefings need a connection.').waitFor();
  await clock.waitFor();
  await tap(page, 'Add item');
  await page.getByLabel('Search by name or symbol').fill('msft');
  await tap(page, 'Add the symbol MSFT anyway');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Average cost').fill('300');
  await tap(page, 'Save');
  await expectTexts(page.getByTestId('summary'), '$1,200.00', 'MSFT: No price available');

  await page.context().setOffline(false);
  await shown(page, 'Back online').waitFor();
  await expectTexts(holdingRow(page, 'MSFT'), 'Microsoft', '$800.00');
  await clock.waitFor({ state: 'detached' });
});

test('after a restart with the feed down, the last prices show as stale until a refresh', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Tech');
  await addItem(page, APPLE);
  await page.route('**/quotes?*', (route) => route.fulfill({ status: 502 }));
  await restartAfterSaving(page, '"prevClose":118', '"avgCost":"100"');
  await steps.chooseOption(page, 'Refresh prices');

  const clock = holdingRow(page, 'AAPL').getByRole('img', { name: 'Stale price' });
  await shown(page, 'Prices could not be refreshed').waitFor();
  await clock.waitFor();
  await expectTexts(holdingRow(page, 'AAPL'), '$120.00', '$1,200.00');

  await page.unroute('**/quotes?*');
  await tap(page, 'Try again');
  await clock.waitFor({ state: 'detached' });
  await shown(page, 'Prices could not be refreshed').waitFor({ state: 'hidden' });
});
