import { createStore, type StoreApi } from 'zustand/vanilla';
import { CONNECT_TIMEOUT_MS } from '../../lib/robot/protocol';
import type {
  Advertisement,
  RobotLink,
  ScanError,
  ScanListeners,
} from '../../lib/robot/robot-link';
import { createFakeConnection, type FakeConnection, type FakeRobotLog } from './fake-connection';
import {
  DEFAULT_FAKE_ROBOT_CONTROLS,
  FAKE_CARS,
  type FakeRobotControls,
} from './fake-robot-controls';

const ADVERTISING_INTERVAL_MS = 200;
const CONNECT_ROUND_TRIP_COUNT = 5;

export interface FakeRobotLink extends RobotLink {
  controls: StoreApi<FakeRobotControls>;
  getLog: () => FakeRobotLog;
  isCarRunning: () => boolean;
  /** Sends one report line from the connected car. `STOP` acts as the car's own button. */
  sendReport: (line: string) => void;
  sendAdvertisement: (advertisement: Advertisement) => void;
  dropLink: () => void;
}

function getScanError(controls: FakeRobotControls): ScanError | null {
  if (controls.permission !== 'granted') return 'unauthorized';
  if (!controls.isLocationOn) return 'location-off';
  return controls.isScanFailing || controls.adapterState !== 'on' ? 'failed' : null;
}

function getReachableCars(controls: FakeRobotControls): (typeof FAKE_CARS)[number][] {
  const isReachable = controls.isPoweredOn && controls.adapterState === 'on';
  return isReachable ? FAKE_CARS.slice(0, controls.carCount) : [];
}

export function createFakeRobotLink(): FakeRobotLink {
  const controls = createStore<FakeRobotControls>(() => DEFAULT_FAKE_ROBOT_CONTROLS);
  const log: FakeRobotLog = {
    writes: [],
    startedPrograms: [],
    scanStartTimes: [],
    promptingCallCount: 0,
  };
  let connection: FakeConnection | undefined;
  let scanListeners: ScanListeners | undefined;

  controls.subscribe((state) => {
    if (getReachableCars(state).length === 0) connection?.dropLink();
  });

  function advertiseCars(): void {
    const scanError = getScanError(controls.getState());
    if (scanError) return scanListeners?.onError(scanError);
    for (const { deviceId, name, rssi } of getReachableCars(controls.getState())) {
      scanListeners?.onAdvertisement({ deviceId, localName: name, cachedName: null, rssi });
    }
  }

  return {
    controls,
    hasPermission: () => Promise.resolve(controls.getState().permission === 'granted'),
    requestPermission: () => {
      log.promptingCallCount++;
      const isGranted = controls.getState().permission !== 'denied';
      if (isGranted) controls.setState({ permission: 'granted' });
      return Promise.resolve(isGranted);
    },
    watchAdapterState: (listener) => {
      log.promptingCallCount++;
      listener(controls.getState().adapterState);
      controls.subscribe(({ adapterState }, previous) => {
        if (adapterState !== previous.adapterState) listener(adapterState);
      });
    },
    startScan: (listeners) => {
      if (scanListeners) throw new Error('startScan was called while a scan is active.');
      log.scanStartTimes.push(Date.now());
      scanListeners = listeners;
      const timer = setInterval(advertiseCars, ADVERTISING_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        scanListeners = undefined;
      };
    },
    connectDevice: (deviceId, options) =>
      new Promise((resolve, reject) => {
        const state = controls.getState();
        const isReachable = getReachableCars(state).some((car) => car.deviceId === deviceId);
        const failAttempt = (): void => reject(new Error(`Could not connect to ${deviceId}.`));
        const completeAttempt = (): void => {
          connection = createFakeConnection(controls, log, options);
          resolve(connection);
        };
        const timer = isReachable
          ? setTimeout(completeAttempt, 2 * state.latencyMs * CONNECT_ROUND_TRIP_COUNT)
          : setTimeout(failAttempt, CONNECT_TIMEOUT_MS);
        options.signal.addEventListener('abort', () => {
          clearTimeout(timer);
          failAttempt();
        });
      }),
    getLog: () => log,
    isCarRunning: () => connection?.car.isRunning() ?? false,
    sendReport: (line) => connection?.car.sendReport(line),
    sendAdvertisement: (advertisement) => scanListeners?.onAdvertisement(advertisement),
    dropLink: () => connection?.dropLink(),
  };
}
