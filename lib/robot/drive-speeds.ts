import { MAX_DRIVE_SPEED } from './protocol';

/** A fraction of a control's travel: -1 to 1, with right and up positive. */
export interface Deflection {
  x: number;
  y: number;
}

export const NO_DEFLECTION: Deflection = { x: 0, y: 0 };

const DEAD_ZONE = 0.12;
/** Below 1, so that a full sideways push turns the car slowly enough to aim. */
const STEERING_GAIN = 0.6;

function toSpeed(fraction: number): number {
  return Math.round(fraction * MAX_DRIVE_SPEED);
}

export function clampToUnitCircle({ x, y }: Deflection): Deflection {
  const scale = Math.max(1, Math.hypot(x, y));
  return { x: x / scale, y: y / scale };
}

export function getLeverSpeed({ y }: Deflection): number {
  return Math.abs(y) < DEAD_ZONE ? 0 : toSpeed(y);
}

export function getJoystickSpeeds({ x, y }: Deflection): [left: number, right: number] {
  if (Math.hypot(x, y) < DEAD_ZONE) return [0, 0];
  const steering = x * STEERING_GAIN;
  const scale = Math.max(1, Math.abs(y) + Math.abs(steering));
  return [toSpeed((y + steering) / scale), toSpeed((y - steering) / scale)];
}
