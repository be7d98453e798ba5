import type { Locator, Page } from '@playwright/test';

const HOLD_MS = 600;

export function getBlock(page: Page, position: number): Locator {
  return page.getByRole('button', { name: `Block ${position}:` });
}

/** Long-presses the block at `position` and returns the pointer's coordinates and the row height. */
export async function liftBlock(page: Page, position: number) {
  const block = getBlock(page, position);
  await block.hover();
  const box = (await block.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, rowHeight: box.height };
}

/** Drags the block at `position` far enough to the left to remove it, and keeps the pointer down. */
export async function slideBlock(page: Page, position: number) {
  const block = getBlock(page, position);
  await block.hover();
  const box = (await block.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x - 40, box.y + box.height / 2, { steps: 10 });
}

export async function dragBlock(page: Page, fromPosition: number, toPosition: number) {
  const { x, y, rowHeight } = await liftBlock(page, fromPosition);
  await page.mouse.move(x, y + (toPosition - fromPosition) * rowHeight, { steps: 10 });
  await page.mouse.up();
}
