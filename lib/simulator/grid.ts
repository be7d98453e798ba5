import type { Point } from './kinematics';

export const CELL_SIZE_CM = 15;

/** A square of the mat. The car starts at the center of column 0, row 0, facing row 1. */
export interface Cell {
  column: number;
  row: number;
}

export const START_CELL: Cell = { column: 0, row: 0 };

export function getCellAt({ x, y }: Point): Cell {
  return { column: Math.floor(x / CELL_SIZE_CM + 0.5), row: Math.floor(y / CELL_SIZE_CM + 0.5) };
}

export function getCellCenter({ column, row }: Cell): Point {
  return { x: column * CELL_SIZE_CM, y: row * CELL_SIZE_CM };
}

export function isSameCell(first: Cell, second: Cell): boolean {
  return first.column === second.column && first.row === second.row;
}

export function getCellKey({ column, row }: Cell): string {
  return `${column},${row}`;
}
