import type { LightColor } from '../cards/card-def';
import type { Block } from '../program/program';
import { isOverlappingBox } from './boxes';
import { createCar, type Effect } from './car';
import type { Cell } from './grid';
import { advancePose, type MotorPowers, type Pose } from './kinematics';
import { runBlocks } from './run-blocks';
import { extendTrail, type Trail } from './trail';

/** At full speed the car moves 3 mm in this time, which bounds the gap left at a collision. */
const MAX_TIME_STEP_US = 10_000;

export type SimulationEvent =
  | Exclude<Effect, { type: 'sleep' }>
  /** The next step would exceed `maxStepCount`. */
  | { type: 'step-limit' }
  | { type: 'collision'; box: Cell }
  | { type: 'done' };

export interface SimulationSnapshot {
  pose: Pose;
  /** Null while the lights are off. */
  lightColor: LightColor | null;
  trail: Trail;
}

export interface Simulation {
  /**
   * Runs for `durationUs` of simulated time among `boxes`, beginning at most `maxStepCount`
   * steps. It returns early after a `step-limit`, `collision` or `done` event; the last two end
   * the simulation.
   */
  advanceTime: (
    durationUs: number,
    boxes: readonly Cell[],
    maxStepCount?: number,
  ) => SimulationEvent[];
  /** For remote control, after a `remote` event. */
  setMotorPowers: (motorPowers: MotorPowers) => void;
  getSnapshot: () => SimulationSnapshot;
}

/** `blocks` must be a valid program. */
export function createSimulation(blocks: readonly Block[]): Simulation {
  const car = createCar();
  const routine = runBlocks(car, blocks);
  let trail: Trail = [];
  /** The unfinished effect: a partly elapsed sleep, or a step that the limit held back. */
  let effect: Effect | null = null;

  const getLightColor = (): LightColor | null => (car.areLightsOn ? car.lightColor : null);

  /** Returns the box that blocks the move, in which case the car stays where it is. */
  function moveCar(durationUs: number): Cell | undefined {
    const pose = advancePose(car.pose, car.motorPowers, durationUs);
    const box = car.boxes.find((cell) => isOverlappingBox(pose, cell));
    if (box) return box;
    trail = extendTrail(trail, car.pose, pose, getLightColor());
    car.pose = pose;
    car.timeUs += durationUs;
    return undefined;
  }

  function advanceTime(
    durationUs: number,
    boxes: readonly Cell[],
    maxStepCount = Infinity,
  ): SimulationEvent[] {
    const events: SimulationEvent[] = [];
    const endTimeUs = car.timeUs + durationUs;
    let stepCount = 0;
    car.boxes = boxes;

    while (car.timeUs < endTimeUs) {
      effect ??= routine.next().value ?? null;
      if (!effect) return [...events, { type: 'done' }];

      if (effect.type === 'sleep') {
        const timeStepUs = Math.min(effect.durationUs, endTimeUs - car.timeUs, MAX_TIME_STEP_US);
        const box = moveCar(timeStepUs);
        if (box) return [...events, { type: 'collision', box }];
        const remainingUs: number = effect.durationUs - timeStepUs;
        effect = remainingUs > 0 ? { type: 'sleep', durationUs: remainingUs } : null;
      } else if (effect.type === 'step' && ++stepCount > maxStepCount) {
        return [...events, { type: 'step-limit' }];
      } else {
        events.push(effect);
        effect = null;
      }
    }
    return events;
  }

  return {
    advanceTime,
    setMotorPowers: (motorPowers) => {
      car.motorPowers = motorPowers;
    },
    getSnapshot: () => ({ pose: car.pose, lightColor: getLightColor(), trail }),
  };
}
