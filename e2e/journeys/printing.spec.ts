import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { detectMarkers } from '../../lib/aruco/detect-markers';
import { CARDS } from '../../lib/cards/deck';
import { BACK_MARKER } from '../../lib/printing/card-back';
import { FRONT_MARKER } from '../../lib/printing/card-front';
import { DEFAULT_PRINT_OPTIONS, PAGE_SIZES } from '../../lib/printing/print-options';
import { CARD_WIDTH } from '../../lib/printing/svg-elements';
import { loadPrintDocument } from '../../scripts/load-print-document';
import { expect, test } from '../support/app';

const MILLIMETERS_PER_POINT = 25.4 / 72;
const ALL_MARKER_IDS = CARDS.map((card) => card.markerId);

const getPageWidth = (paper) => PAGE_SIZES[paper].widthPoints * MILLIMETERS_PER_POINT;

function decodeLuminance(png: Buffer) {
  const { data: rgba, width, height } = PNG.sync.read(png);
  const data = new Uint8Array(width * height).map(
    (_, index) =>
      0.299 * rgba[4 * index] + 0.587 * rgba[4 * index + 1] + 0.114 * rgba[4 * index + 2],
  );
  return { data, width, height, bytesPerRow: width };
}

/** Shows the double-sided deck. Returns the locators of its front pages and back pages. */
async function openDeck(page: Page, paper, pixelsPerMillimeter: number) {
  const width = Math.round(getPageWidth(paper) * pixelsPerMillimeter);
  await page.setViewportSize({ width, height: 2 * width });
  await loadPrintDocument(page, { ...DEFAULT_PRINT_OPTIONS, paper });
  return {
    frontPages: page.locator('section:nth-child(odd)'),
    backPages: page.locator('section:nth-child(even)'),
  };
}

async function detectMarkerIds(pages: Locator) {
  const markerIds = [];
  for (const printPage of await pages.all()) {
    const markers = detectMarkers(decodeLuminance(await printPage.screenshot()));
    markerIds.push(...markers.map(({ id }) => id));
  }
  return markerIds.sort((first, second) => first - second);
}

/** Each card's marker, which is its first black path, measured in mm from its page's corner. */
function measureMarkers(pages: Locator, paper) {
  return pages.locator('svg > g > g').evaluateAll(
    (cards, pageWidth) =>
      cards.map((card) => {
        const marker = card.querySelector('path[fill="#000000"]');
        const { left, top, width } = marker.getBoundingClientRect();
        const pageBounds = card.closest('section').getBoundingClientRect();
        const scale = pageWidth / pageBounds.width;
        return {
          pathData: marker.getAttribute('d'),
          left: (left - pageBounds.left) * scale,
          top: (top - pageBounds.top) * scale,
          size: width * scale,
        };
      }),
    getPageWidth(paper),
  );
}

for (const pixelsPerMillimeter of [1.5, 4, 8]) {
  test(`both faces have the 33 markers and no other at ${pixelsPerMillimeter} px/mm`, async ({
    page,
  }) => {
    const { frontPages, backPages } = await openDeck(page, 'a4', pixelsPerMillimeter);
    expect(await detectMarkerIds(frontPages)).toEqual(ALL_MARKER_IDS);
    expect(await detectMarkerIds(backPages)).toEqual(ALL_MARKER_IDS);
  });
}

test('the panel of a distant, blurred card is not read as marker 17', async ({ page }) => {
  for (const pixelsPerMillimeter of [0.6, 0.75, 0.9, 1]) {
    const { frontPages } = await openDeck(page, 'a4', pixelsPerMillimeter);
    await page.addStyleTag({ content: 'svg { filter: blur(1.5px); transform: scaleX(0.85) }' });
    // Hides the real markers and the barcodes, which leaves nothing to detect.
    await page.addStyleTag({ content: 'path[fill="#000000"] { display: none }' });
    expect(await detectMarkerIds(frontPages)).toEqual([]);
  }
});

for (const paper of ['a4', 'letter']) {
  test(`cards and markers are at true size on ${paper}`, async ({ page }) => {
    const { frontPages, backPages } = await openDeck(page, paper, 5);
    const fronts = await measureMarkers(frontPages, paper);
    const backs = await measureMarkers(backPages, paper);

    expect(fronts[1].left - fronts[0].left).toBeCloseTo(63, 1);
    expect(fronts[3].top - fronts[0].top).toBeCloseTo(88, 1);
    expect(fronts[0].size).toBeCloseTo(20, 1);
    expect(backs[0].size).toBeCloseTo(42, 1);
  });

  test(`each back lies behind its front on ${paper}`, async ({ page }) => {
    const { frontPages, backPages } = await openDeck(page, paper, 5);
    const frontCards = (await measureMarkers(frontPages, paper)).map(({ pathData, left, top }) => ({
      pathData,
      left: expect.closeTo(left - FRONT_MARKER.left / 10, 1),
      top: expect.closeTo(top - FRONT_MARKER.top / 10, 1),
    }));
    const flippedBackCards = (await measureMarkers(backPages, paper)).map(
      ({ pathData, left, top }) => ({
        pathData,
        left: getPageWidth(paper) - (left + (CARD_WIDTH - BACK_MARKER.left) / 10),
        top: top - BACK_MARKER.top / 10,
      }),
    );

    expect(frontCards).toHaveLength(33);
    expect(flippedBackCards).toEqual(frontCards);
  });
}

for (const [options, expectedPageCount] of [
  [{ paper: 'a4', sides: 'double', cardSet: 'deck' }, 8],
  [{ paper: 'letter', sides: 'single', cardSet: 'class' }, 6],
]) {
  test(`the ${options.paper} PDF has ${expectedPageCount} pages and no blank one`, async ({
    page,
  }) => {
    await loadPrintDocument(page, options);
    const pdf = await page.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(expectedPageCount);
  });
}
