import { mergeAdvertisements, toNearbyRobot, type NearbyRobot } from './nearby-robots';
import type { Advertisement, RobotLink, ScanError } from './robot-link';

const SCAN_DURATION_MS = 10_000;

const SIGNAL_REFRESH_INTERVAL_MS = 1000;
// Android refuses a sixth scan start within 30 s. The extra second absorbs clock differences.
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;

interface ScannerListeners {
  /** Robots keep the order in which they were first seen. */
  onRobotsChange: (robots: NearbyRobot[]) => void;
  onEnd: (result: 'finished' | ScanError) => void;
}

interface RobotScanner {
  /** Replaces any current scan with one of `SCAN_DURATION_MS`, delayed if Android would refuse. */
  startScan: () => void;
  stopScan: () => void;
  /** Ends the current scan, if any, as though its duration had elapsed. */
  finishScan: () => void;
}

export function createRobotScanner(link: RobotLink, listeners: ScannerListeners): RobotScanner {
  let recentStartTimes: number[] = [];
  let cancelScan: (() => void) | undefined;

  function stopScan(): void {
    cancelScan?.();
    cancelScan = undefined;
  }

  function endScan(result: 'finished' | ScanError): void {
    stopScan();
    listeners.onEnd(result);
  }

  function getStartDelayMs(): number {
    const limitingStartTime = recentStartTimes.at(-MAX_STARTS_PER_WINDOW) ?? -Infinity;
    return Math.min(START_WINDOW_MS, limitingStartTime + START_WINDOW_MS - Date.now());
  }

  function startNativeScan(): void {
    recentStartTimes = [...recentStartTimes, Date.now()].slice(-MAX_STARTS_PER_WINDOW);
    const advertisements = new Map<string, Advertisement>();
    const publishRobots = (): void =>
      listeners.onRobotsChange([...advertisements.values()].map(toNearbyRobot));

    const stopNativeScan = link.startScan({
      // A new robot or name is published at once; signal strengths wait for the refresh timer.
      onAdvertisement: (advertisement) => {
        const previous = advertisements.get(advertisement.deviceId);
        const merged = mergeAdvertisements(previous, advertisement);
        advertisements.set(merged.deviceId, merged);
        if (!previous || previous.localName !== merged.localName) publishRobots();
      },
      onError: endScan,
    });
    const refreshTimer = setInterval(publishRobots, SIGNAL_REFRESH_INTERVAL_MS);
    const endTimer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
    cancelScan = () => {
      clearInterval(refreshTimer);
      clearTimeout(endTimer);
      stopNativeScan();
    };
  }

  return {
    startScan: () => {
      stopScan();
      const delayMs = getStartDelayMs();
      if (delayMs <= 0) return startNativeScan();
      const delayTimer = setTimeout(startNativeScan, delayMs);
      cancelScan = () => clearTimeout(delayTimer);
    },
    stopScan,
    finishScan: () => {
      if (cancelScan) endScan('finished');
    },
  };
}
