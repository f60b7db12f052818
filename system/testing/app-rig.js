import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { daysBefore } from '#core/market/history.js';
import { launchBrowser, openApp } from './browser.js';
import { scratchFolder, startServer } from './server.js';
import { finishOnboarding, heading } from './steps.js';
import { libraryWith, storageWith } from './stored-library.js';

export const daysAgo = (days) => daysBefore(Date.now(), days);

export const writtenDate = (date) =>
  new Date(date).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

/** 400 daily closes. Rates stay level, and all else climbs by a 1,200th of its price a day. */
const closesUpTo = (type, price, prevClose) =>
  Array.from({ length: 400 }, (_, index) => {
    const days = 400 - index;
    const close = type === 'forex' || days === 1 ? prevClose : price * (1 - days / 1200);
    return [daysAgo(days), Number(close.toFixed(4))];
  });

export const instrument = (type, symbol, displayName, currency, price, prevClose, rest) => ({
  ...{ type, symbol, displayName, currency, price, prevClose, exchange: 'Test Exchange' },
  ...{ asOf: new Date().toISOString(), marketOpen: true },
  ...{ closes: closesUpTo(type, price, prevClose), ...rest },
});

const APPLE_FUNDAMENTALS = { marketCap: 1.8e12, peRatio: 28.44, week52Low: 90, week52High: 130 };

/** Invented records. There is a rate for the euro and the pound, and none for the yen. */
export const records = () => ({
  instruments: [
    instrument('stock', 'AAPL', 'Apple', 'USD', 120, 118, {
      ...APPLE_FUNDAMENTALS,
      dividends: [
        [daysAgo(110), 0.25],
        [daysAgo(20), 0.26],
      ],
    }),
    instrument('stock', 'MSFT', 'Microsoft', 'USD', 400, 410),
    instrument('stock', 'SHEL.L', 'Shell', 'GBp', 3300, 3250),
    instrument('stock', '7203.T', 'Toyota', 'JPY', 1500, 1490),
    instrument('crypto', 'BTCUSDT', 'Bitcoin', 'USDT', 60000, 59000),
    instrument('forex', 'EURUSD=X', 'EUR/USD', 'USD', 1.2, 1.19),
    instrument('forex', 'GBPUSD=X', 'GBP/USD', 'USD', 1.25, 1.26),
    instrument('index', '^GSPC', 'S&P 500', 'USD', 5000, 4950),
  ],
  news: [
    {
      symbol: 'AAPL',
      headline: 'Apple opens a <b>new</b> campus',
      source: 'Test Wire',
      publishedAt: new Date().toISOString(),
    },
  ],
});

/** One server and one browser for a test file. `newDevice(t)` is a fresh install. */
export function setUpApp({ waitForVoices = false, feed = records() } = {}) {
  const rig = { feed: join(scratchFolder(), 'records.json') };
  before(async () => {
    writeFileSync(rig.feed, JSON.stringify(feed));
    const env = { VOICE_PROCESSES: '1' };
    rig.server = await startServer({ env, feed: rig.feed, waitForVoices });
    rig.browser = await launchBrowser();
  });
  after(() => Promise.all([rig.browser?.close(), rig.server?.kill()]));

  rig.newDevice = async (t, { onboard = true, start, ...options } = {}) => {
    const { context, page } = await openApp(rig.browser, start ?? rig.server.url, options);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    t.after(async () => {
      await context.close();
      assert.deepEqual(errors, []);
    });
    if (onboard) await finishOnboarding(page);
    return page;
  };

  /**
   * A device on the screen of the portfolio "Mine", which holds `items`, or is in a whole
   * `library`. `routes` maps URL patterns to Playwright's handlers.
   */
  rig.openWith = async (
    t,
    items,
    { library = libraryWith({ Mine: items }), routes = {}, ...options } = {},
  ) => {
    const storageState = storageWith(rig.server.url, library);
    const device = { onboard: false, start: 'about:blank', timezoneId: 'UTC', storageState };
    const page = await rig.newDevice(t, { ...device, ...options });
    for (const route of Object.entries(routes)) await page.context().route(...route);
    await page.goto(`${rig.server.url}/portfolio/Mine`);
    await heading(page, 'Mine').waitFor();
    return page;
  };
  return rig;
}

/** Waits until `locator` holds each of `texts`, and fails with what it holds instead. */
export async function expectTexts(locator, ...texts) {
  for (const hasText of texts) {
    await locator
      .filter({ hasText })
      .waitFor({ timeout: 20_000 })
      .catch(async () => assert.fail(`"${hasText}" is not in: ${await locator.allInnerTexts()}`));
  }
}

/** Reloads the page once `text` has reached the device's storage. */
export async function restartAfterSaving(page, ...texts) {
  await page.waitForFunction(
    (wanted) => wanted.every((text) => Object.values(localStorage).join().includes(text)),
    texts,
  );
  await page.reload();
}
