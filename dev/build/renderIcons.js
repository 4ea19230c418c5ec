// `npm run icons`: renders the committed PNG files in assets/ from assets/mark.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../test/browser/support/chromium.js';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');
const NAVY = '#0A2A5E';

// `markScale` is the mark's share of the image's width. Android masks an adaptive icon to a circle
// as small as 61% of its width, which the mark's rounded corners stay inside at 0.42.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markScale: 0.62, style: `background: ${NAVY}` },
  { fileName: 'adaptive-foreground.png', size: 1024, markScale: 0.42 },
  {
    fileName: 'adaptive-monochrome.png',
    size: 1024,
    markScale: 0.42,
    style: 'filter: brightness(0)',
  },
  { fileName: 'splash.png', size: 512, markScale: 1 },
  {
    fileName: 'mark.png',
    size: 288,
    markScale: 0.62,
    style: `background: ${NAVY}; border-radius: 22%`,
  },
];

const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
try {
  for (const { fileName, size, markScale, style = '' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
        svg { width: ${markScale * 100}% }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    console.log(`Wrote assets/${fileName}`);
  }
} finally {
  await browser.close();
}
