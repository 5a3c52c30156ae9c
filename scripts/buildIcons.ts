import path from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';
import { dark, light } from '../assets/colors.json';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

interface IconImage {
  fileName: string;
  color: string;
  /** Transparent when undefined. */
  backgroundColor?: string;
  scale: number;
}

/** Android masks an adaptive icon to a circle of 61 % of its width, and the splash icon to one of 67 %. */
const ICON_IMAGES: readonly IconImage[] = [
  { fileName: 'icon.png', color: light.background, backgroundColor: light.accent, scale: 1.06 },
  { fileName: 'icon-dark.png', color: dark.accent, backgroundColor: dark.background, scale: 1.06 },
  { fileName: 'icon-tinted.png', color: 'white', backgroundColor: 'black', scale: 1.06 },
  { fileName: 'icon-foreground.png', color: light.background, scale: 0.68 },
  { fileName: 'splash.png', color: light.accent, scale: 1.2 },
  { fileName: 'splash-dark.png', color: dark.accent, scale: 1.2 },
];

/** Draws a report page, with a pulse trace, two text lines and a text cursor cut out of it. */
function drawIcon({ color, backgroundColor = 'none', scale }: IconImage): string {
  return `
    <svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
      <mask id="page">
        <path fill="white" d="M336 204 H588 V316 a56 56 0 0 0 56 56 H756 V752 a68 68 0 0 1 -68 68
          H336 a68 68 0 0 1 -68 -68 V272 a68 68 0 0 1 68 -68 Z" />
        <path fill="white" fill-opacity="0.55" d="M588 204 L756 372 H644 a56 56 0 0 1 -56 -56 Z" />
        <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
          <path stroke-width="40" d="M358 490 H412 L458 356 L530 576 L568 490 H666" />
          <path stroke-width="34" stroke-opacity="0.45" d="M356 662 H668 M356 736 H516" />
          <path stroke-width="20" d="M566 710 V762" />
        </g>
      </mask>
      <rect width="1024" height="1024" fill="${backgroundColor}" />
      <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
        <rect width="1024" height="1024" fill="${color}" mask="url(#page)" />
      </g>
    </svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of ICON_IMAGES) {
      await page.setContent(drawIcon(image));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, image.fileName), omitBackground: true });
      console.log(`Wrote assets/${image.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
