import { getCard } from '../cards/deck';
import type { Block } from '../program/program';
import type { RemoteMode } from '../robot/parse-report';
import type { Tone } from './car';
import { OBSTACLE_DISTANCE_CM, OBSTACLE_MODE_CARD_IDS } from './drivetrain';
import { START_CELL, type Cell } from './grid';
import { START_POSE } from './kinematics';
import type { SimulationEvent, SimulationSnapshot } from './simulation';
import { expandArea, START_AREA, type Area } from './viewport';

export type TestDrivePhase = 'ready' | 'playing' | 'paused' | 'done' | 'collided';

/** The part of the state that a restart resets. */
export interface DriveState extends SimulationSnapshot {
  phase: TestDrivePhase;
  /** The part of the mat to keep in view. */
  area: Area;
  activeBlock: Block | null;
  /** The latest iteration of each Repeat block, by its step. */
  loopIterations: Readonly<Record<number, number>>;
  /** How many more steps may begin before playback pauses; Infinity unless stepping. */
  allowedStepCount: number;
  isBetweenSteps: boolean;
  /** The block that last set the car moving, which is the one that a collision names. */
  movingBlock: Block | null;
  /** The range of the latest block that reads the distance sensor; 0 before the first. */
  sensorRangeCm: number;
  /** `count` makes a repeated tone a change. */
  lastTone: { tone: Tone; count: number } | null;
  remoteMode: RemoteMode | null;
  collidedBox: Cell | null;
}

export function createDriveState(boxes: readonly Cell[]): DriveState {
  return {
    phase: 'ready',
    pose: START_POSE,
    lightColor: null,
    trail: [],
    // The start cell comes last, so that distant boxes cannot move the car out of view.
    area: [...boxes, START_CELL].reduce(expandArea, START_AREA),
    activeBlock: null,
    loopIterations: {},
    allowedStepCount: 0,
    isBetweenSteps: true,
    movingBlock: null,
    sensorRangeCm: 0,
    lastTone: null,
    remoteMode: null,
    collidedBox: null,
  };
}

export function hasEnded(phase: TestDrivePhase): boolean {
  return phase === 'done' || phase === 'collided';
}

function isMovingBlock({ cardId }: Block): boolean {
  return cardId === 'go' || getCard(cardId).category === 'movement';
}

function getSensorRangeCm({ cardId, params }: Block): number | null {
  if (OBSTACLE_MODE_CARD_IDS.includes(cardId)) return OBSTACLE_DISTANCE_CM;
  const readsSensor = getCard(cardId).category === 'control' && 'distance' in params;
  return readsSensor ? Number(params.distance) : null;
}

const NO_PROGRESS = { activeBlock: null, loopIterations: {}, remoteMode: null } as const;

export function reduceDrive(
  state: DriveState,
  event: SimulationEvent,
  blocks: readonly Block[],
): DriveState {
  switch (event.type) {
    case 'step': {
      const block = blocks[event.step - 1]!;
      return {
        ...state,
        activeBlock: block,
        loopIterations: event.iteration
          ? { ...state.loopIterations, [event.step]: event.iteration }
          : state.loopIterations,
        allowedStepCount: state.allowedStepCount - 1,
        isBetweenSteps: false,
        movingBlock: isMovingBlock(block) ? block : state.movingBlock,
        sensorRangeCm: getSensorRangeCm(block) ?? state.sensorRangeCm,
      };
    }
    case 'step-limit':
      return { ...state, phase: 'paused', isBetweenSteps: true };
    case 'tone':
      return { ...state, lastTone: { tone: event.tone, count: (state.lastTone?.count ?? 0) + 1 } };
    case 'remote':
      // In a valid program the Mode card directly follows Start.
      return { ...state, ...NO_PROGRESS, remoteMode: event.mode, movingBlock: blocks[1]! };
    case 'collision':
      return { ...state, ...NO_PROGRESS, phase: 'collided', collidedBox: event.box };
    case 'done':
      return { ...state, ...NO_PROGRESS, phase: 'done' };
  }
}

/** The marks that a block list shows for a drive. */
export interface DriveProgress {
  activePosition: number | null;
  errorPosition: number | null;
  loopIterations: DriveState['loopIterations'];
}

export function getDriveProgress(state: DriveState): DriveProgress {
  return {
    activePosition: state.activeBlock?.position ?? null,
    errorPosition: state.phase === 'collided' ? state.movingBlock!.position : null,
    loopIterations: state.loopIterations,
  };
}
