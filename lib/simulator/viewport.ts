import { CELL_SIZE_CM, type Cell } from './grid';
import type { Point } from './kinematics';

/** Enough for the largest single move, a full circle of radius 200 cm. */
export const MAX_AREA_CELL_COUNT = 32;
const MARGIN_CELL_COUNT = 1;

/** An inclusive range of cells. */
export type Area = Record<'minColumn' | 'maxColumn' | 'minRow' | 'maxRow', number>;

export const START_AREA: Area = { minColumn: -2, maxColumn: 2, minRow: -1, maxRow: 3 };

export interface Size {
  width: number;
  height: number;
}

/** Maps the mat to a view of the given size. `scale` is in dp per cm. */
export interface Camera extends Size {
  center: Point;
  scale: number;
}

/** Grows a range to hold `index` and its margin. At the size limit, the far end follows. */
function expandRange(min: number, max: number, index: number): [number, number] {
  const low = index - MARGIN_CELL_COUNT;
  const high = index + MARGIN_CELL_COUNT;
  if (low < min) return [low, Math.min(max, low + MAX_AREA_CELL_COUNT - 1)];
  if (high > max) return [Math.max(min, high - MAX_AREA_CELL_COUNT + 1), high];
  return [min, max];
}

/** Returns `area` itself if it already holds `cell` and its margin. */
export function expandArea(area: Area, cell: Cell): Area {
  const [minColumn, maxColumn] = expandRange(area.minColumn, area.maxColumn, cell.column);
  const [minRow, maxRow] = expandRange(area.minRow, area.maxRow, cell.row);
  const isUnchanged =
    minColumn === area.minColumn &&
    maxColumn === area.maxColumn &&
    minRow === area.minRow &&
    maxRow === area.maxRow;
  return isUnchanged ? area : { minColumn, maxColumn, minRow, maxRow };
}

/** The cells of `area` in reading order: the farthest row first, each from left to right. */
export function listCellRows({ minColumn, maxColumn, minRow, maxRow }: Area): Cell[][] {
  return Array.from({ length: maxRow - minRow + 1 }, (_, rowOffset) =>
    Array.from({ length: maxColumn - minColumn + 1 }, (_, columnOffset) => ({
      column: minColumn + columnOffset,
      row: maxRow - rowOffset,
    })),
  );
}

export function fitCamera(area: Area, { width, height }: Size): Camera {
  'worklet';
  const widthCm = (area.maxColumn - area.minColumn + 1) * CELL_SIZE_CM;
  const heightCm = (area.maxRow - area.minRow + 1) * CELL_SIZE_CM;
  const center = {
    x: ((area.minColumn + area.maxColumn) / 2) * CELL_SIZE_CM,
    y: ((area.minRow + area.maxRow) / 2) * CELL_SIZE_CM,
  };
  return { width, height, center, scale: Math.min(width / widthCm, height / heightCm) };
}

/** Converts a point of the mat to dp from the view's top left corner. */
export function projectPoint({ width, height, center, scale }: Camera, point: Point): Point {
  'worklet';
  return {
    x: width / 2 + (point.x - center.x) * scale,
    y: height / 2 - (point.y - center.y) * scale,
  };
}

/** The inverse of `projectPoint`. */
export function unprojectPoint({ width, height, center, scale }: Camera, point: Point): Point {
  'worklet';
  return {
    x: center.x + (point.x - width / 2) / scale,
    y: center.y - (point.y - height / 2) / scale,
  };
}
