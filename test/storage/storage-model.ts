import { isDeepStrictEqual } from 'node:util';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import type { Program } from '@/lib/program/program';
import { getProgramId, isProgramKey } from '@/lib/storage/storage-keys';
import { createCrashableStorage } from './crashable-storage';
import { startDataStores } from './start-data-stores';

/** Null is the state of a program that does not exist. */
type ProgramSnapshot = Program | null;

/**
 * Runs the real stores across crashes, and tracks the states that each program may have after a
 * restart: the state of its last completed save, and every state it has had since.
 */
export async function createStorageModel() {
  const backing = createMemoryStorage();
  const allowedStates = new Map<string, ProgramSnapshot[]>();
  const faults = { failingWriteCount: 0 };
  let storage;
  let app;

  const getAllowedStates = (programId: string) => allowedStates.get(programId) ?? [null];

  function recordState(programId: string, state: ProgramSnapshot) {
    const states = getAllowedStates(programId);
    if (states.at(-1) !== state) allowedStates.set(programId, [...states, state]);
  }

  function recordWrite(key: string, value: string | null) {
    if (!isProgramKey(key)) return;
    const programId = getProgramId(key);
    const states = getAllowedStates(programId);
    const writtenState = value === null ? null : JSON.parse(value).data;
    const index = states.findIndex((state) => isDeepStrictEqual(state, writtenState));
    if (index > 0) allowedStates.set(programId, states.slice(index));
  }

  async function startApp() {
    storage = createCrashableStorage(backing, {
      shouldWriteFail: () => faults.failingWriteCount-- > 0,
      onKeyWritten: recordWrite,
    });
    app = await startDataStores(storage);
  }

  await startApp();

  return {
    faults,
    getApp: () => app,

    /** Call after each action, to record the states that it produced. */
    recordStates() {
      const { summaries, programs } = app.getPrograms();
      const listedIds = new Set<string>(summaries.map(({ id }) => id));
      for (const programId of new Set([...listedIds, ...allowedStates.keys()])) {
        if (!listedIds.has(programId)) recordState(programId, null);
        else if (programs[programId]) recordState(programId, programs[programId]);
      }
    },

    /** Call when a deletion of every program starts: from then on any of them may be gone. */
    allowDeletionOfAll() {
      for (const programId of allowedStates.keys()) recordState(programId, null);
    },

    /** Call when everything must have been saved: only the current states stay allowed. */
    requireCurrentStates() {
      for (const [programId, states] of allowedStates)
        allowedStates.set(programId, states.slice(-1));
    },

    /** Crashes and restarts the app. Returns each program's state beside its allowed states. */
    async restartApp() {
      storage.crash();
      // A second process reads every program, so that the app under test has none opened.
      const readerStorage = { ...backing, setItem: async () => {} };
      const { getPrograms } = await startDataStores(readerStorage);
      for (const { id } of getPrograms().summaries) await getPrograms().openProgram(id);
      await startApp();

      const { programs } = getPrograms();
      const programIds = new Set([...allowedStates.keys(), ...Object.keys(programs)]);
      const results = [...programIds].map((programId) => ({
        programId,
        state: programs[programId] ?? null,
        allowedStates: getAllowedStates(programId),
      }));
      allowedStates.clear();
      for (const { programId, state } of results) if (state) allowedStates.set(programId, [state]);
      return results;
    },
  };
}
