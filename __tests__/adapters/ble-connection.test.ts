import { BleErrorCode } from 'react-native-ble-plx';
import { openBleConnection } from '@/adapters/ble-connection';
import { COMMAND_UUID, SERVICE_UUID } from '@/lib/robot/protocol';
import { createBleError, createFakeBleManager } from '@/test/robot/fake-ble-manager';

jest.useFakeTimers();

const DEVICE_ID = 'AA:BB';
let manager, controller, onNotification, onLinkLoss;
beforeEach(() => {
  manager = createFakeBleManager();
  controller = new AbortController();
  onNotification = jest.fn();
  onLinkLoss = jest.fn();
});

const openConnection = () =>
  openBleConnection(manager, DEVICE_ID, { signal: controller.signal, onNotification, onLinkLoss });

describe('connecting', () => {
  it('passes a timeout, because iOS has none', async () => {
    await openConnection();

    expect(manager.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, { timeout: 10_000 });
  });

  it('takes the MTU from the MTU request', async () => {
    expect((await openConnection()).mtu).toBe(185);
  });

  it('uses MTU 23 when the request fails', async () => {
    manager.requestMTUForDevice.mockRejectedValue(
      createBleError(BleErrorCode.DeviceMTUChangeFailed),
    );

    expect((await openConnection()).mtu).toBe(23);
  });

  it('retries a transient failure once', async () => {
    manager.connectToDevice.mockRejectedValue(createBleError(BleErrorCode.DeviceDisconnected));

    const result = openConnection().catch((error) => error);
    await jest.advanceTimersByTimeAsync(5000);

    expect((await result).errorCode).toBe(BleErrorCode.DeviceDisconnected);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  it('does not retry a timeout', async () => {
    manager.connectToDevice.mockRejectedValue(createBleError(BleErrorCode.OperationCancelled));

    await expect(openConnection()).rejects.toMatchObject({ errorCode: 2 });
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('releases the device when discovery fails', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      createBleError(BleErrorCode.ServicesDiscoveryFailed),
    );

    await expect(openConnection()).rejects.toMatchObject({ errorCode: 300 });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  it('cancels the native attempt at once when aborted', async () => {
    const result = openConnection();

    controller.abort();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
    await expect(result).rejects.toThrow('aborted');
  });

  it('keeps an established connection when the signal aborts', async () => {
    await openConnection();

    controller.abort();

    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});

describe('bytes', () => {
  it('writes base64 with response', async () => {
    const connection = await openConnection();

    await connection.writeBytes(Uint8Array.of(0x00, 0xc3, 0xff));

    expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      SERVICE_UUID,
      COMMAND_UUID,
      'AMP/',
    );
  });

  it('decodes notifications and skips one with no value', async () => {
    await openConnection();

    manager.emitEvent('monitor', null, { value: null });
    manager.emitEvent('monitor', null, { value: 'AMP/' });

    expect(onNotification.mock.calls).toEqual([[Uint8Array.of(0x00, 0xc3, 0xff)]]);
  });

  it('rejects a refused write and keeps the link', async () => {
    const connection = await openConnection();
    manager.writeCharacteristicWithResponseForDevice.mockRejectedValue(
      createBleError(BleErrorCode.CharacteristicWriteFailed),
    );

    await expect(connection.writeBytes(Uint8Array.of(1))).rejects.toMatchObject({ errorCode: 401 });
    expect(onLinkLoss).not.toHaveBeenCalled();
  });
});

describe('link loss', () => {
  const lossError = createBleError(BleErrorCode.DeviceDisconnected);
  const signals = {
    write: (connection) => {
      manager.writeCharacteristicWithResponseForDevice.mockRejectedValue(lossError);
      return connection.writeBytes(Uint8Array.of(1)).catch(() => undefined);
    },
    monitor: () => manager.emitEvent('monitor', lossError, null),
    disconnect: () => manager.emitEvent('disconnect', null, { id: DEVICE_ID }),
    state: () => manager.emitEvent('state', 'PoweredOff'),
  };

  it.each(Object.keys(signals))('is reported once when the %s signal comes first', async (name) => {
    const connection = await openConnection();

    await signals[name](connection);
    expect(onLinkLoss).toHaveBeenCalledTimes(1);

    for (const raiseSignal of Object.values(signals)) await raiseSignal(connection);
    expect(onLinkLoss).toHaveBeenCalledTimes(1);
  });

  it('is not reported after the app disconnects', async () => {
    const connection = await openConnection();

    await connection.disconnectDevice();
    for (const raiseSignal of Object.values(signals)) await raiseSignal(connection);

    expect(onLinkLoss).not.toHaveBeenCalled();
  });
});
