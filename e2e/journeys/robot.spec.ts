import type { Page } from '@playwright/test';
import { buildProgram, type BlockSpec } from '../../test/block-builders';
import { REMEMBERED_CAR } from '../../test/robot/fake-cars';
import { expect, getButton, openApp, test } from '../support/app';

async function runBlocks(page: Page, specs: BlockSpec[]) {
  const program = buildProgram(specs);
  await openApp(page, `/program/${program.id}/run`, { programs: [program], robot: REMEMBERED_CAR });
  await getButton(page, 'Run').click();
}

function getLastDrive(page: Page) {
  return page.evaluate(() =>
    standIns.robotLink.getLog().writes.findLast((write) => write.startsWith('DRIVE')),
  );
}

async function getEdgePoint(page: Page, testId: string, edge: 'top' | 'bottom') {
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  return { x: x + width / 2, y: edge === 'top' ? y + 10 : y + height - 10 };
}

test('no button takes the position of Stop when a run ends', async ({ page }) => {
  await runBlocks(page, ['start', 'repeat_forever', 'beep', 'end', 'end']);
  const stopBox = await getButton(page, 'Stop').boundingBox();

  await getButton(page, 'Stop').click();

  const runAgainBox = await getButton(page, 'Run again').boundingBox();
  expect(stopBox.height).toBe(88);
  expect(runAgainBox.y + runAgainBox.height).toBeLessThan(stopBox.y);
});

test('the joystick drives until it is released', async ({ page }) => {
  await runBlocks(page, ['start', 'rc_mode', 'end']);
  await page.getByTestId('joystick').hover();
  const { x, y } = await getEdgePoint(page, 'joystick', 'top');

  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 5 });
  await expect.poll(() => getLastDrive(page)).toBe('DRIVE 100 100');

  await page.mouse.up();
  await expect.poll(() => getLastDrive(page)).toBe('DRIVE 0 0');
});

test('two fingers hold both levers at once', async ({ page }) => {
  await runBlocks(page, ['start', 'tank_mode', 'end']);
  await page.getByTestId('left-lever').hover();
  const touchPoints = [
    { id: 1, ...(await getEdgePoint(page, 'left-lever', 'top')) },
    { id: 2, ...(await getEdgePoint(page, 'right-lever', 'bottom')) },
  ];
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: touchPoints.map((point) => ({ ...point, x: point.x + 20 })),
  });
  await expect.poll(() => getLastDrive(page)).toBe('DRIVE 100 -100');

  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => getLastDrive(page)).toBe('DRIVE 0 0');
});
