import type { BoardEvent, Box, Pose } from './board-event';
import { callPython } from './micropython';

const ONE_DAY_MS = 86_400_000;

export interface RunOptions {
  boxes?: Box[];
  /** Each entry replaces the boxes at its time. In ascending order. */
  boxChanges?: { timeMs: number; boxes: Box[] }[];
  /** Stops a program that is still running at this time. */
  stopAtMs?: number;
}

export interface RunResult {
  /** The number in each STEP report. */
  steps: number[];
  /** Every report. The last one is `DONE` or `ERR ...`, unless the program was stopped. */
  reports: string[];
  events: BoardEvent[];
  pose: Pose;
  durationMs: number;
}

/** Executes `code` on the firmware and a simulated board, on a virtual clock and with no link. */
export function runOnFirmware(code: string, options: RunOptions = {}): RunResult {
  const { boxes = [], boxChanges = [], stopAtMs = ONE_DAY_MS } = options;
  const result: Pick<RunResult, 'events' | 'pose' | 'durationMs'> = callPython(
    'direct_run',
    'run_program',
    code,
    [{ timeMs: 0, boxes }, ...boxChanges],
    stopAtMs,
  );
  const reports = result.events.flatMap((event) => (event.type === 'report' ? [event.value] : []));
  const steps = reports
    .filter((report) => report.startsWith('STEP '))
    .map((report) => Number(report.slice('STEP '.length)));
  return { ...result, reports, steps };
}
