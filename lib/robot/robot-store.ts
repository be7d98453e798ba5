import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SettingsStore } from '../settings/settings-store';
import type { SystemService } from '../system/system-service';
import type { NearbyRobot, RobotIdentity } from './nearby-robots';
import { createRobotConnector, DISCONNECTED, type ConnectionState } from './robot-connector';
import type { AdapterState, RobotLink, ScanError } from './robot-link';
import { createRobotScanner } from './robot-scanner';

/** `scanning` includes waiting for the permission, the adapter or Android's scan limit. */
type ScanPhase = 'idle' | 'scanning' | 'finished' | ScanError;

export interface RobotState {
  /** `pending` until Bluetooth is first used. */
  adapterState: AdapterState;
  scanPhase: ScanPhase;
  nearbyRobots: readonly NearbyRobot[];
  connection: ConnectionState;
  /** Releases any connection, asks for the permission, and scans once the adapter is on. */
  startScan: () => Promise<void>;
  stopScan: () => void;
  /** Resolves true once connected; the robot is then remembered, and flashes and beeps. */
  connectRobot: (robot: RobotIdentity) => Promise<boolean>;
  identifyRobot: () => void;
  /** Writes `STOP`, disconnects and forgets the remembered robot. */
  forgetRobot: () => Promise<void>;
}

export type RobotStore = StoreApi<RobotState>;

export interface RobotDependencies {
  robotLink: RobotLink;
  system: SystemService;
  settings: SettingsStore;
}

export function createRobotStore({ robotLink, system, settings }: RobotDependencies): RobotStore {
  const connector = createRobotConnector(robotLink, (connection) => store.setState({ connection }));
  const scanner = createRobotScanner(robotLink, {
    onRobotsChange: (nearbyRobots) => store.setState({ nearbyRobots }),
    onEnd: (scanPhase) => store.setState({ scanPhase }),
  });
  const store = createStore<RobotState>(() => ({
    adapterState: 'pending',
    scanPhase: 'idle',
    nearbyRobots: [],
    connection: DISCONNECTED,
    startScan,
    stopScan,
    connectRobot: (robot) => {
      stopScan();
      return connectAndIdentify(robot, { phase: 'failed', robot });
    },
    identifyRobot,
    forgetRobot: async () => {
      isReconnectAllowed = false;
      await connector.closeConnection();
      settings.getState().forgetRobot();
    },
  }));
  let isWatchingAdapter = false;
  /** False after the user released a robot, so that another tablet can take it. */
  let isReconnectAllowed = true;

  function identifyRobot(): void {
    const { connection } = store.getState();
    if (connection.phase === 'connected') connection.client.identifyRobot();
  }

  async function connectAndIdentify(
    { deviceId, name }: RobotIdentity,
    failureState: ConnectionState,
  ): Promise<boolean> {
    const isConnected = await connector.openConnection({ deviceId, name }, failureState);
    if (!isConnected) return false;
    isReconnectAllowed = true;
    settings
      .getState()
      .rememberRobot({ deviceId, name, lastConnectedAt: new Date().toISOString() });
    identifyRobot();
    return true;
  }

  /** Starts the scan or the reconnection that was waiting for the adapter. */
  function startPendingOperation(): void {
    const { adapterState, scanPhase, connection } = store.getState();
    const { robot } = settings.getState();
    if (adapterState !== 'on') return scanner.stopScan();
    if (scanPhase === 'scanning') return scanner.startScan();
    if (
      robot &&
      isReconnectAllowed &&
      scanPhase === 'idle' &&
      connection.phase === 'disconnected'
    ) {
      void connectAndIdentify(robot, DISCONNECTED);
    }
  }

  function activateBluetooth(): void {
    if (isWatchingAdapter) return startPendingOperation();
    isWatchingAdapter = true;
    robotLink.watchAdapterState((adapterState) => {
      if (adapterState === store.getState().adapterState) return;
      // A scan that ended for any reason starts again when the adapter comes back.
      const scanPhase = store.getState().scanPhase === 'idle' ? 'idle' : 'scanning';
      store.setState({ adapterState, scanPhase });
      startPendingOperation();
    });
  }

  async function startScan(): Promise<void> {
    if (store.getState().connection.phase === 'connected') isReconnectAllowed = false;
    void connector.closeConnection();
    store.setState({ scanPhase: 'scanning', nearbyRobots: [] });
    const isGranted = await robotLink.requestPermission();
    if (store.getState().scanPhase !== 'scanning') return;
    if (isGranted) activateBluetooth();
    else store.setState({ scanPhase: 'unauthorized' });
  }

  function stopScan(): void {
    scanner.stopScan();
    store.setState({ scanPhase: 'idle' });
  }

  /** Never prompts: with no remembered robot and no blocked scan, it leaves Bluetooth untouched. */
  async function resumeBluetooth(): Promise<void> {
    if (!(await robotLink.hasPermission())) return;
    const { scanPhase } = store.getState();
    if (scanPhase === 'unauthorized' || scanPhase === 'location-off') await startScan();
    else if (scanPhase === 'idle' && settings.getState().robot) activateBluetooth();
  }

  void resumeBluetooth();
  settings.subscribe(({ isLoaded }, previous) => {
    if (isLoaded && !previous.isLoaded) void resumeBluetooth();
  });
  system.subscribeToAppActivity((activity) => {
    if (activity === 'active') void resumeBluetooth();
    // Timers pause in the background, so the radio would otherwise scan until the app returns.
    if (activity === 'background') scanner.finishScan();
  });

  return store;
}
