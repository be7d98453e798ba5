import { buildProgram, type BlockSpec } from '../../test/block-builders';
import { expect, getButton, openApp, test } from '../support/app';
import { dragBlock, getBlock, liftBlock } from '../support/drag-block';

function openBuilder(page, specs: BlockSpec[]) {
  return openApp(page, '/program/program-1', { programs: [buildProgram(specs)] });
}

test('a long loop is dragged past the block after it', async ({ page }) => {
  await openBuilder(page, ['start', 'repeat', ...Array(40).fill('forward'), 'end', 'beep', 'end']);

  await dragBlock(page, 2, 3);

  await expect(getBlock(page, 2)).toHaveAccessibleName('Block 2: Beep');
  await expect(getBlock(page, 4)).toHaveAccessibleName(/Forward.*inside 1 block/);
});

test('a block held at the bottom edge scrolls to the end of the program', async ({ page }) => {
  await openBuilder(page, ['start', 'horn', ...Array(37).fill('forward'), 'end']);

  const { x } = await liftBlock(page, 2);
  await page.mouse.move(x, 830, { steps: 10 });
  await expect(getBlock(page, 40)).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(500);
  await page.mouse.up();

  await expect(getBlock(page, 40)).toHaveAccessibleName(/^Block 40: Horn/);
});

test('a repaired End scrolls into view', async ({ page }) => {
  await openBuilder(page, ['start', ...Array(150).fill('forward')]);

  await getButton(page, 'Fix it').click();

  await expect(getBlock(page, 152)).toBeInViewport();
});

test('a sheet opens again after it was swiped closed', async ({ page }) => {
  await openBuilder(page, ['start', 'forward', 'end']);
  await getBlock(page, 2).click();
  await getButton(page, 'More').hover();
  const title = await page.getByRole('heading', { name: 'Forward' }).boundingBox();
  await page.mouse.move(195, title.y - 22);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getBlock(page, 2).click();

  await expect(getButton(page, 'More')).toBeInViewport();
});

test('a tablet shows the Python change beside the blocks', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openBuilder(page, ['start', 'forward', 'beep', 'end']);

  await dragBlock(page, 3, 2);

  await expect(page.getByLabel(/^Line 4: car\.play_beep/)).toBeVisible();
});
