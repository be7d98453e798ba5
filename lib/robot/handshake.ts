import type { Report } from './parse-report';
import { HANDSHAKE_ATTEMPT_COUNT, HANDSHAKE_INTERVAL_MS } from './protocol';
import type { WriteQueue } from './write-queue';

interface Handshake {
  /** True if the robot echoed; false after the last attempt or `cancelHandshake`. */
  result: Promise<boolean>;
  handleReport: (report: Report) => void;
  cancelHandshake: () => void;
}

/**
 * Writes `STOP` until the robot echoes it. BLE gives no signal that a subscription is live, so
 * only an echo proves that later reports will arrive.
 */
export function startHandshake(writeQueue: WriteQueue): Handshake {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (isEchoed: boolean) => void;
  const result = new Promise<boolean>((resolve) => (resolveResult = resolve));

  function finishHandshake(isEchoed: boolean): void {
    clearTimeout(timer);
    resolveResult(isEchoed);
  }

  function writeStop(attemptNumber: number): void {
    if (attemptNumber > HANDSHAKE_ATTEMPT_COUNT) return finishHandshake(false);
    timer = setTimeout(() => writeStop(attemptNumber + 1), HANDSHAKE_INTERVAL_MS);
    writeQueue.enqueueCommand({ type: 'stop' });
  }

  writeStop(1);

  return {
    result,
    handleReport: (report) => {
      if (report.type === 'stop') finishHandshake(true);
    },
    cancelHandshake: () => finishHandshake(false),
  };
}
