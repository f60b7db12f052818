// Slips of the finger, wrong guesses and bad connections, none of which may cost anything.
import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, setUpApp } from './testing/app-rig.js';
import * as steps from './testing/steps.js';

const { button, heading, holdingRow, shown, tap } = steps;
const app = setUpApp();
const TWO = [{ symbol: 'AAPL', quantity: 10, avgCost: 100 }, { symbol: 'MSFT' }];

async function search(page, text) {
  await tap(page, 'Add item');
  await page.getByLabel('Search by name or symbol').fill(text);
}

async function addAsTyped(page, symbol, fields = {}) {
  await search(page, symbol);
  await tap(page, `Add the symbol ${symbol} anyway`);
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await tap(page, 'Save');
}

async function remove(page, symbol) {
  await holdingRow(page, symbol).press('Enter');
  await tap(page, `Remove ${symbol}`);
  await holdingRow(page, symbol).waitFor({ state: 'detached' });
}

test('the second half of a double tap presses nothing that the first uncovered', async (t) => {
  const page = await app.openWith(t, TWO);
  await steps.pickItem(page, { type: 'crypto', symbol: 'BTCUSDT' });
  // "Generate briefing" comes to lie where Save was.
  await button(page, 'Save').dblclick({ delay: 50 });
  await holdingRow(page, 'BTCUSDT').click();
  // The portfolio's options come to lie where the bin was.
  await button(page, 'Remove BTCUSDT').dblclick({ delay: 50 });
  await heading(page, 'Holdings').waitFor();
  assert.equal(await page.getByRole('dialog').count(), 0);
  await button(page, 'Options for Mine').dblclick({ delay: 50 });
  await button(page, 'Rename').waitFor();
});

test('two removals in a row can both be undone', async (t) => {
  const page = await app.openWith(t, TWO);
  await remove(page, 'AAPL');
  await remove(page, 'MSFT');
  await tap(page, 'Undo');
  await tap(page, 'Undo');
  await expectTexts(holdingRow(page, 'AAPL'), '$1,200.00');
  await holdingRow(page, 'MSFT').waitFor();
});

test('Undo after a removal and then deleting the portfolio brings back all of it', async (t) => {
  const page = await app.openWith(t, TWO);
  await remove(page, 'MSFT');
  await steps.chooseOption(page, 'Delete');
  await tap(page, 'Delete portfolio');
  await tap(page, 'Undo');
  await shown(page, '$1,200.00').waitFor();
  await tap(page, 'Undo');
  await shown(page, '2 items').waitFor();
});

test('a symbol that is held under another type cannot be added anyway', async (t) => {
  const page = await app.openWith(t, [{ type: 'crypto', symbol: 'BTCUSDT' }]);
  await search(page, 'btcusdt');
  await tap(page, 'Add the symbol BTCUSDT anyway');
  await expectTexts(page.getByRole('alert'), 'Already in this portfolio');
});

test('a short symbol can be added when search lists only longer ones', async (t) => {
  const json = [{ type: 'stock', symbol: 'FAST', displayName: 'Fastenal' }];
  const page = await app.openWith(t, [], {
    routes: { '**/search?*': (route) => route.fulfill({ json }) },
  });
  await addAsTyped(page, 'F');
  await holdingRow(page, 'F').waitFor();
});

test('after adding offline, a wrong type is put right and a cost in pence is questioned', async (t) => {
  const page = await app.openWith(t, []);
  await page.context().setOffline(true);
  await addAsTyped(page, 'BTCUSDT');
  await addAsTyped(page, 'SHEL.L', { Quantity: '10', 'Average cost': '3000' });
  await page.context().setOffline(false);

  await expectTexts(holdingRow(page, 'BTCUSDT'), 'Bitcoin', '60,000.00 USDT');
  await shown(page, 'Did you mean £30.00?').waitFor();
  assert.doesNotMatch(await page.locator('#root').textContent(), /−98\.9%/);
  await tap(page, 'Use £30.00');
  await expectTexts(holdingRow(page, 'SHEL.L'), '(+10.0%)');
  await tap(page, 'Undo');
  await tap(page, 'Keep £3,000.00');
  await expectTexts(holdingRow(page, 'SHEL.L'), '(−98.9%)');
});

test('a Wi-Fi sign-in page reads as no connection', async (t) => {
  const signIn = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' });
  const routes = { '**/{quotes,search,history,news,fundamentals}?*': signIn };
  const page = await app.openWith(t, TWO, { routes });
  await shown(page, /Prices could not be refreshed.*connection/).waitFor();
  await search(page, 'shel');
  await button(page, 'Add the symbol SHEL anyway').waitFor();
  await shown(page, 'Check your connection').waitFor();
});
