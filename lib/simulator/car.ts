import type { LightColor } from '../cards/card-def';
import type { RemoteMode } from '../robot/parse-report';
import type { Cell } from './grid';
import { MOTORS_OFF, START_POSE, type MotorPowers, type Pose } from './kinematics';

export type Tone = 'horn' | 'beep';

/** What a running program asks of the simulation. Time passes only during a `sleep`. */
export type Effect =
  | { type: 'sleep'; durationUs: number }
  /** `iteration` is 1-based and is set for a Repeat block. */
  | { type: 'step'; step: number; iteration?: number }
  | { type: 'tone'; tone: Tone }
  | { type: 'remote'; mode: RemoteMode };

/** A resumable part of a program; the counterpart of a blocking function in the firmware. */
export type Routine<Result = void> = Generator<Effect, Result, void>;

/** The mutable state of one simulated drive. */
export interface Car {
  // Written by the simulation.
  timeUs: number;
  pose: Pose;
  boxes: readonly Cell[];

  // Written by the program.
  motorPowers: MotorPowers;
  /** The id of the program's Mode card. */
  modeCardId: string | null;
  speed: number;
  /** True from Go until a Movement card, and during Forward. */
  isDriving: boolean;
  /** The sum of the completed turns, from 0 to 360. Unlike `pose.heading`, it is exact. */
  reckonedHeading: number;
  lightColor: LightColor;
  areLightsOn: boolean;
  lastStepTimeUs: number;
}

export function createCar(): Car {
  return {
    timeUs: 0,
    pose: START_POSE,
    boxes: [],
    motorPowers: MOTORS_OFF,
    modeCardId: null,
    speed: 50,
    isDriving: false,
    reckonedHeading: 0,
    lightColor: 'white',
    areLightsOn: false,
    lastStepTimeUs: -Infinity,
  };
}
