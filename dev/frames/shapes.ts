import type { Shape } from './canvas';

export const PAPER_VALUE = 0.9;
export const INK_VALUE = 0.12;

/** A square of `cells` (true = white) with sides of `sideLength`. */
export function createGridShape(
  cells: boolean[][],
  sideLength: number,
  inkValue = INK_VALUE,
): Shape {
  const getIndex = (offset: number): number =>
    Math.floor((offset / sideLength + 0.5) * cells.length);
  return {
    width: sideLength,
    height: sideLength,
    getValue: (x, y) => (cells[getIndex(y)]?.[getIndex(x)] ? PAPER_VALUE : inkValue),
  };
}

export function createRectangleShape(width: number, height: number, value: number): Shape {
  return { width, height, getValue: () => value };
}
