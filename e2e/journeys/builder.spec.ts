import { expect, getButton, test } from '../support/app';
import { dragBlock, getBlock, liftBlock, slideBlock } from '../support/drag-block';
import { openBuilder } from '../support/open-builder';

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

test('a block moved with the sheet stays in view above it', async ({ page }) => {
  await openBuilder(page, ['start', 'horn', ...Array(37).fill('beep'), 'end']);
  await getBlock(page, 2).click();

  for (let moveCount = 0; moveCount < 14; moveCount++) await getButton(page, 'Move down').click();

  const getBlockTop = async () => (await page.getByLabel('Block 16: Horn').boundingBox()).y;
  await expect.poll(getBlockTop).toBeLessThan(250);
});

test('a swiped block is visible again after Undo', async ({ page }) => {
  await openBuilder(page, ['start', 'beep', 'end']);
  await slideBlock(page, 3);
  await page.mouse.up();

  await getButton(page, 'Undo').click();

  await expect(getBlock(page, 3)).toBeInViewport({ ratio: 1 });
});

test('a toast leaves the Test drive button uncovered', async ({ page }) => {
  await openBuilder(page, ['start', 'beep', 'end']);

  await slideBlock(page, 2);
  await page.mouse.up();

  const toastBox = await getButton(page, 'Undo').boundingBox();
  const buttonBox = await getButton(page, 'Test drive').boundingBox();
  expect(toastBox.y).toBeLessThan(buttonBox.y - buttonBox.height / 2);
});

test('a tablet opens Test drive beside the blocks when Run has no robot', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openBuilder(page, ['start', 'forward', 'end']);
  await getButton(page, 'Run').click();

  await getButton(page, 'Test drive').click();

  await expect(page.getByRole('tab', { name: 'Test drive', selected: true })).toBeVisible();
});

test.describe('with reduced motion', () => {
  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openBuilder(page, ['start', 'forward', 'beep', 'end']);
  });

  test('a sheet edits a value and closes from its backdrop', async ({ page }) => {
    await getBlock(page, 2).click();
    await getButton(page, 'More').click();
    await page.mouse.click(195, 100);

    await expect(getBlock(page, 2)).toHaveAccessibleName('Block 2: Forward, 21 cm');
  });

  test('a block is dragged', async ({ page }) => {
    await dragBlock(page, 3, 2);

    await expect(getBlock(page, 2)).toHaveAccessibleName('Block 2: Beep');
  });

  test('a block is swiped away', async ({ page }) => {
    await slideBlock(page, 2);
    await page.mouse.up();

    await expect(getBlock(page, 2)).toHaveAccessibleName('Block 2: Beep');
  });
});

test('a tablet shows the Python change beside the blocks', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openBuilder(page, ['start', 'forward', 'beep', 'end']);

  await dragBlock(page, 3, 2);

  await expect(page.getByLabel(/^Line 4: car\.play_beep/)).toBeVisible();
});
