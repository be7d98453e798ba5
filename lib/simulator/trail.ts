import type { LightColor } from '../cards/card-def';
import type { Point } from './kinematics';

export const MAX_STROKE_COUNT = 80;
export const MAX_STROKE_POINT_COUNT = 24;
const TOLERANCE_CM = 0.3;

/** A polyline of one color. Only the last stroke of a trail changes. */
export interface Stroke {
  /** One more than the id of the previous stroke. */
  id: number;
  /** Null while the lights are off. */
  color: LightColor | null;
  points: readonly Point[];
}

export type Trail = readonly Stroke[];

/** Whether the move `from` → `to` leads away from `anchor`, on a line that passes through it. */
function continuesLine(anchor: Point, from: Point, to: Point): boolean {
  const line = { x: from.x - anchor.x, y: from.y - anchor.y };
  const move = { x: to.x - from.x, y: to.y - from.y };
  const offsetCm = Math.abs(line.x * move.y - line.y * move.x) / Math.hypot(move.x, move.y);
  return offsetCm <= TOLERANCE_CM && line.x * move.x + line.y * move.y > 0;
}

/** Adds a move to `trail`. A straight run stays one segment, and the oldest stroke is dropped. */
export function extendTrail(trail: Trail, from: Point, to: Point, color: LightColor | null): Trail {
  if (from.x === to.x && from.y === to.y) return trail;
  const point = { x: to.x, y: to.y };
  const last = trail.at(-1);

  if (last?.color === color) {
    const isStraight = continuesLine(last.points.at(-2)!, from, to);
    const points = [...(isStraight ? last.points.slice(0, -1) : last.points), point];
    if (points.length <= MAX_STROKE_POINT_COUNT)
      return [...trail.slice(0, -1), { ...last, points }];
  }
  const stroke = { id: (last?.id ?? 0) + 1, color, points: [{ x: from.x, y: from.y }, point] };
  return [...trail, stroke].slice(-MAX_STROKE_COUNT);
}

export function findStroke(trail: Trail, strokeId: number): Stroke | undefined {
  return trail[strokeId - (trail[0]?.id ?? 0)];
}
