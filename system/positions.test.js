import assert from 'node:assert/strict';
import test from 'node:test';
import { daysAgo, expectTexts, setUpApp, writtenDate } from './testing/app-rig.js';
import * as steps from './testing/steps.js';
import { libraryWith } from './testing/stored-library.js';

const { addItem, createPortfolio, figure, heading, holdingRow, shown, tap } = steps;
const app = setUpApp();
const APPLE = { symbol: 'AAPL', quantity: 10, avgCost: 100 };
const MIXED = [
  APPLE,
  { symbol: 'SHEL.L', quoteCurrency: 'GBP', quantity: 20, avgCost: 30 },
  { symbol: '7203.T', quoteCurrency: 'JPY', quantity: 100, avgCost: 2000 },
];

test('a holding shows its range and fundamentals', async (t) => {
  const page = await app.openWith(t, [{ symbol: 'AAPL' }]);
  await holdingRow(page, 'AAPL').click();
  await page.getByRole('img', { name: '52-week range $90.00 to $130.00, now $120.00' }).waitFor();
  await expectTexts(figure(page, 'Market cap'), '$1.8T');
  await expectTexts(figure(page, 'P/E ratio'), '28.4');
});

test('a headline stays text, and opens its web page but no other kind of address', async (t) => {
  const story = { symbol: 'AAPL', source: 'Test Wire', publishedAt: new Date().toISOString() };
  const json = [
    { ...story, headline: 'On the <b>web</b>', url: `${app.server.url}/story` },
    { ...story, headline: 'Not on the web', url: 'javascript:void 0' },
  ];
  const routes = {
    '**/news?*': (route) => route.fulfill({ json }),
    '**/story': (route) => route.fulfill({ body: 'The story' }),
  };
  const page = await app.openWith(t, [{ symbol: 'AAPL' }], { routes });
  await holdingRow(page, 'AAPL').click();
  await shown(page, 'Not on the web').waitFor();
  assert.equal(await page.getByRole('link').count(), 1);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'On the <b>web</b>' }).click();
  await (await opened).waitForURL(json[0].url);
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
  await steps.fillInEntry(page, 'Add a purchase', {
    'Quantity bought': '10',
    'Price paid': '3200',
  });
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
  const page = await app.openWith(t, MIXED);
  const summary = page.getByTestId('summary');
  await tap(page, 'Gains and allocation');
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
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const routes = { '**/rates?*': (route) => held.then(() => route.continue()) };
  const page = await app.openWith(t, MIXED, { routes });
  await expectTexts(holdingRow(page, 'SHEL.L'), '£33.00');
  assert.equal(await page.getByTestId('summary').innerText(), 'Loading prices…');
  release();
  await expectTexts(page.getByTestId('summary'), '$2,025.00');
});

test('a total at an old rate gives that rate’s date', async (t) => {
  const json = [{ from: 'GBP', to: 'USD', rate: 1.25, asOf: `${daysAgo(10)}T12:00:00Z` }];
  const routes = { '**/rates?*': (route) => route.fulfill({ json }) };
  const page = await app.openWith(t, MIXED, { routes });
  const warning = `GBP is converted at an old rate, from ${writtenDate(daysAgo(10))}`;
  await expectTexts(page.getByTestId('summary'), '$2,025.00', warning);
  await expectTexts(holdingRow(page, 'SHEL.L'), warning);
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

test('"Speak my gains" is asked with the first position, once', async (t) => {
  const library = libraryWith({ Mine: [{ symbol: 'MSFT' }] }, { preferences: {} });
  const page = await app.openWith(t, [], { library });
  const question = heading(page, 'Speak my gains?');
  assert.equal(await question.count(), 0);
  await addItem(page, APPLE);
  await question.waitFor();
  await expectTexts(page.getByRole('radio', { name: 'As percentages' }), 'roughly what you paid');
  await page.getByRole('radio', { name: 'As percentages' }).click();
  await addItem(page, { symbol: 'SHEL.L', quantity: 1, avgCost: 30 });
  assert.equal(await question.count(), 0);
  await steps.goToSettings(page);
  await page.getByRole('radio', { name: 'As percentages', checked: true }).waitFor();
});
