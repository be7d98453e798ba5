import type { RemoteMode } from './parse-report';
import type { CloseReason, RunEvent } from './run-event';

const MAX_OUTPUT_LINE_COUNT = 200;

export type RunFailure =
  /** `line` is 1-based, or null if the error belongs to no line. */
  | { type: 'program'; line: number | null; text: string }
  | { type: Exclude<CloseReason, 'requested'> };

export type RunPhase = 'idle' | 'sending' | 'running' | 'stopping' | 'done' | 'stopped' | 'error';

export interface RunState {
  phase: RunPhase;
  programId: string | null;
  /** 0 to 1. */
  uploadFraction: number;
  /** The 1-based position of the executing block. */
  activeStep: number | null;
  /** The latest `LINE` report. It locates `activeStep` when several lines have that marker. */
  reportedLine: number | null;
  /** The latest iteration of each `for` loop, by the loop's step. */
  loopIterations: Readonly<Record<number, number>>;
  /** Set while the robot accepts `DRIVE`. */
  remoteMode: RemoteMode | null;
  /** The last `MAX_OUTPUT_LINE_COUNT` lines of `print()` output. */
  outputLines: readonly string[];
  /** Set in the `error` phase. */
  failure: RunFailure | null;
}

const NO_PROGRESS = {
  activeStep: null,
  reportedLine: null,
  loopIterations: {},
  remoteMode: null,
} as const;

export const IDLE_RUN: RunState = {
  ...NO_PROGRESS,
  phase: 'idle',
  programId: null,
  uploadFraction: 0,
  outputLines: [],
  failure: null,
};

/** True while the robot may be moving, or about to. */
export function isRunActive(phase: RunPhase): boolean {
  return phase === 'sending' || phase === 'running' || phase === 'stopping';
}

export function createSendingRun(programId: string): RunState {
  return { ...IDLE_RUN, phase: 'sending', programId };
}

function failRun(state: RunState, failure: RunFailure): RunState {
  return { ...state, ...NO_PROGRESS, phase: 'error', failure };
}

/** Returns `state` itself for an event that changes nothing, such as a repeated status. */
export function reduceRun(state: RunState, event: RunEvent): RunState {
  if (!isRunActive(state.phase)) return state;

  switch (event.type) {
    case 'upload-progress':
      return { ...state, uploadFraction: event.fraction };
    case 'started':
      return { ...state, phase: 'running' };
    case 'step': {
      const activeStep = event.step === 0 ? null : event.step;
      return activeStep === state.activeStep ? state : { ...state, activeStep };
    }
    case 'line':
      return { ...state, reportedLine: event.line };
    case 'loop':
      return {
        ...state,
        loopIterations: { ...state.loopIterations, [event.step]: event.iteration },
      };
    case 'remote':
      return state.remoteMode ? state : { ...state, ...NO_PROGRESS, remoteMode: event.mode };
    case 'print':
      return {
        ...state,
        outputLines: [...state.outputLines, event.text].slice(-MAX_OUTPUT_LINE_COUNT),
      };
    case 'stop-requested':
      return { ...state, phase: 'stopping' };
    case 'stop':
      return { ...state, ...NO_PROGRESS, phase: 'stopped' };
    case 'done':
      return { ...state, ...NO_PROGRESS, phase: 'done' };
    case 'error':
      return failRun(state, { type: 'program', line: event.line || null, text: event.text });
    case 'closed':
      return event.reason === 'requested' ? IDLE_RUN : failRun(state, { type: event.reason });
  }
}
