import { buildProgram } from '../../test/block-builders';
import { getMat, tapCell, TEST_DRIVE_URL } from '../../test/simulator/mat-page';
import { expect, getButton, openApp, test } from '../support/app';

const SQUARE = buildProgram(['start', 'repeat', 'forward', 'turn_right', 'end', 'end']);

/** The center of the drawn car, in squares from its position at the first call. */
async function trackCar(page) {
  const getCenter = async () => {
    const { x, y, width, height } = await page.getByTestId('mat-car').boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const { width, height } = await getMat(page).boundingBox();
  const squareSize = Math.min(width, height) / 5;
  const start = await getCenter();
  return async () => {
    const { x, y } = await getCenter();
    return { right: (x - start.x) / squareSize, ahead: (start.y - y) / squareSize };
  };
}

test('a square ends where it started', async ({ page }) => {
  await openApp(page, '/program/program-1', { programs: [SQUARE] });
  await getButton(page, 'Test drive').click();
  await getButton(page, 'Play').click({ trial: true });
  const getCarOffset = await trackCar(page);

  await getButton(page, 'Play').click();

  await expect
    .poll(async () => (await getCarOffset()).right, { intervals: [100] })
    .toBeGreaterThan(1);
  await expect(page.getByText('The car is on the start square.')).toBeVisible();
  await expect
    .poll(getCarOffset)
    .toEqual({ right: expect.closeTo(0, 1), ahead: expect.closeTo(0, 1) });
});

test('the car stops at a box, and the block is named', async ({ page }) => {
  await openApp(page, TEST_DRIVE_URL, { programs: [SQUARE] });
  await tapCell(page, { column: 0, row: 2 });
  const getCarOffset = await trackCar(page);

  await getButton(page, 'Play').click();

  await expect(page.getByText('Bump! Forward hit a box')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Block 3: .*has a problem/ })).toBeVisible();
  await expect
    .poll(getCarOffset)
    .toEqual({ right: expect.closeTo(0, 1), ahead: expect.closeTo(1.1, 1) });
});
