// Renders the app's icon, splash mark and favicon from app/assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchBrowser } from '../system/testing/browser.js';

const assets = join(import.meta.dirname, '../app/assets');
const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');
const GROUND = 'linear-gradient(145deg, #4B2E8F, #210F47 70%)';

const IMAGES = [
  { name: 'icon.png', size: 1024, scale: 0.92, ground: GROUND },
  // Android's launchers crop an adaptive icon to its middle two thirds.
  { name: 'mark.png', size: 1024, scale: 0.62, ground: 'none' },
  { name: 'favicon.png', size: 96, scale: 1, ground: GROUND, corner: '22%' },
];

const browser = await launchBrowser();
for (const { name, size, scale, ground, corner = 0 } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { height: 100vh; background: ${ground}; border-radius: ${corner} }
      svg { display: block; transform: scale(${scale}) }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(assets, name), omitBackground: true });
}
await browser.close();
