import { buildProgram, type BlockSpec } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';
import { getBlock, liftBlock } from '../support/drag-block';

const SQUARE: BlockSpec[] = [
  'start',
  'dash',
  'repeat',
  'forward',
  'turn_right',
  'end',
  'beep',
  'end',
];

function openBuilder(page, specs: BlockSpec[], overrides = {}) {
  return openApp(page, '/program/program-1', { programs: [buildProgram(specs, overrides)] });
}

const PROGRAMS: Record<string, BlockSpec[]> = {
  valid: SQUARE,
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
  nested: [
    'start',
    ...Array(7).fill('repeat'),
    ['repeat_until_obstacle', { distance: 200 }],
    ['arc', { radius: 200, angle: 360 }],
    ['set_direction', { direction: 'backward' }],
    ...Array(9).fill('end'),
  ],
};

for (const [name, specs] of Object.entries(PROGRAMS)) {
  test(`builder ${name}`, async ({ page }) => {
    await openBuilder(page, specs);
    if (name === 'nested') await getBlock(page, 11).hover();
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
    await saveScreenshot(page, `builder-sheet-${cardId}`);
  });
}

test('builder locked', async ({ page }) => {
  await openBuilder(page, SQUARE, {
    source: 'code',
    editedCode: 'import car\n',
    name: 'A very long name for one short program!!',
  });
  await getButton(page, 'Scan').click();
  await saveScreenshot(page, 'builder-locked');
});

test('builder dragging', async ({ page }) => {
  await openBuilder(page, SQUARE);
  const { x, y, rowHeight } = await liftBlock(page, 3);
  await page.mouse.move(x, y + rowHeight * 1.2, { steps: 5 });
  await saveScreenshot(page, 'builder-dragging');
});

test('builder swiping', async ({ page }) => {
  await openBuilder(page, SQUARE);
  await getBlock(page, 2).hover();
  const box = await getBlock(page, 2).boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x - 40, box.y + box.height / 2, { steps: 10 });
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
