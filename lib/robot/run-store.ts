import { createStore, type StoreApi } from 'zustand/vanilla';
import { canRunProgram } from '../program/can-run-program';
import type { Program } from '../program/program';
import { getProgramCode } from '../python/get-program-code';
import type { SystemService } from '../system/system-service';
import type { RobotClient } from './robot-client';
import type { RobotStore } from './robot-store';
import { createSendingRun, IDLE_RUN, isRunActive, reduceRun, type RunState } from './run-state';

type StartRunResult =
  'started' | 'no-robot' | 'already-running' | 'invalid-program' | 'in-background';

export interface RunStoreState {
  run: RunState;
  startRun: (program: Program) => StartRunResult;
  stopRun: () => void;
  /** For leaving the Run screen: stops an active run, or clears the outcome of an ended one. */
  closeRun: () => void;
  /** Speeds are -100 to 100. Ignored unless the run is in remote control. */
  setDriveSpeeds: (left: number, right: number) => void;
}

export type RunStore = StoreApi<RunStoreState>;

export function createRunStore(robot: RobotStore, system: SystemService): RunStore {
  let isInBackground = false;

  function getClient(): RobotClient | null {
    const { connection } = robot.getState();
    return connection.phase === 'connected' ? connection.client : null;
  }

  const store = createStore<RunStoreState>((set, get) => ({
    run: IDLE_RUN,
    startRun: (program) => {
      const client = getClient();
      if (!canRunProgram(program)) return 'invalid-program';
      if (isRunActive(get().run.phase)) return 'already-running';
      if (!client) return 'no-robot';
      if (isInBackground) return 'in-background';
      client.runProgram(getProgramCode(program), (event) =>
        set({ run: reduceRun(get().run, event) }),
      );
      set({ run: createSendingRun(program.id) });
      return 'started';
    },
    stopRun: () => getClient()?.stopProgram(),
    closeRun: () => {
      if (isRunActive(get().run.phase)) get().stopRun();
      else set({ run: IDLE_RUN });
    },
    setDriveSpeeds: (left, right) => getClient()?.setDriveSpeeds(left, right),
  }));

  store.subscribe(({ run }, previous) => {
    const isActive = isRunActive(run.phase);
    if (isActive !== isRunActive(previous.run.phase)) void system.setKeepAwake(isActive);
  });
  // Timers pause in the background, so the keep-alive could not continue.
  system.subscribeToAppActivity((activity) => {
    isInBackground = activity === 'background';
    if (isInBackground) store.getState().stopRun();
  });

  return store;
}
