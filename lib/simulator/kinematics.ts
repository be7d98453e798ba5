// The defaults of firmware/config.py.
export const FULL_SPEED_CM_PER_SECOND = 30;
export const FULL_SPEED_DEGREES_PER_SECOND = 240;
export const US_PER_SECOND = 1_000_000;

/** Centimeters from the start point: `x` to the right of the start heading, `y` along it. */
export interface Point {
  x: number;
  y: number;
}

export interface Pose extends Point {
  /** Degrees clockwise from the start heading. It does not wrap, so it can be interpolated. */
  heading: number;
}

/** Percent of full speed, from -100 to 100. */
export interface MotorPowers {
  left: number;
  right: number;
}

export const START_POSE: Pose = { x: 0, y: 0, heading: 0 };
export const MOTORS_OFF: MotorPowers = { left: 0, right: 0 };

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** Returns the point `distanceCm` from `point` in the direction `heading`. */
export function translatePoint(point: Point, heading: number, distanceCm: number): Point {
  'worklet';
  const radians = convertToRadians(heading);
  return {
    x: point.x + distanceCm * Math.sin(radians),
    y: point.y + distanceCm * Math.cos(radians),
  };
}

/** Integrates a differential drive exactly, so the result does not depend on the time step. */
export function advancePose(pose: Pose, { left, right }: MotorPowers, durationUs: number): Pose {
  const seconds = durationUs / US_PER_SECOND;
  const arcLengthCm = ((left + right) / 200) * FULL_SPEED_CM_PER_SECOND * seconds;
  const angle = ((left - right) / 200) * FULL_SPEED_DEGREES_PER_SECOND * seconds;
  const halfAngleRadians = convertToRadians(angle / 2);
  const chordRatio = angle === 0 ? 1 : Math.sin(halfAngleRadians) / halfAngleRadians;
  return {
    ...translatePoint(pose, pose.heading + angle / 2, arcLengthCm * chordRatio),
    heading: pose.heading + angle,
  };
}
