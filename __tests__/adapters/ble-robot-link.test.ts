import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode } from 'react-native-ble-plx';
import { createBleRobotLink } from '@/adapters/ble-robot-link';
import { SERVICE_UUID } from '@/lib/robot/protocol';
import { createBleError, createFakeBleManager } from '@/test/robot/fake-ble-manager';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

let manager;
beforeEach(() => {
  manager = createFakeBleManager();
  BleManager.mockReset().mockImplementation(() => manager);
});
afterEach(() => jest.restoreAllMocks());

function startScan() {
  const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() };
  return { ...listeners, stopScan: createBleRobotLink().startScan(listeners) };
}

function mockAndroid(apiLevel, result = 'granted') {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

it('does not construct the manager, which prompts on iOS, to check the permission', async () => {
  await createBleRobotLink().hasPermission();

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('on Android API %i requests only %j', async (apiLevel, permissions) => {
  const requestMultiple = mockAndroid(apiLevel);

  expect(await createBleRobotLink().requestPermission()).toBe(true);
  expect(requestMultiple.mock.calls).toEqual([[permissions]]);
});

it('reports a permission that Android will not ask for again as refused', async () => {
  mockAndroid(33, 'never_ask_again');

  expect(await createBleRobotLink().requestPermission()).toBe(false);
});

it.each([
  ['Unknown', 'pending'],
  ['Resetting', 'pending'],
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
])('maps the adapter state %s to %s', (nativeState, expectedState) => {
  const listener = jest.fn();
  createBleRobotLink().watchAdapterState(listener);

  manager.emitEvent('state', nativeState);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

it('scans for the Trundle service at low latency', () => {
  startScan();

  expect(manager.startDeviceScan).toHaveBeenCalledWith(
    [SERVICE_UUID],
    { scanMode: ScanMode.LowLatency, allowDuplicates: true },
    expect.any(Function),
  );
});

it('keeps the advertised name apart from the cached one', () => {
  const { onAdvertisement } = startScan();

  manager.emitEvent('scan', null, { id: 'AA:BB', name: 'Old', localName: 'New', rssi: -50 });

  expect(onAdvertisement).toHaveBeenCalledWith({
    deviceId: 'AA:BB',
    localName: 'New',
    cachedName: 'Old',
    rssi: -50,
  });
});

it('reports nothing after the scan is stopped', () => {
  const { onAdvertisement, stopScan } = startScan();

  stopScan();
  manager.emitEvent('scan', null, { id: 'AA:BB' });

  expect(onAdvertisement).not.toHaveBeenCalled();
});

it.each([
  [BleErrorCode.BluetoothUnauthorized, 'unauthorized'],
  [BleErrorCode.LocationServicesDisabled, 'location-off'],
  [BleErrorCode.ScanStartFailed, 'failed'],
])('maps scan error %i to %s', (errorCode, expectedError) => {
  const { onError } = startScan();

  manager.emitEvent('scan', createBleError(errorCode), null);

  expect(onError).toHaveBeenCalledWith(expectedError);
});
