import { SQUARE_DANCE, type BlockSpec } from '../../test/block-builders';
import { getButton, saveScreenshot, test } from '../support/app';
import { getBlock, liftBlock, slideBlock } from '../support/drag-block';
import { openBuilder } from '../support/open-builder';

const PROGRAMS: Record<string, readonly BlockSpec[]> = {
  valid: SQUARE_DANCE,
  empty: [],
  'missing-end': ['start', 'forward', 'beep'],
  'many-problems': ['forward', 'dash', 'else', 'start', 'patrol', 'start'],
  'if-else': [
    'start',
    'repeat_forever',
    'if_obstacle',
    ['light_color', { color: 'pink' }],
    'else',
    'arc',
    'end',
    'end',
    'end',
  ],
};

for (const [name, specs] of Object.entries(PROGRAMS)) {
  test(`builder ${name}`, async ({ page }) => {
    await openBuilder(page, specs);
    await saveScreenshot(page, `builder-${name}`);
  });
}

for (const cardId of [
  'forward',
  'turn_left',
  'arc',
  'light_color',
  'set_direction',
  'wait',
  'go',
]) {
  test(`builder sheet ${cardId}`, async ({ page }) => {
    await openBuilder(page, ['start', cardId, 'end']);
    await getBlock(page, 2).click();
    await getButton(page, 'Close').click({ trial: true });
    await saveScreenshot(page, `builder-sheet-${cardId}`);
  });
}

test('builder nested', async ({ page }) => {
  await openBuilder(page, [
    'start',
    ...Array(7).fill('repeat'),
    ['repeat_until_obstacle', { distance: 200 }],
    ['arc', { radius: 200, angle: 360 }],
    ['set_direction', { direction: 'backward' }],
    ['light_color', { color: 'orange' }],
    ...Array(9).fill('end'),
  ]);
  await getBlock(page, 1).hover();
  await page.mouse.wheel(0, 7.5 * (await getBlock(page, 1).boundingBox()).height);
  await saveScreenshot(page, 'builder-nested');
});

test('builder problem list', async ({ page }) => {
  await openBuilder(page, PROGRAMS['many-problems']);
  await getButton(page, '3 more problems').click();
  await saveScreenshot(page, 'builder-problem-list');
});

test('builder number out of range', async ({ page }) => {
  await openBuilder(page, ['start', 'forward', 'end']);
  await getBlock(page, 2).click();
  await page.getByRole('textbox', { name: 'Distance' }).fill('900');
  await saveScreenshot(page, 'builder-sheet-out-of-range');
});

test('builder locked', async ({ page }) => {
  await openBuilder(page, SQUARE_DANCE, {
    source: 'code',
    editedCode: 'import car\n',
    name: 'A very long name for one short program!!',
  });
  await getButton(page, 'Scan').click();
  await saveScreenshot(page, 'builder-locked');
});

test('builder dragging', async ({ page }) => {
  await openBuilder(page, SQUARE_DANCE);
  const { x, y, rowHeight } = await liftBlock(page, 3);
  await page.mouse.move(x, y + rowHeight * 1.2, { steps: 5 });
  await saveScreenshot(page, 'builder-dragging');
});

test('builder swiping', async ({ page }) => {
  await openBuilder(page, SQUARE_DANCE);
  await slideBlock(page, 2);
  await saveScreenshot(page, 'builder-swiping');
  await page.mouse.up();
  await saveScreenshot(page, 'builder-removed');
});

test('builder full', async ({ page }) => {
  await openBuilder(page, ['start', ...Array(198).fill('forward'), 'end']);
  await getBlock(page, 2).click();
  await getButton(page, 'Duplicate').click();
  await saveScreenshot(page, 'builder-full');
});
