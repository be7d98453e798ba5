import { encodeCommand, type Command } from './encode-command';
import { WRITE_TIMEOUT_MS } from './protocol';
import type { RobotConnection } from './robot-link';

interface WriteListeners {
  /** Called just before each attempt. */
  onStart?: () => void;
  onAcknowledged?: () => void;
}

interface QueuedWrite extends WriteListeners {
  command: Command;
  retryCount: number;
}

export interface WriteQueue {
  /** Any command except `PROGRAM` replaces a waiting command of its type, so none piles up. */
  enqueueCommand: (command: Command, listeners?: WriteListeners) => void;
  /** Drops every waiting write and the retry of the write in flight. */
  dropPendingWrites: () => void;
  /** Resolves once no write is waiting or in flight. */
  waitUntilIdle: () => Promise<void>;
}

function writeWithTimeout(
  writeBytes: RobotConnection['writeBytes'],
  command: Command,
): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), WRITE_TIMEOUT_MS);
    void writeBytes(encodeCommand(command))
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Keeps one write in flight. A refused or timed-out write is retried once; if that fails too, the
 * waiting writes are dropped and `onFailure` is called. A failed `DRIVE` is skipped instead,
 * because the next one replaces it.
 */
export function createWriteQueue(
  writeBytes: RobotConnection['writeBytes'],
  onFailure: () => void,
): WriteQueue {
  let waitingWrites: QueuedWrite[] = [];
  let isWriting = false;
  let isInFlightWriteDropped = false;
  let idlePromise = Promise.resolve();

  function dropPendingWrites(): void {
    waitingWrites = [];
    isInFlightWriteDropped = true;
  }

  async function attemptWrite(queuedWrite: QueuedWrite): Promise<void> {
    isInFlightWriteDropped = false;
    queuedWrite.onStart?.();
    const isAcknowledged = await writeWithTimeout(writeBytes, queuedWrite.command);
    if (isInFlightWriteDropped) return;

    if (isAcknowledged) {
      queuedWrite.onAcknowledged?.();
    } else if (queuedWrite.command.type === 'drive') {
      return;
    } else if (queuedWrite.retryCount === 0) {
      waitingWrites.unshift({ ...queuedWrite, retryCount: 1 });
    } else {
      dropPendingWrites();
      onFailure();
    }
  }

  async function drainQueue(): Promise<void> {
    isWriting = true;
    for (let next = waitingWrites.shift(); next; next = waitingWrites.shift()) {
      await attemptWrite(next);
    }
    isWriting = false;
  }

  return {
    enqueueCommand: (command, listeners) => {
      if (command.type !== 'program') {
        waitingWrites = waitingWrites.filter((waiting) => waiting.command.type !== command.type);
      }
      waitingWrites.push({ command, retryCount: 0, ...listeners });
      if (!isWriting) idlePromise = drainQueue();
    },
    dropPendingWrites,
    waitUntilIdle: () => idlePromise,
  };
}
