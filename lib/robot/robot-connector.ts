import type { RobotIdentity } from './nearby-robots';
import { connectRobotClient, type RobotClient } from './robot-client';
import type { RobotLink } from './robot-link';

export type ConnectionState =
  | { phase: 'disconnected' }
  | { phase: 'connecting'; robot: RobotIdentity }
  | { phase: 'connected'; robot: RobotIdentity; client: RobotClient }
  /** An attempt that the user started did not succeed. */
  | { phase: 'failed'; robot: RobotIdentity };

export const DISCONNECTED: ConnectionState = { phase: 'disconnected' };

interface RobotConnector {
  /**
   * Replaces the current connection or attempt, and resolves true if the new one is established.
   * A failure leaves `failureState`; a canceled attempt changes nothing.
   */
  openConnection: (robot: RobotIdentity, failureState: ConnectionState) => Promise<boolean>;
  /** Cancels the attempt, or writes `STOP` and disconnects. */
  closeConnection: () => Promise<void>;
}

/** Holds at most one connection. Each attempt waits until the previous one has released the link. */
export function createRobotConnector(
  link: RobotLink,
  onChange: (connection: ConnectionState) => void,
): RobotConnector {
  let controller = new AbortController();
  let latestAttempt: Promise<RobotClient | null> = Promise.resolve(null);

  function releaseLink(): Promise<null> {
    controller.abort();
    return latestAttempt.then((client) => client?.disconnectDevice()).then(() => null);
  }

  return {
    openConnection: async (robot, failureState) => {
      const linkRelease = releaseLink();
      controller = new AbortController();
      const { signal } = controller;
      const onConnectionLost = (): void => {
        if (!signal.aborted) onChange(DISCONNECTED);
      };
      const attempt = linkRelease
        .then(() => connectRobotClient(link, robot.deviceId, { signal, onConnectionLost }))
        .catch(() => null);
      latestAttempt = attempt;
      onChange({ phase: 'connecting', robot });

      const client = await attempt;
      if (signal.aborted) return false;
      onChange(client ? { phase: 'connected', robot, client } : failureState);
      return client !== null;
    },
    closeConnection: async () => {
      latestAttempt = releaseLink();
      onChange(DISCONNECTED);
      await latestAttempt;
    },
  };
}
