import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleError,
  BleErrorCode,
  ConnectionPriority,
  State,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import {
  COMMAND_UUID,
  CONNECT_TIMEOUT_MS,
  MAX_MTU,
  MIN_MTU,
  REPORT_UUID,
  SERVICE_UUID,
} from '@/lib/robot/protocol';
import type { ConnectOptions, RobotConnection } from '@/lib/robot/robot-link';

const RETRY_DELAY_MS = 300;

/** Android reports its transient GATT error 133 with one of these codes. */
const TRANSIENT_CONNECT_ERRORS = [
  BleErrorCode.DeviceConnectionFailed,
  BleErrorCode.DeviceDisconnected,
];
const LINK_LOSS_ERRORS = [
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.BluetoothPoweredOff,
];

function hasErrorCode(error: unknown, errorCodes: readonly BleErrorCode[]): boolean {
  return error instanceof BleError && errorCodes.includes(error.errorCode);
}

function throwIfAborted(signal: AbortSignal, deviceId: string): void {
  if (signal.aborted) throw new Error(`The connection attempt to ${deviceId} was aborted.`);
}

/** The library rejects if the device is not connected, and on iOS for a pending attempt too. */
async function cancelConnection(manager: BleManager, deviceId: string): Promise<void> {
  await manager.cancelDeviceConnection(deviceId).catch(() => undefined);
}

async function connectWithRetry(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
): Promise<void> {
  const options = { timeout: CONNECT_TIMEOUT_MS };
  try {
    await manager.connectToDevice(deviceId, options);
  } catch (error) {
    if (!hasErrorCode(error, TRANSIENT_CONNECT_ERRORS)) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    throwIfAborted(signal, deviceId);
    await manager.connectToDevice(deviceId, options);
  }
}

/** Returns the MTU. A robot that refuses either request still works, with a slower upload. */
async function negotiateLink(manager: BleManager, deviceId: string): Promise<number> {
  await manager
    .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
    .catch(() => undefined);
  return manager.requestMTUForDevice(deviceId, MAX_MTU).then(
    (device) => device.mtu,
    () => MIN_MTU,
  );
}

/** One link loss raises a disconnect event, monitor errors and write errors, in any order. */
function monitorConnection(
  manager: BleManager,
  deviceId: string,
  { onNotification, onLinkLoss }: ConnectOptions,
): Omit<RobotConnection, 'mtu'> {
  let isOpen = true;
  const subscriptions: Subscription[] = [
    manager.onDeviceDisconnected(deviceId, handleLinkLoss),
    manager.onStateChange((state) => {
      if (state !== State.PoweredOn) handleLinkLoss();
    }),
    manager.monitorCharacteristicForDevice(deviceId, SERVICE_UUID, REPORT_UUID, (error, report) => {
      if (error) handleLinkLoss();
      else if (isOpen && report?.value) onNotification(toByteArray(report.value));
    }),
  ];

  async function disconnectDevice(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    await cancelConnection(manager, deviceId);
  }

  function handleLinkLoss(): void {
    if (!isOpen) return;
    void disconnectDevice();
    onLinkLoss();
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    try {
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        SERVICE_UUID,
        COMMAND_UUID,
        fromByteArray(bytes),
      );
    } catch (error) {
      if (hasErrorCode(error, LINK_LOSS_ERRORS)) handleLinkLoss();
      throw error;
    }
  }

  return { writeBytes, disconnectDevice };
}

export async function openBleConnection(
  manager: BleManager,
  deviceId: string,
  options: ConnectOptions,
): Promise<RobotConnection> {
  const { signal } = options;
  const cancelAttempt = (): void => void cancelConnection(manager, deviceId);
  signal.addEventListener('abort', cancelAttempt);
  try {
    await connectWithRetry(manager, deviceId, signal);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const mtu = await negotiateLink(manager, deviceId);
    throwIfAborted(signal, deviceId);
    return { mtu, ...monitorConnection(manager, deviceId, options) };
  } catch (error) {
    await cancelConnection(manager, deviceId);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelAttempt);
  }
}
