import type { ConnectOptions, RobotConnection } from '@/lib/robot/robot-link';
import type { FirmwareCar } from './firmware-car';

const LATENCY_MS = 15;

/**
 * - `repeated`: delivered twice.
 * - `unacknowledged`: delivered, but the acknowledgement is lost.
 * - `discarded`: acknowledged, but the firmware never handles it.
 * - `refused`: rejected and not delivered.
 */
type WriteFault = 'repeated' | 'unacknowledged' | 'discarded' | 'refused';

export interface LinkOptions {
  mtu?: number;
  /** Called once for each write. */
  getWriteFault?: () => WriteFault | undefined;
}

/** The radio between the app and `car`: the `connectDevice` of a `RobotLink`, with injected faults. */
export function createFirmwareLink(
  car: FirmwareCar,
  { mtu = 247, getWriteFault }: LinkOptions = {},
) {
  let dropConnection: ((carDelayMs: number) => void) | undefined;

  function connectDevice(_deviceId: string, { onNotification, onLinkLoss }: ConnectOptions) {
    let isOpen = true;

    function transmitPacket(onArrival: () => void) {
      setTimeout(() => isOpen && onArrival(), LATENCY_MS);
    }

    const removeListener = car.addEventListener(({ type, value }) => {
      if (type === 'notification') transmitPacket(() => onNotification(Uint8Array.from(value)));
    });

    function closeConnection(carDelayMs: number) {
      if (!isOpen) return;
      isOpen = false;
      dropConnection = undefined;
      removeListener();
      setTimeout(car.disconnectCentral, carDelayMs);
    }

    function writeBytes(bytes: Uint8Array) {
      const fault = getWriteFault?.();
      if (!isOpen || fault === 'refused') return Promise.reject(new Error('Write refused.'));
      return new Promise<void>((resolve) =>
        transmitPacket(() => {
          if (fault !== 'unacknowledged') transmitPacket(resolve);
          if (fault !== 'discarded') car.writeCommand(bytes);
          if (fault === 'repeated') car.writeCommand(bytes);
        }),
      );
    }

    dropConnection = (carDelayMs) => {
      closeConnection(carDelayMs);
      onLinkLoss();
    };
    car.connectCentral(mtu);
    const connection: RobotConnection = {
      mtu,
      writeBytes,
      disconnectDevice: async () => closeConnection(LATENCY_MS),
    };
    return Promise.resolve(connection);
  }

  return {
    connectDevice,
    /** The app notices at once, and the car after `carDelayMs` (its supervision timeout). */
    dropLink: (carDelayMs = 0) => dropConnection?.(carDelayMs),
  };
}
