import { i18n } from '../i18n/i18n';
import type { Advertisement } from './robot-link';

export interface RobotIdentity {
  deviceId: string;
  name: string;
}

export type SignalStrength = 'weak' | 'good' | 'strong';

export interface NearbyRobot extends RobotIdentity {
  signalStrength: SignalStrength;
}

const STRONG_SIGNAL_DBM = -60;
const GOOD_SIGNAL_DBM = -80;

function getSignalStrength(rssi: number | null): SignalStrength {
  if (rssi === null || rssi < GOOD_SIGNAL_DBM) return 'weak';
  return rssi < STRONG_SIGNAL_DBM ? 'good' : 'strong';
}

/** An advertisement can omit any field, so each field keeps its last known value. */
export function mergeAdvertisements(
  previous: Advertisement | undefined,
  next: Advertisement,
): Advertisement {
  return {
    deviceId: next.deviceId,
    localName: next.localName ?? previous?.localName ?? null,
    cachedName: next.cachedName ?? previous?.cachedName ?? null,
    rssi: next.rssi ?? previous?.rssi ?? null,
  };
}

export function toNearbyRobot(advertisement: Advertisement): NearbyRobot {
  const { deviceId, localName, cachedName, rssi } = advertisement;
  return {
    deviceId,
    name: localName ?? cachedName ?? i18n.t('robot.unnamed'),
    signalStrength: getSignalStrength(rssi),
  };
}
