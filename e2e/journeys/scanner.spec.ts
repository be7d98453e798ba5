import type { Page } from '@playwright/test';
import { FAKE_CARS } from '../../dev/robot/fake-robot-controls';
import { expect, getButton, openApp, test } from '../support/app';
import { dragBlock } from '../support/drag-block';

const WITH_CARD_TRAY = { controls: { camera: { isTrayVisible: true } } };

async function expectBlocks(page: Page, labels: string[]) {
  await expect(page.getByRole('button', { name: /^Block \d+:/ })).toHaveCount(labels.length);
  for (const [index, label] of labels.entries()) {
    await expect(page.getByRole('button', { name: `Block ${index + 1}: ${label}` })).toBeVisible();
  }
}

async function expectRunToFinish(page: Page) {
  await getButton(page, 'Run').click();
  await getButton(page, 'Connect a robot').click();
  await page.getByRole('button', { name: FAKE_CARS[0].name }).click();
  await expect(page.getByRole('heading', { name: /^Connected to/ })).toBeVisible();
  await getButton(page, 'Run').click();
  await expect(page.getByRole('listitem', { name: /running now/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Done' }).first()).toBeVisible();
}

test('cards are scanned, reordered, read as Python, run and saved', async ({ page }) => {
  await openApp(page, '/', WITH_CARD_TRAY);
  await getButton(page, 'New program').click();
  for (const label of ['Start', 'Repeat', 'Forward', 'Turn Right', 'End', 'End']) {
    await getButton(page, 'Scan').click();
    await getButton(page, `Hold up ${label}`).click();
  }
  await expectBlocks(page, ['Start', 'Repeat', 'Forward', 'Turn Right', 'End of Repeat', 'End']);

  await dragBlock(page, 4, 3);
  const reorderedLabels = ['Start', 'Repeat', 'Turn Right', 'Forward', 'End of Repeat', 'End'];
  await expectBlocks(page, reorderedLabels);

  await getButton(page, 'Code').click();
  await expect(page.getByLabel('Line 4: for _ in range(4):  # step 2')).toBeVisible();
  await expect(page.getByLabel(/^Line 5: +car\.turn_right\(90\)/)).toBeVisible();
  await expect(page.getByLabel(/^Line 6: +car\.drive_forward\(20\)/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expectRunToFinish(page);

  await page.goto('/');
  await page.getByRole('button', { name: /^Program 1.*6 blocks/ }).click();
  await expectBlocks(page, reorderedLabels);
});

test('a row of eight cards is scanned at once and run', async ({ page }) => {
  await openApp(page, '/', WITH_CARD_TRAY);
  await getButton(page, 'New program').click();
  await getButton(page, 'Scan').click();
  await page.getByRole('tab', { name: 'Whole row' }).click();

  await getButton(page, 'Lay out one row').click();
  await expect(page.getByRole('heading', { name: '8 cards found' })).toBeVisible();
  await getButton(page, 'Add to program').click();

  await expectBlocks(page, [
    'Start',
    'Dash',
    'Repeat',
    'Forward',
    'Turn Right',
    'End of Repeat',
    'Beep',
    'End',
  ]);
  await expectRunToFinish(page);
});
