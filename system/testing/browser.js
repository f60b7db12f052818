import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US' };

function launchOptions(args = []) {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install chromium, or name a browser in CHROMIUM.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...args] };
}

export const launchBrowser = (args) => chromium.launch(launchOptions(args));

/** A device that keeps its data in `folder` between launches. Only such a one can install an app. */
export const launchProfile = (folder, args) =>
  chromium.launchPersistentContext(folder, {
    ...launchOptions(args),
    ...PHONE,
    // An installed app's shortcuts are written under the home folder.
    env: { PATH: process.env.PATH, HOME: folder },
  });

/** Opens the app as a new device. `options` are those of Playwright's `newContext`. */
export async function openApp(browser, url, options = {}) {
  // Playwright cannot intercept what a service worker answers, so a test has to ask for one.
  const context = await browser.newContext({ ...PHONE, serviceWorkers: 'block', ...options });
  const page = await context.newPage();
  await page.goto(url);
  return { context, page };
}

/** Launch arguments that lead the name `host` to a port of this machine, and all others nowhere. */
export const resolvingOnly = (host, port) => [
  '--no-proxy-server',
  `--host-resolver-rules=MAP ${host} 127.0.0.1:${port}, MAP * ~NOTFOUND`,
];
