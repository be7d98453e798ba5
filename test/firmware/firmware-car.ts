import { getTimeline, type BoardEvent } from './board-event';
import { callPython, exchangeMessage, terminateInterpreter } from './micropython';

const CLOCK_SYNC_INTERVAL_MS = 20;

export type FirmwareCar = ReturnType<typeof startFirmwareCar>;

let powerOffCar: (() => void) | undefined;

afterEach(() => powerOffCar?.());

/** Boots the whole firmware. Its clock follows Jest's fake timers, which must be enabled. */
export function startFirmwareCar() {
  powerOffCar?.();
  const startTime = Date.now();
  const events: BoardEvent[] = [];
  const listeners = new Set<(event: BoardEvent) => void>();
  let syncedTimeMs = 0;

  function exchangeEvents(message: object) {
    const newEvents: BoardEvent[] = exchangeMessage(message).events;
    events.push(...newEvents);
    newEvents.forEach((event) => listeners.forEach((listener) => listener(event)));
  }

  function syncClock() {
    if (Date.now() - startTime === syncedTimeMs) return;
    syncedTimeMs = Date.now() - startTime;
    exchangeEvents({ action: 'advance', timeMs: syncedTimeMs });
  }

  function sendAction(action: string, values: object = {}) {
    syncClock();
    exchangeEvents({ action, ...values });
  }

  callPython('connected_car', 'run_car');
  const syncTimer = setInterval(syncClock, CLOCK_SYNC_INTERVAL_MS);

  powerOffCar = () => {
    powerOffCar = undefined;
    clearInterval(syncTimer);
    listeners.clear();
    exchangeEvents({ action: 'power-off' });
    if (events.some((event) => event.type === 'reset')) terminateInterpreter();
  };

  return {
    events,
    getTimeMs: () => Date.now() - startTime,
    getMotorPowers: () => getTimeline(events, 'motors').at(-1)?.[1] ?? [0, 0],
    /** Returns the function that removes `listener`. */
    addEventListener: (listener: (event: BoardEvent) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connectCentral: (mtu: number) => sendAction('connect', { mtu }),
    disconnectCentral: () => sendAction('disconnect'),
    writeCommand: (bytes: Uint8Array) => sendAction('write', { bytes: [...bytes] }),
    /** While congested, the BLE stack refuses notifications. */
    setCongested: (isCongested: boolean) => sendAction('set-congested', { isCongested }),
    pressButton: () => sendAction('set-controls', { controls: { isButtonPressed: true } }),
    /** Has the effect of a native loop such as `sum(range(10**9))`. */
    blockCallbacks: () => sendAction('set-controls', { controls: { areCallbacksBlocked: true } }),
  };
}
