import assert from 'node:assert/strict';
import { auditScreen } from './audit.js';
import { goToPortfolios, goToSettings, tap } from './steps.js';

export const POSITIONS = [
  { symbol: 'AAPL', displayName: 'Apple', quantity: '731', avgCost: '97.13' },
  { symbol: 'MSFT', displayName: 'Microsoft', quantity: '617', avgCost: '389.21' },
];

export const audit = async (page, name) => assert.deepEqual(await auditScreen(page, name), []);

export async function showSyncCode(page) {
  await goToSettings(page);
  await tap(page, 'Link another device');
  return page.getByTestId('sync-code').innerText();
}

/** In the dialog that "Enter code" opens. */
export async function enterSyncCode(page, code) {
  await page.getByLabel('Sync code', { exact: true }).fill(code);
  await tap(page, 'Link');
}

/** From a portfolio's screen. It leaves the dialog open. */
export async function share(page) {
  await tap(page, 'Share');
  const code = await page.getByTestId('share-code').innerText();
  return { code, link: await page.getByTestId('share-link').innerText() };
}

export async function enterShareCode(page, code) {
  await goToPortfolios(page);
  await tap(page, 'Enter a share code');
  await page.getByLabel('Share code or link').fill(code);
  await tap(page, 'Open');
}
