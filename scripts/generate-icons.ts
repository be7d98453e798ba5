// Renders the app icons and the splash image from the mascot artwork.
import { chromium } from '@playwright/test';
import { createMascotSvg } from '../lib/artwork/mascot';
import { THEME_COLORS } from '../lib/theme/theme-colors';
import { findChromium } from './find-chromium';

const IMAGE_SIZE = 1024;
const colors = THEME_COLORS.light;
const mascotSvg = createMascotSvg();

// Android tints the alpha channel, so the mascot's luminance becomes a mask.
const monochromeSvg = `<svg viewBox="0 0 120 120"><mask id="mascot">${mascotSvg}</mask>
  <rect width="120" height="120" mask="url(#mascot)"/></svg>`;

// An adaptive icon must fit in the central 61 % of its image.
const IMAGES = [
  { name: 'icon', svg: mascotSvg, scale: 0.76, background: colors['primary-soft'] },
  { name: 'adaptive-icon', svg: mascotSvg, scale: 0.5, background: 'transparent' },
  { name: 'monochrome-icon', svg: monochromeSvg, scale: 0.5, background: 'transparent' },
  { name: 'splash-icon', svg: mascotSvg, scale: 0.7, background: 'transparent' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, svg, scale, background } of IMAGES) {
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="width:${scale * IMAGE_SIZE}px;display:grid">${svg}</div></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
