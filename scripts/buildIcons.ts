import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '@/components/ui/theme/colors';

import { getLaunchOptions } from './support/chromium';
import { reportFailure } from './support/commandLine';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PX = 1024;
const GRADIENT = `linear-gradient(140deg, ${lightColors.heroStart}, ${lightColors.heroEnd})`;

/** Android masks an adaptive icon to a central circle of 61% of its size. */
const IMAGES = [
  { name: 'icon', background: GRADIENT, color: lightColors.onHero, scale: 1.06 },
  { name: 'adaptive-foreground', background: 'none', color: lightColors.onHero, scale: 0.68 },
  { name: 'splash-light', background: 'none', color: lightColors.accent, scale: 1 },
  { name: 'splash-dark', background: 'none', color: darkColors.accent, scale: 1 },
];

async function renderImages(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { name, background, color, scale } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; overflow: hidden; background: ${background}">
        <div style="color: ${color}; scale: ${scale}">${markSvg}</div>
      </body>`,
    );
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

renderImages().catch(reportFailure);
