import { createDrivePacer } from './drive-pacer';
import { encodeText, splitProgram, type Command } from './encode-command';
import type { Report } from './parse-report';
import { KEEP_ALIVE_INTERVAL_MS, REPORT_TIMEOUT_MS, STOP_ECHO_TIMEOUT_MS } from './protocol';
import type { RunEvent } from './run-event';
import type { WriteQueue } from './write-queue';

/** `starting`: `RUN` was written but not echoed yet. `remote`: the robot accepts `DRIVE`. */
type SessionPhase = 'uploading' | 'starting' | 'running' | 'remote' | 'stopping' | 'ended';

const FINAL_REPORT_TYPES: Report['type'][] = ['done', 'error', 'stop'];

interface RunSessionOptions {
  code: string;
  runId: number;
  mtu: number;
  writeQueue: WriteQueue;
  onEvent: (event: RunEvent) => void;
  /** The robot sent no report, or no `STOP` echo, within the timeout. */
  onTimeout: () => void;
}

export interface RunSession {
  getPhase: () => SessionPhase;
  handleReport: (report: Report) => void;
  setDriveSpeeds: (left: number, right: number) => void;
  requestStop: () => void;
  /** Emits `lastEvent`, unless the session has already ended. */
  endSession: (lastEvent: RunEvent) => void;
}

/** Uploads `code`, starts it and keeps it alive until it ends. */
export function startRunSession(options: RunSessionOptions): RunSession {
  const { code, runId, mtu, writeQueue, onEvent, onTimeout } = options;
  const programBytes = encodeText(code);
  const runCommand: Command = { type: 'run', runId, byteCount: programBytes.length };
  const drivePacer = createDrivePacer((left, right) =>
    writeQueue.enqueueCommand({ type: 'drive', left, right }),
  );
  let phase: SessionPhase = 'uploading';
  let isStopWritten = false;
  let keepAliveTimer: ReturnType<typeof setInterval> | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(onTimeout, timeoutMs);
  }

  function clearTimers(): void {
    clearInterval(keepAliveTimer);
    clearTimeout(timeoutTimer);
    drivePacer.cancelDriving();
  }

  function startKeepAlive(): void {
    if (phase !== 'uploading') return;
    phase = 'starting';
    restartTimeout(REPORT_TIMEOUT_MS);
    keepAliveTimer = setInterval(
      () => writeQueue.enqueueCommand(runCommand),
      KEEP_ALIVE_INTERVAL_MS,
    );
  }

  function endSession(lastEvent: RunEvent): void {
    if (phase === 'ended') return;
    phase = 'ended';
    clearTimers();
    onEvent(lastEvent);
  }

  function handleProgramReport(report: Report): void {
    restartTimeout(REPORT_TIMEOUT_MS);
    if (report.type === 'run') return;
    if (report.type === 'remote') phase = 'remote';
    if (FINAL_REPORT_TYPES.includes(report.type)) endSession(report);
    else onEvent(report);
  }

  // Reports that precede the expected echo belong to an earlier run and are ignored.
  function handleReport(report: Report): void {
    if (phase === 'running' || phase === 'remote') {
      handleProgramReport(report);
    } else if (phase === 'starting' && report.type === 'run' && report.runId === runId) {
      phase = 'running';
      restartTimeout(REPORT_TIMEOUT_MS);
      onEvent({ type: 'started' });
    } else if (phase === 'stopping' && report.type === 'stop' && isStopWritten) {
      endSession(report);
    }
  }

  function requestStop(): void {
    if (phase === 'stopping' || phase === 'ended') return;
    phase = 'stopping';
    clearTimers();
    restartTimeout(STOP_ECHO_TIMEOUT_MS);
    writeQueue.dropPendingWrites();
    writeQueue.enqueueCommand({ type: 'stop' }, { onStart: () => (isStopWritten = true) });
    onEvent({ type: 'stop-requested' });
  }

  for (const chunk of splitProgram(programBytes, mtu)) {
    const fraction = (chunk.offset + chunk.bytes.length) / programBytes.length;
    writeQueue.enqueueCommand(chunk, {
      onAcknowledged: () => onEvent({ type: 'upload-progress', fraction }),
    });
  }
  writeQueue.enqueueCommand(runCommand, { onStart: startKeepAlive });

  return {
    getPhase: () => phase,
    handleReport,
    setDriveSpeeds: (left, right) => {
      if (phase === 'remote') drivePacer.setSpeeds(left, right);
    },
    requestStop,
    endSession,
  };
}
