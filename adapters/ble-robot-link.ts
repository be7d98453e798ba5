import { BleErrorCode, BleManager, ScanMode, State, type BleError } from 'react-native-ble-plx';
import { SERVICE_UUID } from '@/lib/robot/protocol';
import type { AdapterState, RobotLink, ScanError } from '@/lib/robot/robot-link';
import { openBleConnection } from './ble-connection';
import { hasBlePermission, requestBlePermission } from './ble-permissions';

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: 'pending',
  [State.Resetting]: 'pending',
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

function toScanError({ errorCode }: BleError): ScanError {
  if (errorCode === BleErrorCode.BluetoothUnauthorized) return 'unauthorized';
  return errorCode === BleErrorCode.LocationServicesDisabled ? 'location-off' : 'failed';
}

export function createBleRobotLink(): RobotLink {
  let manager: BleManager | undefined;
  // Constructing the manager opens the Bluetooth prompt on iOS, so it waits for the first use.
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    hasPermission: hasBlePermission,
    requestPermission: requestBlePermission,
    watchAdapterState: (listener) => {
      getManager().onStateChange((state) => listener(ADAPTER_STATES[state]), true);
    },
    startScan: ({ onAdvertisement, onError }) => {
      // iOS needs `allowDuplicates` to report a name or a signal strength that arrives later.
      const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
      getManager()
        .startDeviceScan([SERVICE_UUID], options, (error, device) => {
          if (error) return onError(toScanError(error));
          if (!device) return;
          const { id, localName, name, rssi } = device;
          onAdvertisement({ deviceId: id, localName, cachedName: name, rssi });
        })
        .catch(() => onError('failed'));
      return () => void getManager().stopDeviceScan();
    },
    connectDevice: (deviceId, options) => openBleConnection(getManager(), deviceId, options),
  };
}
