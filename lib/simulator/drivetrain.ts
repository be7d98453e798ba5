// The counterpart of firmware/drivetrain.py. Angles are in degrees, clockwise.
import { measureDistanceCm } from './boxes';
import type { Car, Routine } from './car';
import {
  convertToRadians,
  FULL_SPEED_CM_PER_SECOND,
  FULL_SPEED_DEGREES_PER_SECOND,
  MOTORS_OFF,
  US_PER_SECOND,
  type MotorPowers,
} from './kinematics';

/** The modes in which Forward and Go react to a box within `OBSTACLE_DISTANCE_CM`. */
export const OBSTACLE_MODE_CARD_IDS: readonly (string | null)[] = ['patrol', 'careful_mode'];
export const OBSTACLE_DISTANCE_CM = 15;
const POLL_INTERVAL_US = 10_000;
const HALF_WHEEL_TRACK_CM =
  FULL_SPEED_CM_PER_SECOND / convertToRadians(FULL_SPEED_DEGREES_PER_SECOND);

export function convertToUs(seconds: number): number {
  return Math.round(seconds * US_PER_SECOND);
}

function getDriveDurationUs(distanceCm: number, speed: number): number {
  return convertToUs(distanceCm / ((FULL_SPEED_CM_PER_SECOND * speed) / 100));
}

function normalizeAngle(angle: number): number {
  return ((angle % 360) + 360) % 360;
}

function resumeDriving(car: Car): void {
  if (car.isDriving) car.motorPowers = { left: car.speed, right: car.speed };
}

export function setSpeed(car: Car, speed: number): void {
  car.speed = speed;
  resumeDriving(car);
}

export function startDriving(car: Car): void {
  car.isDriving = true;
  resumeDriving(car);
}

export function stopDriving(car: Car): void {
  car.isDriving = false;
  car.motorPowers = MOTORS_OFF;
}

export function detectObstacle(car: Car, distanceCm: number): boolean {
  return measureDistanceCm(car.pose, car.boxes) <= distanceCm;
}

function* runMotors(car: Car, motorPowers: MotorPowers, durationUs: number): Routine {
  car.motorPowers = motorPowers;
  yield { type: 'sleep', durationUs };
  stopDriving(car);
}

/** Turns on the spot. A negative `angle` turns left. */
export function* turnBy(car: Car, angle: number): Routine {
  const power = Math.sign(angle) * car.speed;
  const degreesPerSecond = (FULL_SPEED_DEGREES_PER_SECOND * car.speed) / 100;
  const durationUs = convertToUs(Math.abs(angle) / degreesPerSecond);
  yield* runMotors(car, { left: power, right: -power }, durationUs);
  car.reckonedHeading = normalizeAngle(car.reckonedHeading + angle);
}

/** Turns the shorter way to `heading`. A half turn goes right. */
export function* turnTo(car: Car, heading: number): Routine {
  const angle = normalizeAngle(heading - car.reckonedHeading);
  yield* turnBy(car, angle <= 180 ? angle : angle - 360);
}

/** Returns the part of `durationUs` that is left when the car is no longer driving. */
function* waitWhileDriving(car: Car, durationUs: number): Routine<number> {
  const isPolling = OBSTACLE_MODE_CARD_IDS.includes(car.modeCardId);
  let remainingUs = durationUs;
  while (car.isDriving && remainingUs > 0) {
    if (!isPolling || !detectObstacle(car, OBSTACLE_DISTANCE_CM)) {
      const sleepUs = isPolling ? Math.min(remainingUs, POLL_INTERVAL_US) : remainingUs;
      yield { type: 'sleep', durationUs: sleepUs };
      remainingUs -= sleepUs;
    } else if (car.modeCardId === 'patrol') {
      yield* turnBy(car, 180);
      startDriving(car);
    } else {
      stopDriving(car);
    }
  }
  return remainingUs;
}

/** Waits for `durationUs`, plus the time of any patrol turn that falls within it. */
export function* waitUs(car: Car, durationUs: number): Routine {
  const remainingUs = yield* waitWhileDriving(car, durationUs);
  yield { type: 'sleep', durationUs: remainingUs };
}

export function* waitUntilClear(car: Car, distanceCm: number): Routine {
  car.motorPowers = MOTORS_OFF;
  while (detectObstacle(car, distanceCm)) yield { type: 'sleep', durationUs: POLL_INTERVAL_US };
  resumeDriving(car);
}

export function* driveForward(car: Car, distanceCm: number): Routine {
  startDriving(car);
  yield* waitWhileDriving(car, getDriveDurationUs(distanceCm, car.speed));
  stopDriving(car);
}

export function* driveBackward(car: Car, distanceCm: number): Routine {
  const durationUs = getDriveDurationUs(distanceCm, car.speed);
  yield* runMotors(car, { left: -car.speed, right: -car.speed }, durationUs);
}

/** Drives along a circle. A negative `angle` curves left. */
export function* driveArc(car: Car, radiusCm: number, angle: number): Routine {
  const ratio = (Math.sign(angle) * HALF_WHEEL_TRACK_CM) / radiusCm;
  // The car's center slows down when the outer wheel would exceed full power.
  const speed = Math.min(car.speed, 100 / (1 + Math.abs(ratio)));
  const durationUs = getDriveDurationUs(radiusCm * convertToRadians(Math.abs(angle)), speed);
  yield* runMotors(car, { left: speed * (1 + ratio), right: speed * (1 - ratio) }, durationUs);
  car.reckonedHeading = normalizeAngle(car.reckonedHeading + angle);
}
