import assert from 'node:assert/strict';
import AxeBuilder from '@axe-core/playwright';
import { openApp } from './browser.js';
import { finishOnboarding, goToSettings, shown } from './steps.js';

/** Runs in the page: keeps each audio element that is played, named by its file or as a 'clip'. */
function watchSounds() {
  const files = new Map();
  const { blob } = Response.prototype;
  Response.prototype.blob = async function () {
    return Object.assign(await blob.call(this), { file: this.url });
  };
  const { createObjectURL } = URL;
  URL.createObjectURL = (source) => {
    const url = createObjectURL(source);
    files.set(url, source.file);
    return url;
  };
  window.sounds = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const name = /\/([\w-]+)\.(\w+\.)?mp3/.exec(files.get(this.src) ?? this.src)?.[1] ?? 'clip';
    window.sounds.push({ name, audio: this });
    return play.call(this);
  };
}

export async function openListener(t, browser, server) {
  const { context, page } = await openApp(browser, server.url);
  t.after(() => context.close());
  await page.evaluate(watchSounds);
  await page.addInitScript(watchSounds);
  await finishOnboarding(page);
  return { context, page };
}

export async function openThemes(page) {
  await goToSettings(page);
  await page.getByRole('button', { name: /^Theme music/ }).click();
  await shown(page, 'Changes apply from the next briefing.').waitFor();
}

export const card = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}\\.`) });
export const slider = (page, name) => page.getByRole('slider', { name });

/** Waits until exactly these files are sounding, at these volumes. */
export async function hears(page, expected) {
  await page
    .waitForFunction((volumes) => {
      const live = window.sounds.filter(({ audio }) => !audio.paused && audio.currentTime > 0);
      return (
        live.length === Object.keys(volumes).length &&
        live.every(({ name, audio }) => Math.abs(audio.volume - volumes[name]) < 0.002)
      );
    }, expected)
    .catch(async () => {
      const played = await page.evaluate(() =>
        window.sounds.map(({ name, audio }) => `${name} at ${audio.volume}`),
      );
      assert.fail(`Expected ${JSON.stringify(expected)}, but played: ${played.join(', ')}`);
    });
}

export async function assertAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  assert.deepEqual(violations, []);
}
