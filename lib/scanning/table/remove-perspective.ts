import { getQuadArea, getQuadCenter } from '../../aruco/geometry';
import type { Point } from '../../aruco/types';
import type { CardView } from './identify-card-faces';

/** In marker areas. Keeps the fit flat across a single row, where the markers say nothing. */
const SLOPE_REGULARIZATION = 0.5;

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The means of x * x, x * y and y * y. */
function getMoments(vectors: Point[]): { xx: number; xy: number; yy: number } {
  return {
    xx: getMean(vectors.map(({ x }) => x * x)),
    xy: getMean(vectors.map(({ x, y }) => x * y)),
    yy: getMean(vectors.map(({ y }) => y * y)),
  };
}

function mapCorners(cards: CardView[], mapPoint: (point: Point) => Point): CardView[] {
  return cards.map(({ corners: [a, b, c, d], ...card }) => ({
    ...card,
    corners: [mapPoint(a), mapPoint(b), mapPoint(c), mapPoint(d)],
  }));
}

function moveOriginToCenter(cards: CardView[]): CardView[] {
  const centers = cards.map(({ corners }) => getQuadCenter(corners));
  const origin = { x: getMean(centers.map(({ x }) => x)), y: getMean(centers.map(({ y }) => y)) };
  return mapCorners(cards, ({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
}

/**
 * Under perspective, the cube root of a plane's area scale is linear in the frame coordinates.
 * Dividing by a least-squares fit of it makes the table's parallel lines parallel again.
 */
function equalizeScale(cards: CardView[]): CardView[] {
  const samples = cards.map(({ corners, face }) => ({
    ...getQuadCenter(corners),
    scale: Math.cbrt(getQuadArea(corners) / face.markerSide ** 2),
  }));
  const meanScale = getMean(samples.map(({ scale }) => scale));
  const xScale = getMean(samples.map(({ x, scale }) => (x * scale) / meanScale));
  const yScale = getMean(samples.map(({ y, scale }) => (y * scale) / meanScale));
  const ridge = SLOPE_REGULARIZATION * getMean(cards.map(({ corners }) => getQuadArea(corners)));
  const { xx, xy, yy } = getMoments(samples);
  const determinant = (xx + ridge) * (yy + ridge) - xy * xy;
  const slopeX = ((yy + ridge) * xScale - xy * yScale) / determinant;
  const slopeY = ((xx + ridge) * yScale - xy * xScale) / determinant;
  return mapCorners(cards, ({ x, y }) => {
    const scale = 1 + slopeX * x + slopeY * y;
    return { x: x / scale, y: y / scale };
  });
}

/** Applies the linear map that turns the markers into squares of their printed size. */
function restoreSquares(cards: CardView[]): CardView[] {
  // Scaled so that the moments of a true square's two diagonals are the identity matrix.
  const diagonals = cards.flatMap(({ corners: [a, b, c, d], face: { markerSide } }) => [
    { x: (c.x - a.x) / markerSide, y: (c.y - a.y) / markerSide },
    { x: (d.x - b.x) / markerSide, y: (d.y - b.y) / markerSide },
  ]);
  const { xx, xy, yy } = getMoments(diagonals);
  const shear = xy / xx;
  return mapCorners(cards, ({ x, y }) => ({
    x: x / Math.sqrt(xx),
    y: (y - shear * x) / Math.sqrt(yy - shear * xy),
  }));
}

/** Converts `corners` from frame pixels to millimetres on the table, at an arbitrary rotation. */
export function removePerspective(cards: CardView[]): CardView[] {
  return restoreSquares(equalizeScale(moveOriginToCenter(cards)));
}
