import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import test from 'node:test';
import { expectTexts, setUpApp } from './testing/app-rig.js';
import * as steps from './testing/steps.js';

const { createPortfolio, heading, holdingRow, pickCsv, shown, tap } = steps;
const app = setUpApp();

const previewed = (page, symbol) => page.getByTestId(`import-${symbol}`);

async function answer(page, question, choice) {
  await heading(page, question).waitFor();
  await page.getByTestId('import-choices').getByText(choice, { exact: true }).click();
}

const SPREADSHEET = [
  '\uFEFFMy holdings;;',
  '',
  'Symbol;Quantity;Average cost',
  'AAPL;10;100,50',
  'BTCUSDT;0,5;40.000,00',
  'MSFT;lots;300',
  'GONE;1;2',
].join('\r\n');

const TRADES = `Date,Type,Symbol,Shares,Price
01/02/2025,Buy,AAPL,10,100
03/02/2025,Sell,AAPL,4,150
04/02/2025,Journal,AAPL,6,
05/02/2025,Buy,SHEL.L,10,2500`;

test('the preview names each unusable row, and an export imports to the same figures', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'First/2025');
  await pickCsv(page, SPREADSHEET);
  await expectTexts(previewed(page, 'AAPL'), '10 at $100.50');
  await shown(page, '"lots" is not a number (line 6)').waitFor();
  await shown(page, 'No price was found for GONE (line 7)').waitFor();
  await page.getByRole('switch', { name: 'Add items that have no price' }).click();
  await tap(page, 'Import 3 items');
  await page.getByRole('radio', { name: 'As amounts' }).click();

  const downloaded = page.waitForEvent('download');
  await steps.chooseOption(page, 'Export as CSV');
  const download = await downloaded;
  assert.equal(download.suggestedFilename(), 'First 2025.csv');

  await createPortfolio(page, 'Second');
  await steps.importCsv(page, await readFile(await download.path(), 'utf8'));
  await expectTexts(holdingRow(page, 'AAPL'), '+$195.00');
  await expectTexts(holdingRow(page, 'BTCUSDT'), '+50.0%');
  await holdingRow(page, 'GONE').waitFor();
});

test('a history is asked about, counts once, and is undone in one tap', async (t) => {
  const page = await app.openWith(t, [
    { type: 'stock', symbol: 'MSFT', quantity: '1', avgCost: '300' },
  ]);
  async function goThroughQuestions() {
    await pickCsv(page, TRADES);
    await answer(page, 'What date is "01/02/2025"?', '1 February 2025');
    await answer(page, 'What happened in rows with "Journal"?', 'Shares came in');
    await heading(page, 'Did you mean £25.00?').waitFor();
    await tap(page, 'Back');
    await answer(page, 'What happened in rows with "Journal"?', 'Nothing changed');
    await answer(page, 'Did you mean £25.00?', 'Yes, £25.00');
  }
  await goThroughQuestions();
  await expectTexts(previewed(page, 'AAPL'), '6 at $100.00', '1 purchase, 1 sale');
  await expectTexts(previewed(page, 'SHEL.L'), '10 at £25.00');
  await tap(page, 'Import 2 items');
  await expectTexts(holdingRow(page, 'AAPL'), '$720.00');
  await tap(page, 'Undo');
  await holdingRow(page, 'AAPL').waitFor({ state: 'detached' });
  await holdingRow(page, 'MSFT').waitFor();

  await goThroughQuestions();
  await tap(page, 'Import 2 items');
  await goThroughQuestions();
  await heading(page, '2 items already up to date').waitFor();
  assert.ok(await steps.button(page, 'Nothing to import').isDisabled());
});

test('an unknown symbol can be pointed at an instrument, and a missing cost stays', async (t) => {
  const page = await app.openWith(t, [
    { type: 'stock', symbol: 'MSFT', quantity: '1', avgCost: '300' },
  ]);
  await pickCsv(page, 'symbol,quantity\nZZ9,2');
  await page.getByRole('button', { name: /No price was found for ZZ9/ }).click();
  await page.getByLabel('Search by name or symbol').fill('Micro');
  await page.getByTestId('result-MSFT').click();
  await expectTexts(previewed(page, 'MSFT'), '2 at $300.00', 'Before: 1 at $300.00');
  await tap(page, 'Import 1 item');
  await expectTexts(holdingRow(page, 'MSFT'), '+$200.00');
});

test('a file that cannot be read is refused with the cause', async (t) => {
  const page = await app.openWith(t, []);
  const causes = [
    ['', 'empty'],
    ['PK\0\0', 'not plain text'],
    ['x'.repeat(1_100_000), 'limit of 1 MB'],
  ];
  for (const [text, cause] of causes) {
    await pickCsv(page, text);
    await expectTexts(page.getByRole('alert'), cause);
    await tap(page, 'Back');
  }
  await heading(page, 'Nothing here yet').waitFor();
});
