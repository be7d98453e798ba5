import type { ScanError } from './robot-link';
import type { RobotState } from './robot-store';

export type ScanProblem = ScanError | 'off' | 'unsupported' | 'none-found';

/** The reason that no robot can be listed, or null while the list is usable or still filling. */
export function findScanProblem(state: RobotState): ScanProblem | null {
  const { adapterState, scanPhase, nearbyRobots } = state;
  if (scanPhase === 'unauthorized') return scanPhase;
  if (adapterState !== 'on' && adapterState !== 'pending') return adapterState;
  if (scanPhase === 'location-off' || scanPhase === 'failed') return scanPhase;
  return scanPhase === 'finished' && nearbyRobots.length === 0 ? 'none-found' : null;
}
