import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';

const TARGET = 44;

const VIEWS = [
  { name: '390', width: 390, height: 844, textSize: '100%' },
  { name: '320', width: 320, height: 568, textSize: '100%' },
  { name: '320-large-text', width: 320, height: 568, textSize: '150%' },
  { name: '820', width: 820, height: 1180, textSize: '100%' },
];

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Runs in the page: controls smaller than a thumb, and words that run off the side. */
function layoutFaults(target) {
  const front = document.querySelector('[aria-modal]') ?? document;
  const showing = (selector) =>
    [...front.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent.slice(0, 40),
        box: element.getBoundingClientRect(),
      }));
  const small = showing('button, input, [role=radio], [role=switch], [role=tab]')
    .filter(({ box }) => Math.min(box.width, box.height) < target - 0.5)
    .map(({ name }) => `small target: ${name}`);
  const cut = showing('[dir=auto]')
    .filter(({ box }) => box.left < -1 || box.right > innerWidth + 1)
    .map(({ name }) => `off the side: ${name}`);
  return [...small, ...cut];
}

async function useView(page, { width, height, textSize }) {
  await page.setViewportSize({ width, height });
  await page.evaluate(async (size) => {
    document.documentElement.style.fontSize = size;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, textSize);
}

/**
 * What is wrong with the screen in front: serious axe findings, and its layout in each view. It
 * ends in the first view. With SCREENSHOTS_DIR set, it saves a picture of each view there.
 */
export async function auditScreen(page, name) {
  const pictures = process.env.SCREENSHOTS_DIR;
  const faults = (await seriousFindings(page)).map((fault) => `${name}: ${fault}`);
  for (const view of VIEWS.toReversed()) {
    await useView(page, view);
    const found = await page.evaluate(layoutFaults, TARGET);
    faults.push(...found.map((fault) => `${name} at ${view.name}: ${fault}`));
    if (pictures) await page.screenshot({ path: join(pictures, view.name, `${name}.png`) });
  }
  return faults;
}
