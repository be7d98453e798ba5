import type { FakeRobotControls } from '@/dev/robot/fake-robot-controls';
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
import { CONNECT_DURATION_MS, FIRST_CAR } from './fake-cars';

// These helpers need Jest's fake timers.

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
