import type { AdapterState } from '../../lib/robot/robot-link';

export interface FakeRobotControls {
  adapterState: AdapterState;
  /** A request turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied';
  isLocationOn: boolean;
  isScanFailing: boolean;
  /** How many of `FAKE_CARS` advertise. */
  carCount: number;
  /** Switching the cars off drops the link and makes a connection attempt time out. */
  isPoweredOn: boolean;
  /** The link stays up, but no write or notification gets through. */
  isSilent: boolean;
  /** The next this many writes are rejected and not delivered. */
  refusedWriteCount: number;
  /** The next this many writes are delivered but never acknowledged. */
  unacknowledgedWriteCount: number;
  /** Notifications are lost for this long after connecting. */
  subscriptionDelayMs: number;
  mtu: number;
  /** One way: a write is acknowledged after twice this. */
  latencyMs: number;
  stepIntervalMs: number;
  /** Replaces the replay of a run: one report per step interval, after which the run stays active. */
  scriptedReports: string[] | null;
}

export const DEFAULT_FAKE_ROBOT_CONTROLS: FakeRobotControls = {
  adapterState: 'on',
  permission: 'granted',
  isLocationOn: true,
  isScanFailing: false,
  carCount: 1,
  isPoweredOn: true,
  isSilent: false,
  refusedWriteCount: 0,
  unacknowledgedWriteCount: 0,
  subscriptionDelayMs: 0,
  mtu: 247,
  latencyMs: 15,
  stepIntervalMs: 400,
  scriptedReports: null,
};

export const FAKE_CARS = [
  { deviceId: 'fake-car-7f3a', name: 'Trundle 7F3A', rssi: -48 },
  { deviceId: 'fake-car-19c2', name: 'Trundle 19C2', rssi: -71 },
  { deviceId: 'fake-car-b04e', name: 'Trundle B04E', rssi: -56 },
  { deviceId: 'fake-car-5d88', name: 'Trundle 5D88', rssi: -88 },
  { deviceId: 'fake-car-e6f1', name: 'Trundle E6F1', rssi: -66 },
  { deviceId: 'fake-car-2a97', name: 'Trundle 2A97', rssi: -83 },
  { deviceId: 'fake-car-c35b', name: 'Trundle C35B', rssi: -74 },
] as const;
