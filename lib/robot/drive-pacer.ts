import { DRIVE_INTERVAL_MS, MAX_DRIVE_SPEED } from './protocol';

interface DrivePacer {
  setSpeeds: (left: number, right: number) => void;
  /** Stops repeating without sending anything. */
  cancelDriving: () => void;
}

function clampSpeed(speed: number): number {
  return Math.max(-MAX_DRIVE_SPEED, Math.min(MAX_DRIVE_SPEED, Math.round(speed)));
}

/**
 * Sends the first movement and the release at once. In between it repeats the latest speeds every
 * `DRIVE_INTERVAL_MS`, changed or not, because the robot halts when `DRIVE` stops arriving.
 */
export function createDrivePacer(sendDrive: (left: number, right: number) => void): DrivePacer {
  let speeds: [left: number, right: number] = [0, 0];
  let repeatTimer: ReturnType<typeof setInterval> | undefined;

  function cancelDriving(): void {
    clearInterval(repeatTimer);
    repeatTimer = undefined;
  }

  return {
    setSpeeds: (left, right) => {
      speeds = [clampSpeed(left), clampSpeed(right)];
      const isMoving = speeds.some((speed) => speed !== 0);
      const wasMoving = repeatTimer !== undefined;
      if (isMoving === wasMoving) return;

      if (isMoving) repeatTimer = setInterval(() => sendDrive(...speeds), DRIVE_INTERVAL_MS);
      else cancelDriving();
      sendDrive(...speeds);
    },
    cancelDriving,
  };
}
