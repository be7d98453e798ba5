import { createGridPath, createPolylinePath } from '@/lib/simulator/mat-paths';
import { fitCamera } from '@/lib/simulator/viewport';

// Two columns and two rows, 60 dp each, with the start square at the bottom left.
const CAMERA = fitCamera(
  { minColumn: 0, maxColumn: 1, minRow: 0, maxRow: 1 },
  { width: 130, height: 120 },
);

test('the grid stripes lie on the edges of every second column and row', () => {
  expect(createGridPath(CAMERA)).toBe(
    'M-115.0 -2h60.0V122h-60.0ZM5.0 -2h60.0V122h-60.0ZM125.0 -2h60.0V122h-60.0Z' +
      'M-2 -60.0v60.0H132v-60.0ZM-2 60.0v60.0H132v-60.0Z',
  );
});

test('a path ahead of the start leads up the view', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0, y: 15 },
  ];
  expect(createPolylinePath(CAMERA, points)).toBe('M35.0 90.0L35.0 30.0');
});
