import { FAKE_CARS, type FakeRobotControls } from '@/dev/robot/fake-robot-controls';
import { createFakeRobotLink } from '@/dev/robot/fake-robot-link';
import { createFakeStorage } from '@/dev/storage/fake-storage';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { createFakeSystem } from '@/dev/system/fake-system';
import { connectRobotClient } from '@/lib/robot/robot-client';
import { createRobotStores } from '@/lib/robot/robot-stores';
import type { RunEvent } from '@/lib/robot/run-event';
import { createDataStores } from '@/lib/storage/data-stores';
import { createToastStore } from '@/lib/toasts/toast-store';
import { buildStoredValues, type StoredData } from '@/test/storage/seed-storage';

// These helpers need Jest's fake timers.

export const FIRST_CAR = { deviceId: FAKE_CARS[0].deviceId, name: FAKE_CARS[0].name };
export const SECOND_CAR = { deviceId: FAKE_CARS[1].deviceId, name: FAKE_CARS[1].name };
export const REMEMBERED_CAR = { ...FIRST_CAR, lastConnectedAt: '2027-01-04T09:00:00.000Z' };

/** Long enough to connect, shake hands and identify at the default latency. */
export const CONNECT_DURATION_MS = 300;

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** A connected client. The link's log starts after the handshake. */
export async function createConnectedClient(
  controls: Partial<FakeRobotControls> = {},
  link = createFakeRobotLink(),
) {
  link.controls.setState(controls);
  const onConnectionLost = jest.fn();
  const pendingClient = connectRobotClient(link, FIRST_CAR.deviceId, {
    signal: new AbortController().signal,
    onConnectionLost,
  });
  await advanceTime(2000);
  const client = await pendingClient;
  const log = link.getLog();
  log.writes.length = 0;
  const events: RunEvent[] = [];
  const runProgram = (code: string) => client.runProgram(code, (event) => events.push(event));
  return { link, log, client, events, runProgram, onConnectionLost };
}

/** The robot stores of an app that has just launched with `storedData`. */
export async function launchRobotStores(
  controls: Partial<FakeRobotControls> = {},
  storedData: StoredData = {},
) {
  const link = createFakeRobotLink();
  link.controls.setState(controls);
  const system = createFakeSystem();
  const storage = createFakeStorage(createMemoryStorage(buildStoredValues(storedData)));
  const { settings, loadData } = createDataStores({ storage, system, toasts: createToastStore() });
  const stores = createRobotStores({ robotLink: link, system, settings });
  await loadData();
  await advanceTime(CONNECT_DURATION_MS);
  return { ...stores, link, log: link.getLog(), system, settings };
}
