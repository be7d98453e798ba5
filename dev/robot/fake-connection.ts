import type { StoreApi } from 'zustand/vanilla';
import { encodeText } from '../../lib/robot/encode-command';
import { getPayloadSize } from '../../lib/robot/protocol';
import type { ConnectOptions, RobotConnection } from '../../lib/robot/robot-link';
import { decodeCommand } from './decode-command';
import { createFakeCar, type FakeCar } from './fake-car';
import type { FakeRobotControls } from './fake-robot-controls';

export interface FakeRobotLog {
  /**
   * Every write attempt in order, as its text; a chunk is `PROGRAM <offset>`. A disconnection by
   * the app is `(disconnect)`.
   */
  writes: string[];
  /** The code of every program that started. */
  startedPrograms: string[];
  scanStartTimes: number[];
  /** Calls that open a permission prompt on Android or iOS. */
  promptingCallCount: number;
}

export interface FakeConnection extends RobotConnection {
  car: FakeCar;
  dropLink: () => void;
}

/** The radio between the app and one fake car: latency, MTU and the injected faults. */
export function createFakeConnection(
  controls: StoreApi<FakeRobotControls>,
  log: FakeRobotLog,
  { onNotification, onLinkLoss }: ConnectOptions,
): FakeConnection {
  const { mtu, subscriptionDelayMs } = controls.getState();
  const payloadSize = getPayloadSize(mtu);
  const subscriptionTime = Date.now() + subscriptionDelayMs;
  let isOpen = true;

  function transmitPacket(onArrival: () => void): void {
    setTimeout(() => {
      if (isOpen && !controls.getState().isSilent) onArrival();
    }, controls.getState().latencyMs);
  }

  function consumeFault(key: 'refusedWriteCount' | 'unacknowledgedWriteCount'): boolean {
    const remainingCount = controls.getState()[key];
    if (remainingCount > 0) controls.setState({ [key]: remainingCount - 1 });
    return remainingCount > 0;
  }

  const car = createFakeCar({
    getStepIntervalMs: () => controls.getState().stepIntervalMs,
    getScriptedReports: () => controls.getState().scriptedReports,
    onProgramStart: (code) => log.startedPrograms.push(code),
    onReport: (line) => {
      if (Date.now() < subscriptionTime) return;
      const bytes = encodeText(`${line}\n`);
      for (let offset = 0; offset < bytes.length; offset += payloadSize) {
        transmitPacket(() => onNotification(bytes.slice(offset, offset + payloadSize)));
      }
    },
  });

  function closeLink(): void {
    isOpen = false;
    car.haltProgram();
  }

  return {
    mtu,
    car,
    writeBytes: (bytes) => {
      // Like the real characteristic, the fake truncates an oversized write silently.
      const command = decodeCommand(bytes.slice(0, payloadSize));
      log.writes.push(
        command?.type === 'program' ? `PROGRAM ${command.offset}` : String.fromCharCode(...bytes),
      );
      if (!isOpen || consumeFault('refusedWriteCount')) {
        return Promise.reject(new Error('The fake robot refused the write.'));
      }
      const isAcknowledged = !consumeFault('unacknowledgedWriteCount');
      return new Promise((resolve) =>
        transmitPacket(() => {
          if (isAcknowledged) transmitPacket(resolve);
          if (command) car.handleCommand(command);
        }),
      );
    },
    disconnectDevice: () => {
      if (isOpen) log.writes.push('(disconnect)');
      closeLink();
      return Promise.resolve();
    },
    dropLink: () => {
      if (!isOpen) return;
      closeLink();
      onLinkLoss();
    },
  };
}
