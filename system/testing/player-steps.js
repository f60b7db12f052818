import { watchAudio } from './listening.js';
import { addItem, createPortfolio, goToSettings, tap } from './steps.js';

export const APPLE = { type: 'stock', symbol: 'AAPL' };
export const BITCOIN = { type: 'crypto', symbol: 'BTCUSDT' };

async function chooseShortBriefings(page) {
  await goToSettings(page);
  await page.getByRole('radio', { name: /^Short/ }).click();
}

/** Gives an onboarded device short briefings and `{name: items}`. Ends on the last portfolio. */
export async function setUpListener(page, portfolios) {
  await watchAudio(page);
  await chooseShortBriefings(page);
  for (const [name, items] of Object.entries(portfolios)) {
    await createPortfolio(page, name);
    for (const item of items) await addItem(page, item);
  }
}

/** From the player. */
export async function chooseSpeed(page, speed) {
  await page.getByRole('button', { name: /^Speed, / }).click();
  await page.getByRole('radio', { name: `${speed}×`, exact: true }).click();
  await tap(page, 'Done');
}
