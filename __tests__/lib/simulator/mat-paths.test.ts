import { createGridPath, createPolylinePath } from '@/lib/simulator/mat-paths';
import { fitCamera } from '@/lib/simulator/viewport';

// Two columns and two rows, 60 dp each, with the start square at the bottom left.
const CAMERA = fitCamera(
  { minColumn: 0, maxColumn: 1, minRow: 0, maxRow: 1 },
  { width: 130, height: 120 },
);

test('grid lines lie on the edges of the squares', () => {
  expect(createGridPath(CAMERA)).toBe(
    'M5.0 0V120M65.0 0V120M125.0 0V120M0 0.0H130M0 60.0H130M0 120.0H130',
  );
});

test('a path ahead of the start leads up the view', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0, y: 15 },
  ];
  expect(createPolylinePath(CAMERA, points)).toBe('M35.0 90.0L35.0 30.0');
});
