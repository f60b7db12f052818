import { buy, dividend, sell } from '#core/ledger/testing/entries.js';
import { daysAgo } from './app-rig.js';
import * as steps from './steps.js';
import { libraryWith, withConflict } from './stored-library.js';

const { button, chooseOption, heading, holdingRow, shown, tap } = steps;

const LONG_NAME = 'The Featherstonehaugh family trust 2025';
const HOLDINGS = `symbol,quantity,avgCost
AAPL,1234567,100
SHEL.L,20000,30
7203.T,100,2000
^GSPC,,
GONE,1,1`;

const openRow = (page, name) => page.getByRole('button', { name }).click();

async function firstLaunch(page, look) {
  await heading(page, 'Follow what you own').waitFor();
  await look('Onboarding');
  await tap(page, 'Skip');
  await look('Onboarding cohosts');
  await tap(page, 'Make your own cohost');
  await heading(page, 'New cohost').waitFor();
  await look('New cohost');
  await tap(page, 'Back');
  await tap(page, 'Get started');
  await heading(page, 'No portfolios yet').waitFor();
  await look('Portfolios empty');
  await tap(page, 'New portfolio');
  await tap(page, 'Create');
  await look('New portfolio');
  await tap(page, 'Cancel');
}

async function holdings(page, look) {
  await steps.createPortfolio(page, 'Coins');
  await look('Portfolio empty');
  await tap(page, 'Add item');
  await page.getByLabel('Search by name or symbol').fill('s');
  await page.getByTestId('result-SHEL.L').waitFor();
  await look('Add item');
  await page.getByTestId('result-SHEL.L').click();
  await page.getByLabel('Quantity').fill('10');
  await page.getByLabel('Average cost (GBP)').fill('3000');
  await look('Add position');
  await tap(page, 'Yes, use that');
  await tap(page, 'Save');

  await steps.createPortfolio(page, LONG_NAME);
  await steps.pickCsv(page, HOLDINGS);
  await button(page, 'Import 4 items').waitFor();
  await look('Import');
  await tap(page, 'Import 4 items');
  await heading(page, 'Speak my gains?').waitFor();
  await look('Speak my gains');
  await page.getByRole('radio', { name: 'As amounts' }).click();
  await page.getByRole('slider').waitFor();
  await tap(page, 'Gains and allocation');
  await look('Portfolio');
  await chooseOption(page, 'Cost method');
  await look('Cost method');
  await tap(page, 'Close');
  await chooseOption(page, 'Delete');
  await look('Delete portfolio');
  await tap(page, 'Cancel');

  await holdingRow(page, 'AAPL').click();
  await shown(page, '52-week range').waitFor();
  await look('Holding');
  await tap(page, 'Edit position');
  await look('Edit position');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
}

async function sharing(page, look) {
  await steps.openPortfolio(page, LONG_NAME);
  await tap(page, 'Share');
  const code = await page.getByTestId('share-code').innerText();
  await look('Share');
  await tap(page, 'Close');
  await steps.goToPortfolios(page);
  await look('Portfolios');
  await tap(page, 'Enter a share code');
  await page.getByLabel('Share code or link').fill(code);
  await tap(page, 'Open');
  await button(page, 'Save as my portfolio').waitFor();
  await look('Shared portfolio');
}

async function settings(page, look) {
  await steps.goToSettings(page);
  await look('Settings');
  for (const name of ['Cohosts', 'Theme music']) {
    await openRow(page, new RegExp(`^${name}`));
    await heading(page, name).waitFor();
    await look(name);
    await tap(page, 'Back');
  }
  await openRow(page, 'Display currency');
  await look('Display currency');
  await tap(page, 'Close');
  await page.getByRole('switch', { name: /^Sync/ }).click();
  await openRow(page, 'Link another device');
  await page.getByTestId('sync-code').waitFor();
  await look('Link another device');

  await steps.goToPortfolios(page);
  await page.context().setOffline(true);
  await tap(page, 'Reorder portfolios');
  await look('Reorder offline');
}

/** Walks a fresh install through every screen that needs no sound, and awaits `look(name)` on each. */
export async function tourScreens(page, look) {
  for (const part of [firstLaunch, holdings, sharing, settings]) await part(page, look);
}

/** A portfolio with each thing that the listener must answer or put right. */
export const libraryWithQuestions = () =>
  withConflict(
    libraryWith({
      Mine: [
        { symbol: 'MSFT', quantity: 10, avgCost: 300 },
        { symbol: 'SHEL.L', quoteCurrency: null, quantity: 10, avgCost: 3000 },
        { type: 'crypto', symbol: 'BTCUSDT', entries: [sell(daysAgo(9), '1', '50000')] },
        {
          symbol: 'AAPL',
          entries: [
            ...[300, 250, 200, 150].map((days) =>
              buy(daysAgo(days), '12345.678', '95.1234', '4.95'),
            ),
            dividend(daysAgo(140), '1234.56'),
            sell(daysAgo(90), '20000', '111'),
          ],
        },
      ],
    }),
  );

/** The same walk through that portfolio's questions, charts and entries. */
export async function tourLedger(page, look) {
  await page.getByRole('slider').waitFor();
  await look('Portfolio questions');
  await tap(page, 'Choose one');
  await look('Conflict');
  await tap(page, 'Close');
  await holdingRow(page, 'AAPL').click();
  await page.getByRole('switch').click();
  await page.getByRole('slider').press('ArrowLeft');
  await look('Chart compared');
  await button(page, 'Skip').scrollIntoViewIfNeeded();
  await look('Dividend');
  await openRow(page, 'All 6 entries');
  await look('Entries');
  await steps.entryRows(page).first().click();
  await look('Edit entry');
}
