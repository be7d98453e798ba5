import type { Point } from '../../lib/aruco/types';

/** A row-major 3 x 3 projective matrix. */
export type Transform = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the transform that applies `inner` first and `outer` second. */
export function composeTransforms(outer: Transform, inner: Transform): Transform {
  const [a, b, c, d, e, f, g, h, i] = inner;
  const multiplyRow = (x: number, y: number, z: number): [number, number, number] => [
    x * a + y * d + z * g,
    x * b + y * e + z * h,
    x * c + y * f + z * i,
  ];
  return [
    ...multiplyRow(outer[0], outer[1], outer[2]),
    ...multiplyRow(outer[3], outer[4], outer[5]),
    ...multiplyRow(outer[6], outer[7], outer[8]),
  ];
}

/** Returns the adjugate, which equals the inverse up to a scale that projection removes. */
export function invertTransform([a, b, c, d, e, f, g, h, i]: Transform): Transform {
  return [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
}

export function projectPoint([a, b, c, d, e, f, g, h, i]: Transform, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** Scales, rotates clockwise, then moves the origin to `center`. */
export function createPlacement(center: Point, scale = 1, rotationDegrees = 0): Transform {
  const cosine = scale * Math.cos(toRadians(rotationDegrees));
  const sine = scale * Math.sin(toRadians(rotationDegrees));
  return [cosine, -sine, center.x, sine, cosine, center.y, 0, 0, 1];
}

export interface Tilt {
  degrees: number;
  /** Direction of the rotation axis in the frame; 0 is horizontal. */
  axisDegrees: number;
}

/** Tilts the frame's plane about `pivot`, as a pinhole camera of `focalLength` pixels sees it. */
export function createTilt(pivot: Point, tilt: Tilt, focalLength: number): Transform {
  const angle = toRadians(tilt.degrees);
  const perspective: Transform = [
    1,
    0,
    0,
    0,
    Math.cos(angle),
    0,
    0,
    -Math.sin(angle) / focalLength,
    1,
  ];
  const axisToFrame = createPlacement(pivot, 1, tilt.axisDegrees);
  return composeTransforms(
    axisToFrame,
    composeTransforms(perspective, invertTransform(axisToFrame)),
  );
}
