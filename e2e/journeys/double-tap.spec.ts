import type { Locator, Page } from '@playwright/test';
import { buildProgram } from '../../test/block-builders';
import { expect, getButton, openApp, test } from '../support/app';
import { getBlock } from '../support/drag-block';
import { openBuilder } from '../support/open-builder';

const TAP_INTERVAL_MS = 150;

/** Controls the page's clock, so that a slow machine cannot lengthen the interval. */
async function doubleTap(page: Page, target: Locator) {
  await target.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(TAP_INTERVAL_MS);
  }
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on a block leaves its sheet open', async ({ page }) => {
  await openBuilder(page, ['start', 'forward', 'end']);

  await doubleTap(page, getBlock(page, 2));

  await expect(getButton(page, 'More')).toBeInViewport();
});

test('a double tap on Back goes back one screen', async ({ page }) => {
  await openApp(page, '/', { programs: [buildProgram(['start', 'end'])] });
  await getButton(page, /^Square dance, /).click();
  await getButton(page, 'Code').click();

  await doubleTap(page, getButton(page, 'Back'));

  await expect(page).toHaveURL('/program/program-1');
});
