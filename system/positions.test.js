import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, restartAfterSaving, setUpApp } from './testing/app-rig.js';
import * as steps from './testing/steps.js';

const { addItem, createPortfolio, heading, holdingRow, shown, tap } = steps;
const app = setUpApp();
const APPLE = { symbol: 'AAPL', quantity: 10, avgCost: 100 };
const MIXED = 'symbol,quantity,avgCost\nAAPL,10,100\nSHEL.L,20,30\n7203.T,100,2000';

async function openWith(t, csv, options) {
  const page = await app.newDevice(t, options);
  await createPortfolio(page, 'Mine');
  await steps.importCsv(page, csv);
  return page;
}

async function fillIn(page, title, fields) {
  await tap(page, title);
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
}

const figure = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');

test('a purchase, a sale and a split each show their result, and then save it', async (t) => {
  const page = await openWith(t, 'symbol,quantity,avgCost\nAAPL,10,100');
  const dialog = page.getByRole('dialog');
  await holdingRow(page, 'AAPL').click();

  await fillIn(page, 'Add a purchase', { 'Quantity bought': '30', 'Price paid (USD)': '$140' });
  await expectTexts(dialog, '40 at $130.00', '$4,800.00', '−$400.00 (−7.7%)');
  await tap(page, 'Save');

  await fillIn(page, 'Record a sale', { 'Quantity sold': '41' });
  await tap(page, 'Save');
  await expectTexts(dialog, 'That is more than you hold');
  await page.getByLabel('Quantity sold').fill('15');
  await tap(page, 'Save');

  await fillIn(page, 'Record a split', { 'New shares': '2', 'Old shares': '1' });
  await tap(page, 'Save');
  await expectTexts(figure(page, 'Quantity'), /^Quantity50$/);
  await expectTexts(figure(page, 'Average cost'), '$65.00');
  await expectTexts(figure(page, 'Gain'), '+$2,750.00 (+84.6%)');

  await tap(page, 'Clear position');
  await shown(page, 'You follow the price only').waitFor();
  await tap(page, 'Undo');
  await expectTexts(figure(page, 'Value'), '$6,000.00');
});

test('a holding shows its range, fundamentals and headlines, which stay text', async (t) => {
  const page = await openWith(t, 'symbol\nAAPL');
  await holdingRow(page, 'AAPL').click();
  await page.getByRole('img', { name: '52-week range $90.00 to $130.00, now $120.00' }).waitFor();
  await expectTexts(figure(page, 'Market cap'), '$1.8T');
  await expectTexts(figure(page, 'P/E ratio'), '28.4');
  await shown(page, 'Apple opens a <b>new</b> campus').waitFor();
});

test('the form refuses bad numbers, questions pence, and asks before losing text', async (t) => {
  const page = await app.newDevice(t, { locale: 'en-GB' });
  await createPortfolio(page, 'ISA');
  await steps.pickItem(page, { symbol: 'SHEL.L' });
  const cost = page.getByLabel('Average cost (GBP)');
  await page.getByLabel('Quantity').fill('0');
  await cost.fill('ten');
  await tap(page, 'Save');
  await shown(page, 'Enter a number greater than 0').waitFor();
  await shown(page, 'Enter a number, such as 12.5').waitFor();

  await page.getByLabel('Quantity').fill('10');
  await cost.fill('3000');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await shown(page, 'Did you mean £30.00?').waitFor();
  await tap(page, 'Save');
  await tap(page, 'Use £30.00');
  await expectTexts(figure(page, 'Value in GBP'), '£330.00');
  await tap(page, 'Save');
  await expectTexts(holdingRow(page, 'SHEL.L'), '£33.00', '+£30.00 (+10.0%)');

  await holdingRow(page, 'SHEL.L').click();
  await fillIn(page, 'Add a purchase', { 'Quantity bought': '10', 'Price paid': '3200' });
  await tap(page, 'Yes, use that');
  await tap(page, 'Save');
  await expectTexts(figure(page, 'Average cost'), '£31.00');
});

test('a German phone reads a decimal comma and starts in euros', async (t) => {
  const page = await app.newDevice(t, { locale: 'de-DE' });
  await createPortfolio(page, 'Depot');
  await addItem(page, { symbol: 'AAPL', quantity: '0,5', avgCost: '1.200' });
  await expectTexts(page.getByTestId('summary'), /50,00\s€/, /Cost 500,00\s€/);
});

test('totals convert by direct, inverse and cross rates, and name what has none', async (t) => {
  const page = await openWith(t, MIXED);
  const summary = page.getByTestId('summary');
  await expectTexts(
    summary,
    '$2,025.00',
    '7203.T: No JPY to USD exchange rate',
    'leave currency moves out',
  );
  await expectTexts(
    summary,
    /AAPL\s*59\.3%/,
    /Best overall\s*AAPL \+20\.0%/,
    /Worst overall\s*7203\.T −25\.0%/,
  );
  await expectTexts(holdingRow(page, '7203.T'), '¥150,000', 'Not in the total');

  await steps.goToSettings(page);
  await page.getByRole('button', { name: 'Display currency' }).click();
  await page.getByRole('radio', { name: 'Euro' }).click();
  await steps.openPortfolio(page, 'Mine');
  await expectTexts(summary, '€1,687.50');
  await expectTexts(holdingRow(page, 'AAPL'), '$120.00', '€1,000.00');
  await expectTexts(holdingRow(page, 'SHEL.L'), '£33.00', '€687.50');
});

test('no partial total shows while a rate is on its way', async (t) => {
  const page = await app.newDevice(t);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/rates?*', (route) => held.then(() => route.continue()));
  await createPortfolio(page, 'Mine');
  await steps.importCsv(page, MIXED);
  await expectTexts(holdingRow(page, 'SHEL.L'), '£33.00');
  assert.equal(await page.getByTestId('summary').innerText(), 'Loading prices…');
  release();
  await expectTexts(page.getByTestId('summary'), '$2,025.00');
});

test('Friday’s move is not called today’s on Saturday', async (t) => {
  const page = await app.newDevice(t, { timezoneId: 'Europe/London' });
  await page.clock.setFixedTime('2025-02-22T10:00:00Z');
  await page.route('**/quotes?*', async (route) => {
    const [quote] = await (await route.fetch()).json();
    await route.fulfill({ json: [{ ...quote, asOf: '2025-02-21T21:00:00Z', marketOpen: false }] });
  });
  await createPortfolio(page, 'Mine');
  await addItem(page, APPLE);
  await expectTexts(page.getByTestId('summary'), /Friday\s*\+\$20\.00/);
  assert.equal(await page.getByRole('img', { name: 'Stale price' }).count(), 0);
});

test('hidden amounts show on no screen, also after a restart', async (t) => {
  const page = await openWith(t, 'symbol,quantity,avgCost\nAAPL,37,101');
  const amounts = /4,440|3,737|703|\b74\.00|\$101|Quantity\s*37/;
  await expectTexts(page.getByTestId('summary'), amounts);
  await tap(page, 'Hide amounts');
  await restartAfterSaving(page, '"hideAmounts":true');
  await expectTexts(holdingRow(page, 'AAPL'), '$120.00', '+18.8%');
  await holdingRow(page, 'AAPL').click();
  await heading(page, 'Your position').waitFor();
  assert.doesNotMatch(await page.locator('#root').textContent(), amounts);
});

test('"Speak my gains" is asked with the first position, once', async (t) => {
  const page = await openWith(t, 'symbol\nMSFT');
  const question = heading(page, 'Speak my gains?');
  assert.equal(await question.count(), 0);
  await addItem(page, APPLE);
  await question.waitFor();
  await page.getByRole('radio', { name: 'As percentages' }).click();
  await addItem(page, { symbol: 'SHEL.L', quantity: 1, avgCost: 30 });
  assert.equal(await question.count(), 0);
  await steps.goToSettings(page);
  await page.getByRole('radio', { name: 'As percentages', checked: true }).waitFor();
});
