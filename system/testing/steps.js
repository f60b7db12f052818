// What a listener does in the browser build, by the names that a screen reader would use.

const TYPE_NAMES = { stock: 'Stock', crypto: 'Crypto', forex: 'Forex', index: 'Index' };

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Screens lower in the stack stay in the page, so text is looked for among what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function finishOnboarding(page) {
  await tap(page, 'Skip');
  await tap(page, 'Get started');
  await heading(page, 'Portfolios').waitFor();
}

export async function goToPortfolios(page) {
  const tab = page.getByRole('tab', { name: 'Portfolios' });
  const back = page.getByRole('button', { name: 'Back', exact: true });
  for (;;) {
    await tab.or(back).first().waitFor();
    if (await tab.isVisible()) break;
    await back.first().click();
  }
  await tab.click();
}

export async function goToSettings(page) {
  await goToPortfolios(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

export async function openPortfolio(page, name) {
  await goToPortfolios(page);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
  await heading(page, name).waitFor();
}

/** Ends on the new portfolio's own screen. */
export async function createPortfolio(page, name) {
  await goToPortfolios(page);
  await tap(page, 'New portfolio');
  await page.getByLabel('Portfolio name').fill(name);
  await tap(page, 'Create');
  await openPortfolio(page, name);
}

/** From a portfolio's screen, as far as the position form. */
export async function pickItem(page, { type = 'stock', symbol }) {
  await tap(page, 'Add item');
  await page.getByRole('radio', { name: TYPE_NAMES[type] }).click();
  await page.getByLabel('Search by name or symbol').fill(symbol);
  await page.getByTestId(`result-${symbol}`).click();
}

export const holdingRow = (page, symbol) => page.getByTestId(`holding-${symbol}`);

export async function addItem(page, { type, symbol, quantity, avgCost }) {
  await pickItem(page, { type, symbol });
  await heading(page, `Add ${symbol}`).waitFor();
  await shown(page, 'Loading…').waitFor({ state: 'hidden' });
  if (quantity != null) await page.getByLabel('Quantity').fill(String(quantity));
  if (avgCost != null) await page.getByLabel('Average cost').fill(String(avgCost));
  await tap(page, 'Save');
  await holdingRow(page, symbol).waitFor();
}

/** The line that gives the figure of this name. */
export const figure = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');

export const entryRows = (page) => page.getByTestId('entry').filter({ visible: true });

/** From a holding's screen, as far as Save. `fields` maps labels to what is typed. */
export async function fillInEntry(page, kind, fields) {
  await tap(page, 'Add entry');
  await tap(page, kind);
  const form = page.getByRole('dialog');
  for (const [label, text] of Object.entries(fields)) await form.getByLabel(label).fill(text);
}

/** From a portfolio's screen. `choice` is an entry of its options menu. */
export async function chooseOption(page, choice) {
  await page.getByRole('button', { name: /^Options for / }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}

/** From a portfolio's screen, as far as the preview. */
export async function pickCsv(page, text, name = 'holdings.csv') {
  await chooseOption(page, 'Import from CSV');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a CSV file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export async function importCsv(page, text) {
  await pickCsv(page, text);
  await page.getByRole('button', { name: /^Import \d+ items?$/ }).click();
  await heading(page, 'Holdings').waitFor();
}
