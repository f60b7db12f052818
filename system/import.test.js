import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import test from 'node:test';
import { expectTexts, setUpApp } from './testing/app-rig.js';
import * as steps from './testing/steps.js';

const { createPortfolio, heading, holdingRow, pickCsv, shown, tap } = steps;
const app = setUpApp();

const SPREADSHEET = [
  '\uFEFFMy holdings;;',
  '',
  'Symbol;Quantity;Average cost',
  'AAPL;10;100,50',
  'BTCUSDT;0,5;40.000,00',
  'MSFT;lots;300',
  'GONE;1;2',
].join('\r\n');

test('the preview names each unusable row, and an export imports to the same figures', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'First/2025');
  await pickCsv(page, SPREADSHEET);
  await shown(page, '10 at $100.50').waitFor();
  await shown(page, /Line 6: .*"lots"/).waitFor();
  await shown(page, 'Line 7: No price was found for GONE').waitFor();
  await tap(page, 'Import 2 items');

  const downloaded = page.waitForEvent('download');
  await steps.chooseOption(page, 'Export as CSV');
  const download = await downloaded;
  assert.equal(download.suggestedFilename(), 'First 2025.csv');

  await createPortfolio(page, 'Second');
  await steps.importCsv(page, await readFile(await download.path(), 'utf8'));
  await expectTexts(holdingRow(page, 'AAPL'), '+$195.00 (+19.4%)');
  await expectTexts(holdingRow(page, 'BTCUSDT'), '+50.0%');
});

test('a position that is already held changes only when the listener says so', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Mine');
  await steps.importCsv(page, 'symbol,quantity,avgCost\nAAPL,10,100\nMSFT,1,300');
  await pickCsv(page, 'symbol,quantity,avgCost\nAAPL,20,90\nMSFT,,');
  await shown(page, 'Now 10 at $100.00').waitFor();
  assert.ok(await steps.button(page, 'Nothing to import').isDisabled());
  await page.getByRole('switch', { name: 'Use the file’s positions' }).click();
  await tap(page, 'Import 1 item');
  await expectTexts(holdingRow(page, 'AAPL'), '$2,400.00');
  await expectTexts(holdingRow(page, 'MSFT'), '+$100.00');
});

test('a file that cannot be read is refused with the cause', async (t) => {
  const page = await app.newDevice(t);
  await createPortfolio(page, 'Mine');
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
