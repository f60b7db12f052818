import assert from 'node:assert/strict';
import test from 'node:test';
import { buy, sell } from '#core/ledger/testing/entries.js';
import { formatMoney, formatPercent } from '#core/money/format.js';
import {
  daysAgo,
  expectTexts,
  restartAfterSaving,
  setUpApp,
  writtenDate,
} from './testing/app-rig.js';
import { holdingRow, tap } from './testing/steps.js';

const app = setUpApp();
// Apple's close climbs ten cents a day, so each of these is at its day's close.
const TRADED = {
  symbol: 'AAPL',
  entries: [buy(daysAgo(200), 10, 100), buy(daysAgo(100), 20, 110), sell(daysAgo(50), 10, 115)],
};
const MICROSOFT = { symbol: 'MSFT', quantity: 10, avgCost: 390 };

const chartOf = (page) => page.getByTestId('chart').filter({ visible: true });
const chooseRange = (page, name) => page.getByRole('radio', { name }).click();

test('a period’s gain leaves out money put in, and its return is time-weighted', async (t) => {
  const page = await app.openWith(t, [TRADED]);
  const chart = chartOf(page);
  const marks = (kind) => page.getByRole('slider').getByTestId(`mark-${kind}`);
  await expectTexts(chart, 'Past year · time-weighted', '+$350.00 (+20.0%)');
  await marks('sell').waitFor();
  assert.equal(await marks('buy').count(), 2);
  await chooseRange(page, 'Whole chart');
  await expectTexts(chart, `Since ${writtenDate(daysAgo(201))}`, '+$350.00 (+20.0%)');
  await chooseRange(page, 'Past week');
  await expectTexts(chart, '+$14.00 (+0.6%)', '$2,400.00');
  assert.equal(await marks('buy').count(), 0);

  await holdingRow(page, 'AAPL').click();
  await expectTexts(chart, '+$0.70 (+0.6%)');
  await page.getByRole('switch', { name: 'S&P 500 +0.6%' }).click();
  await page.getByRole('slider').press('ArrowLeft');
  assert.equal(
    await page.getByRole('slider').getAttribute('aria-valuetext'),
    `${writtenDate(daysAgo(1))}, −1.1%, S&P 500 −0.4%`,
  );
});

test('the cohosts are sent the periods that the screen shows', async (t) => {
  const shell = { symbol: 'SHEL.L', quoteCurrency: 'GBP', entries: [buy(daysAgo(20), 50, 31)] };
  const routes = { '**/briefing': (route) => route.abort() };
  const page = await app.openWith(t, [TRADED, MICROSOFT, shell], { routes });
  const titles = { week: 'Past week', month: 'Past month', ytd: 'This year', year: 'Past year' };
  const onScreen = {};
  for (const [range, title] of Object.entries(titles)) {
    await chooseRange(page, title);
    await expectTexts(chartOf(page), `${title} · what you hold now`);
    onScreen[range] = await chartOf(page).innerText();
  }
  const request = page.waitForRequest('**/briefing');
  await tap(page, 'Generate briefing');
  const { periods } = (await request).postDataJSON().gains.total;
  for (const [range, text] of Object.entries(onScreen)) {
    const style = { locale: 'en-US', signed: true, digits: 1 };
    const sent = `${formatMoney(periods[range].gain, 'USD', style)} (${formatPercent(periods[range].pct, style)})`;
    assert.ok(text.includes(sent), `${sent} is not in: ${text}`);
  }
});

test('a finger scrubs the chart sideways, and scrolls the page from the chart or a row', async (t) => {
  const phone = { hasTouch: true, isMobile: true, viewport: { width: 390, height: 640 } };
  const page = await app.openWith(t, [TRADED, MICROSOFT], phone);
  await page.getByRole('switch').waitFor();
  const slider = page.getByRole('slider');
  const point = page.getByTestId('chart-point');
  const box = await slider.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function drag(from, right, down) {
    const at = (share) => ({ x: from.x + 200 + right * share, y: from.y + 60 + down * share });
    await touch('touchStart', at(0));
    for (let step = 1; step <= 10; step += 1) await touch('touchMove', at(step / 10));
  }

  await drag(box, -200, 15);
  await expectTexts(point, '0.0%', /\$2,78\d\.\d\d/);
  assert.equal((await slider.boundingBox()).y, box.y);
  await touch('touchEnd');
  await point.waitFor({ state: 'detached' });

  for (const [target, down] of [
    [slider, -150],
    [holdingRow(page, 'AAPL'), 150],
  ]) {
    await target.hover();
    const before = await target.boundingBox();
    await drag(before, 0, down);
    const hasMoved = ([element, y]) => Math.abs(element.getBoundingClientRect().y - y) > 50;
    await page.waitForFunction(hasMoved, [await target.elementHandle(), before.y]);
    await point.waitFor({ state: 'detached' });
    await touch('touchCancel');
  }
});

test('rows have small charts, and keep their sorting after a restart', async (t) => {
  const page = await app.openWith(t, [{ type: 'index', symbol: '^GSPC' }, TRADED, MICROSOFT]);
  async function listed() {
    await page.getByTestId('sparkline').nth(2).waitFor();
    const ids = await page
      .getByTestId(/^holding-/)
      .evaluateAll((all) => all.map((it) => it.dataset.testid));
    return ids.join(' ').replaceAll('holding-', '');
  }
  assert.equal(await listed(), '^GSPC AAPL MSFT');
  for (const [name, order] of [
    ['Best day', 'AAPL ^GSPC MSFT'],
    ['Name', 'AAPL MSFT ^GSPC'],
    ['Largest value', 'MSFT AAPL ^GSPC'],
  ]) {
    await tap(page, 'Sort holdings');
    await page.getByRole('radio', { name }).click();
    assert.equal(await listed(), order);
  }
  await restartAfterSaving(page, '"holdingOrder":"value"');
  assert.equal(await listed(), 'MSFT AAPL ^GSPC');
});

test('with no history from the feed, the figures show without a chart', async (t) => {
  const routes = { '**/history?*': (route) => route.fulfill({ status: 502 }) };
  const page = await app.openWith(t, [TRADED], { routes });
  await expectTexts(page.getByTestId('summary'), '$2,400.00');
  assert.equal(await chartOf(page).count(), 0);
});
