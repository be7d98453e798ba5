import { BleError, BleErrorCode } from 'react-native-ble-plx';

export function createBleError(errorCode: BleErrorCode): BleError {
  const nativeError = {
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
  };
  return new BleError(nativeError, {} as never);
}

/** The part of react-native-ble-plx's `BleManager` that the adapter calls, with its quirks. */
export function createFakeBleManager() {
  const listeners = {
    state: new Set(),
    disconnect: new Set(),
    monitor: new Set(),
    scan: new Set(),
  };
  const emitEvent = (name, ...args) =>
    [...listeners[name]].forEach((listener) => listener(...args));
  const addListener = (name, listener) => {
    listeners[name].add(listener);
    return { remove: () => listeners[name].delete(listener) };
  };

  return {
    emitEvent,
    onStateChange: jest.fn((listener) => addListener('state', listener)),
    onDeviceDisconnected: (_deviceId, listener) => addListener('disconnect', listener),
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => addListener('scan', listener)),
    stopDeviceScan: async () => listeners.scan.clear(),
    connectToDevice: jest.fn(async (id) => ({ id, mtu: 23 })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id) => ({ id, mtu: 23 })),
    requestConnectionPriorityForDevice: jest.fn(async (id) => ({ id, mtu: 23 })),
    requestMTUForDevice: jest.fn(async (id) => ({ id, mtu: 185 })),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => ({})),
    // Removing the subscription calls the listener once more, with an error.
    monitorCharacteristicForDevice: (_deviceId, _service, _characteristic, listener) => {
      addListener('monitor', listener);
      return { remove: () => listener(createBleError(BleErrorCode.OperationCancelled), null) };
    },
    // The disconnect event also fires for the app's own request, and the call can reject.
    cancelDeviceConnection: jest.fn(async (id) => {
      emitEvent('disconnect', null, { id });
      throw createBleError(BleErrorCode.DeviceNotConnected);
    }),
  };
}
