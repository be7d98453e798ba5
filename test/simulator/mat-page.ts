import type { Page } from '@playwright/test';
import { getCellCenter, type Cell } from '../../lib/simulator/grid';
import { fitCamera, projectPoint, START_AREA } from '../../lib/simulator/viewport';

export const TEST_DRIVE_URL = '/program/program-1/test-drive';

export function getMat(page: Page) {
  return page.getByRole('img', { name: /^Play mat/ });
}

/** Taps a square of a mat that has not zoomed out yet. */
export async function tapCell(page: Page, cell: Cell) {
  const camera = fitCamera(START_AREA, await getMat(page).boundingBox());
  await getMat(page).click({ position: projectPoint(camera, getCellCenter(cell)) });
}
