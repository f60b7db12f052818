// Renders every icon, the splash mark and the MP3s' artwork from app/assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchBrowser } from '../system/testing/browser.js';

const root = join(import.meta.dirname, '..');
const mark = readFileSync(join(root, 'app/assets/mark.svg'), 'utf8');

const SQUARE = { scale: 0.92, corner: 0, ground: 'linear-gradient(145deg, #4B2E8F, #210F47 70%)' };
const ROUNDED = { ...SQUARE, corner: '22%' };

const IMAGES = {
  'app/assets/icon.png': { ...SQUARE, size: 1024 },
  // Android's launchers crop an adaptive icon to its middle two thirds.
  'app/assets/mark.png': { ...SQUARE, size: 1024, scale: 0.62, ground: 'none' },
  'app/assets/favicon.png': { ...ROUNDED, size: 96, scale: 1 },
  'app/public/icons/192.png': { ...ROUNDED, size: 192 },
  'app/public/icons/512.png': { ...ROUNDED, size: 512 },
  // A maskable icon may be cropped to a circle four fifths as wide.
  'app/public/icons/maskable.png': { ...SQUARE, size: 512, scale: 0.76 },
  'app/public/icons/apple-touch-icon.png': { ...SQUARE, size: 180 },
  'server/audio/artwork.jpg': { ...SQUARE, size: 600 },
};

const browser = await launchBrowser();
for (const [path, { size, scale, ground, corner }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { height: 100vh; background: ${ground}; border-radius: ${corner} }
      svg { display: block; transform: scale(${scale}) }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(root, path), omitBackground: true });
}
await browser.close();
