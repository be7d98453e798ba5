import { MAX_CODE_BYTES } from '../../lib/program/program';
import type { Command } from '../../lib/robot/encode-command';
import { replayProgram } from './replay-program';

const KEEP_ALIVE_TIMEOUT_MS = 3000;
const STATUS_REPORT = /^(STEP|REMOTE|DONE|ERR|STOP)\b/;
const FINAL_REPORT = /^(DONE|ERR|STOP)\b/;

interface FakeCarOptions {
  getStepIntervalMs: () => number;
  /** The reports that replace the replay of the next run, or null to replay its step markers. */
  getScriptedReports: () => readonly string[] | null;
  onReport: (line: string) => void;
  onProgramStart: (code: string) => void;
}

export interface FakeCar {
  handleCommand: (command: Command) => void;
  /** Sends `line` as if the program had produced it; `DONE`, `ERR` and `STOP` end the run. */
  sendReport: (line: string) => void;
  isRunning: () => boolean;
  haltProgram: () => void;
}

/** The robot's side of the protocol, for the life of one connection. */
export function createFakeCar(options: FakeCarOptions): FakeCar {
  const programBytes = new Uint8Array(MAX_CODE_BYTES);
  let receivedSize = 0;
  let currentRunId: number | null = null;
  let status = 'STOP';
  let isRunning = false;
  let stepTimer: ReturnType<typeof setTimeout> | undefined;
  let keepAliveTimer: ReturnType<typeof setTimeout> | undefined;

  function haltProgram(): void {
    isRunning = false;
    clearTimeout(stepTimer);
    clearTimeout(keepAliveTimer);
  }

  function sendReport(line: string): void {
    if (STATUS_REPORT.test(line)) status = line;
    if (FINAL_REPORT.test(line)) haltProgram();
    options.onReport(line);
  }

  function stopProgram(): void {
    receivedSize = 0;
    sendReport('STOP');
  }

  function renewKeepAlive(): void {
    clearTimeout(keepAliveTimer);
    if (isRunning) keepAliveTimer = setTimeout(stopProgram, KEEP_ALIVE_TIMEOUT_MS);
  }

  function runNextStep(steps: Iterator<string[]>): void {
    const nextStep = steps.next();
    if (nextStep.done) return;
    nextStep.value.forEach(sendReport);
    if (isRunning) stepTimer = setTimeout(() => runNextStep(steps), options.getStepIntervalMs());
  }

  function startProgram(): void {
    const code = new TextDecoder().decode(programBytes.subarray(0, receivedSize));
    const scriptedSteps = options.getScriptedReports()?.map((line) => [line]);
    options.onProgramStart(code);
    isRunning = true;
    status = 'STEP 0';
    renewKeepAlive();
    runNextStep(scriptedSteps?.values() ?? replayProgram(code));
  }

  function storeChunk(offset: number, bytes: Uint8Array): void {
    haltProgram();
    currentRunId = null;
    if (offset > receivedSize || offset + bytes.length > MAX_CODE_BYTES) return;
    programBytes.set(bytes, offset);
    receivedSize = offset + bytes.length;
  }

  function handleRun(runId: number, byteCount: number): void {
    sendReport(`RUN ${runId}`);
    if (runId === currentRunId) {
      renewKeepAlive();
      sendReport(status);
      return;
    }
    haltProgram();
    currentRunId = runId;
    if (byteCount === receivedSize) startProgram();
    else sendReport('ERR 0 Upload incomplete');
  }

  return {
    // The fake has no motors, lights or buzzer, so `DRIVE` and `IDENTIFY` have no effect.
    handleCommand: (command) => {
      if (command.type === 'program') storeChunk(command.offset, command.bytes);
      else if (command.type === 'run') handleRun(command.runId, command.byteCount);
      else if (command.type === 'stop') stopProgram();
    },
    sendReport,
    isRunning: () => isRunning,
    haltProgram,
  };
}
