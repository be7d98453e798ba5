// The app's side of docs/protocol.md.

export const SERVICE_UUID = 'e2ef0001-d28f-41e4-8ff3-4e2ac04acac3';
export const COMMAND_UUID = 'e2ef0002-d28f-41e4-8ff3-4e2ac04acac3';
export const REPORT_UUID = 'e2ef0003-d28f-41e4-8ff3-4e2ac04acac3';

export const MIN_MTU = 23;
export const MAX_MTU = 247;
export const MAX_RUN_ID = 255;
export const MAX_DRIVE_SPEED = 100;

export const CONNECT_TIMEOUT_MS = 10_000;
export const HANDSHAKE_ATTEMPT_COUNT = 3;
export const HANDSHAKE_INTERVAL_MS = 500;
export const WRITE_TIMEOUT_MS = 1000;
export const KEEP_ALIVE_INTERVAL_MS = 500;
export const REPORT_TIMEOUT_MS = 3000;
export const STOP_ECHO_TIMEOUT_MS = 1500;
export const DRIVE_INTERVAL_MS = 100;

const ATT_HEADER_BYTES = 3;

/** The number of bytes that one write or notification holds. */
export function getPayloadSize(mtu: number): number {
  return Math.min(mtu, MAX_MTU) - ATT_HEADER_BYTES;
}
