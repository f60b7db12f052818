import assert from 'node:assert/strict';
import test from 'node:test';
import { buy, sell } from '#core/ledger/testing/entries.js';
import {
  daysAgo,
  expectTexts,
  instrument,
  records,
  restartAfterSaving,
  setUpApp,
  writtenDate,
} from './testing/app-rig.js';
import * as steps from './testing/steps.js';
import { libraryWith, withConflict } from './testing/stored-library.js';

const { entryRows, figure, fillInEntry, holdingRow, shown, tap } = steps;
const feed = records();
feed.instruments.push(
  instrument('stock', 'ACME', 'Acme', 'USD', 60, 59, { splits: [[daysAgo(30), 10, 1]] }),
);
const app = setUpApp({ feed });
const APPLE = { symbol: 'AAPL', quantity: 10, avgCost: 100 };

async function openApple(t, position) {
  const page = await app.openWith(t, [{ symbol: 'AAPL', ...position }]);
  await holdingRow(page, 'AAPL').click();
  return page;
}

test('each kind of entry shows its result, and the gains add up', async (t) => {
  const page = await openApple(t, APPLE);
  const dialog = page.getByRole('dialog');
  await fillInEntry(page, 'Add a purchase', { 'Quantity bought': '30', 'Price paid': '$140' });
  await expectTexts(dialog, '40 at $130.00', '$4,800.00', '−$400.00 (−7.7%)');
  await tap(page, 'Save');

  await fillInEntry(page, 'Record a sale', { 'Quantity sold': '41', Price: '150', Fee: '5' });
  await tap(page, 'Save');
  await expectTexts(dialog, 'That is more than you hold');
  await page.getByLabel('Quantity sold').fill('15');
  await tap(page, 'Save');

  for (const [kind, fields] of [
    ['Record a split', { 'New shares': '2', 'Old shares': '1' }],
    ['Record a dividend', { Amount: '12' }],
    ['Record a fee', { Amount: '2' }],
  ]) {
    await fillInEntry(page, kind, fields);
    await tap(page, 'Save');
  }
  await expectTexts(figure(page, 'Quantity'), /^Quantity50$/);
  await expectTexts(figure(page, 'Average cost'), '$65.00');
  await expectTexts(figure(page, 'Unrealised gain'), '+$2,750.00 (+84.6%)');
  await expectTexts(figure(page, 'Realised gain'), '+$295.00');
  await expectTexts(figure(page, 'Dividends less fees'), '+$10.00');
  await expectTexts(figure(page, 'Overall gain'), '+$3,055.00');

  await tap(page, 'Edit position');
  await tap(page, 'Clear position');
  await figure(page, 'Value').waitFor({ state: 'hidden' });
  await tap(page, 'Undo');
  await expectTexts(figure(page, 'Value'), '$6,000.00');
});

test('an entry can be dated, edited and deleted, and each step undone', async (t) => {
  const page = await openApple(t, APPLE);
  const dialog = page.getByRole('dialog');
  const purchase = entryRows(page).filter({ hasText: 'Purchase' });
  await fillInEntry(page, 'Add a purchase', { Quantity: '4', Price: '90', Date: daysAgo(-5) });
  await expectTexts(dialog, 'is in the future');
  await dialog.getByLabel('Date').fill(daysAgo(40));
  await expectTexts(dialog, '14 at');
  await page.getByRole('switch', { name: 'Already in my balance' }).click();
  await expectTexts(dialog, '10 at $100.00');
  await tap(page, 'Save');
  await expectTexts(purchase, writtenDate(daysAgo(40)), '$360.00');

  await purchase.click();
  await page.getByLabel('Price paid').fill('95');
  await tap(page, 'Save');
  await purchase.press('Enter');
  await tap(page, 'Delete this entry');
  await purchase.waitFor({ state: 'detached' });
  await tap(page, 'Undo');
  await expectTexts(purchase, '$380.00');
  await tap(page, 'Undo');
  await expectTexts(purchase, '$360.00');
});

test('the cost method moves gain between realised and unrealised, and a sold-out gain stays', async (t) => {
  const page = await app.openWith(t, [
    {
      symbol: 'AAPL',
      entries: [buy(daysAgo(9), 10, 80), buy(daysAgo(8), 10, 100), sell(daysAgo(7), 10, 110)],
    },
    { symbol: 'MSFT', entries: [buy(daysAgo(9), 1, 300), sell(daysAgo(7), 1, 350)] },
  ]);
  await expectTexts(holdingRow(page, 'MSFT'), 'Sold out', 'Realised +$50.00');
  await tap(page, 'Gains and allocation');
  await expectTexts(figure(page, 'Realised gain'), '+$250.00');
  await expectTexts(figure(page, 'Overall gain'), '+$550.00');
  await steps.chooseOption(page, 'Cost method');
  await page.getByRole('radio', { name: 'First in, first out' }).click();
  await expectTexts(figure(page, 'Realised gain'), '+$350.00');
  await expectTexts(figure(page, 'Overall gain'), '+$550.00');
});

test('a reported split withholds the figures until it is applied or already counted', async (t) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const routes = { '**/history?*': (route) => held.then(() => route.continue()) };
  const page = await app.openWith(t, [{ symbol: 'ACME', entries: [buy(daysAgo(60), 2, 500)] }], {
    routes,
  });
  const row = holdingRow(page, 'ACME');
  await expectTexts(row, '$60.00');
  assert.doesNotMatch(await page.locator('#root').textContent(), /880/);
  release();
  await expectTexts(row, 'A 10-for-1 split is waiting for your answer');
  await tap(page, 'Apply');
  await expectTexts(row, '$1,200.00', '+$200.00 (+20.0%)');
  await tap(page, 'Undo');
  await tap(page, 'Already counted');
  await expectTexts(row, '−$880.00 (−88.0%)');
});

test('reported dividends are added or skipped in one tap', async (t) => {
  const page = await openApple(t, { entries: [buy(daysAgo(200), 100, 100)] });
  await tap(page, 'Add all 2');
  await expectTexts(figure(page, 'Dividends less fees'), '+$51.00');
  await tap(page, 'Undo');
  await tap(page, 'Skip');
  await shown(page, 'a dividend of $25.00').waitFor();
  await steps.button(page, 'Add').press('Enter');
  await expectTexts(figure(page, 'Dividends less fees'), '+$25.00');
  assert.equal(await shown(page, 'You earned').count(), 0);
});

test('among 3,000 entries an impossible sale is pointed out, and only a few are drawn', async (t) => {
  const purchases = Array.from({ length: 2999 }, (_, n) => buy(daysAgo(300 - n / 10), 1, 100));
  const page = await openApple(t, { entries: [sell(daysAgo(350), 5, 90), ...purchases] });
  await entryRows(page).filter({ hasText: 'More than you held then' }).click();
  await tap(page, 'Delete this entry');
  await expectTexts(figure(page, 'Quantity'), '2,999');
  await steps.button(page, 'All 2999 entries').press('Enter');
  await steps.heading(page, 'AAPL entries').waitFor();
  await entryRows(page).nth(15).waitFor();
  assert.ok((await entryRows(page).count()) < 200);
});

test('two devices’ different quantities are shown, and one is chosen', async (t) => {
  const page = await app.openWith(t, [], { library: withConflict(libraryWith({ Mine: [APPLE] })) });
  await shown(page, 'Two devices changed your AAPL position').waitFor();
  await tap(page, 'Choose one');
  await expectTexts(page.getByRole('radio', { name: 'In use now' }), 'Quantity 12');
  await page.getByRole('radio', { name: 'Quantity 11' }).click();
  await expectTexts(holdingRow(page, 'AAPL'), '$1,320.00');
  assert.equal(await page.getByText('Two devices changed').count(), 0);
});

test('hidden amounts show on no screen and to no screen reader, also after a restart', async (t) => {
  const entries = [buy(daysAgo(200), 737, 101), sell(daysAgo(1), 313, 131, '7.77')];
  const page = await app.openWith(t, [{ symbol: 'AAPL', entries }]);
  const amounts = /\$\d+,\d{3}|\b(737|313|424)\b|\$(101|131)\.00|\$7\.77|\$848|\$191\.62/;
  const everything = async () => {
    const chart = page.getByRole('slider');
    await chart.press('ArrowLeft');
    await expectTexts(page.getByTestId('chart-point').last(), 'Sold');
    return `${await page.locator('#root').innerText()} ${await chart.getAttribute('aria-valuetext')}`;
  };
  assert.match(await everything(), amounts);
  await tap(page, 'Hide amounts');
  await restartAfterSaving(page, '"hideAmounts":true');
  await tap(page, 'Gains and allocation');
  await expectTexts(holdingRow(page, 'AAPL'), '$120.00', '+18.8%');
  assert.doesNotMatch(await everything(), amounts);
  await holdingRow(page, 'AAPL').click();
  await shown(page, 'You earned a dividend').waitFor();
  assert.doesNotMatch(await everything(), amounts);
});
