import { connectRobotClient } from '@/lib/robot/robot-client';
import type { RunEvent } from '@/lib/robot/run-event';
import { startFirmwareCar } from './firmware-car';
import { createFirmwareLink, type LinkOptions } from './firmware-link';

const HANDSHAKE_DURATION_MS = 100;

/** Boots a car and connects the app's protocol client to it. Needs Jest's fake timers. */
export async function connectClient(linkOptions?: LinkOptions) {
  const car = startFirmwareCar();
  const link = createFirmwareLink(car, linkOptions);
  const pendingClient = connectRobotClient(link, 'firmware-car', {
    signal: new AbortController().signal,
    onConnectionLost: () => {},
  });
  await jest.advanceTimersByTimeAsync(HANDSHAKE_DURATION_MS);
  const client = await pendingClient;

  /** Starts `code` and lets `durationMs` pass. The returned list receives later events too. */
  async function runProgram(code: string, durationMs: number) {
    const runEvents: RunEvent[] = [];
    client.runProgram(code, (event) => runEvents.push(event));
    await jest.advanceTimersByTimeAsync(durationMs);
    return runEvents;
  }

  return { car, link, client, runProgram };
}

export function getPrintedLines(runEvents: readonly RunEvent[]) {
  return runEvents.flatMap((event) => (event.type === 'print' ? [event.text] : []));
}
