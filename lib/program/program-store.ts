import { createStore } from 'zustand/vanilla';
import type { SettingsStore } from '../settings/settings-store';
import type { ProgramRepository } from '../storage/program-repository';
import { numberBlocks } from './create-block';
import { createId } from './create-id';
import type { EditHistory } from './edit-history';
import { MAX_PROGRAM_COUNT, type Program } from './program';
import { createProgramEditActions } from './program-edit-actions';
import { createCopyName, createDefaultName } from './program-name';
import {
  EMPTY_PROGRAM_DATA,
  getOpenedProgram,
  getProgramIds,
  type OpenResult,
  type ProgramState,
  type ProgramStore,
} from './program-state';
import { sortSummaries, summarizeProgram, type ProgramSummary } from './program-summary';

interface ProgramStoreDependencies {
  repository: ProgramRepository;
  settings: SettingsStore;
  /** Resolves when `status` has left `loading`. */
  loadData: () => Promise<void>;
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([otherKey]) => otherKey !== key));
}

function buildNewProgram(content: Omit<Program, 'id' | 'createdAt' | 'updatedAt'>): Program {
  const id = createId();
  const now = new Date().toISOString();
  const drafts = content.blocks.map((block) => ({ ...block, id: createId() }));
  return { ...content, id, createdAt: now, updatedAt: now, blocks: numberBlocks(id, drafts) };
}

export function createProgramStore({
  repository,
  settings,
  loadData,
}: ProgramStoreDependencies): ProgramStore {
  return createStore<ProgramState>((set, get) => {
    const isListed = (programId: string): boolean => getProgramIds(get()).has(programId);
    const getNames = (): string[] => get().summaries.map(({ name }) => name);
    const canAddProgram = (): boolean =>
      get().status === 'ready' && getProgramIds(get()).size < MAX_PROGRAM_COUNT;

    function getOtherSummaries(programId: string): ProgramSummary[] {
      return get().summaries.filter(({ id }) => id !== programId);
    }

    /** Puts `program` and its summary into the state, in one update. */
    function setProgram(program: Program, history?: EditHistory): void {
      const { programs, histories, unreadableIds } = get();
      set({
        programs: { ...programs, [program.id]: program },
        histories: history ? { ...histories, [program.id]: history } : histories,
        summaries: sortSummaries([summarizeProgram(program), ...getOtherSummaries(program.id)]),
        unreadableIds: unreadableIds.filter((id) => id !== program.id),
      });
    }

    function commitProgram(program: Program, history?: EditHistory): void {
      setProgram(program, history);
      repository.saveProgram(program);
      repository.saveIndex(get().summaries);
      settings.getState().updateSettings({ lastProgramId: program.id });
    }

    async function readProgram(programId: string): Promise<void> {
      const program = await repository.readProgram(programId);
      // The program may have been deleted, or opened and edited, during the read.
      if (!isListed(programId) || get().programs[programId]) return;
      if (!program) {
        set({ unreadableIds: [...new Set([...get().unreadableIds, programId])] });
        return;
      }
      const indexedSummary = get().summaries.find(({ id }) => id === programId);
      setProgram(program);
      const isSummaryStale =
        JSON.stringify(indexedSummary) !== JSON.stringify(summarizeProgram(program));
      if (isSummaryStale) repository.saveIndex(get().summaries);
    }

    async function loadProgram(programId: string): Promise<OpenResult> {
      await loadData();
      if (get().status === 'error') return 'unreadable';
      if (isListed(programId) && !get().programs[programId]) await readProgram(programId);

      if (Object.hasOwn(get().programs, programId)) return 'opened';
      return isListed(programId) ? 'unreadable' : 'missing';
    }

    return {
      ...EMPTY_PROGRAM_DATA,
      status: 'loading',
      ...createProgramEditActions(get, commitProgram),
      loadProgram,

      openProgram: async (programId) => {
        const result = await loadProgram(programId);
        if (result === 'opened' && isListed(programId)) {
          settings.getState().updateSettings({ lastProgramId: programId });
        }
        return result;
      },

      createProgram: () => {
        if (!canAddProgram()) return null;
        const name = createDefaultName(getNames());
        const program = buildNewProgram({ name, source: 'blocks', editedCode: null, blocks: [] });
        set({ programs: { ...get().programs, [program.id]: program } });
        return program.id;
      },

      duplicateProgram: (programId) => {
        if (!canAddProgram()) return null;
        const original = getOpenedProgram(get(), programId);
        const name = createCopyName(original.name, getNames());
        const copy = buildNewProgram({ ...original, name });
        commitProgram(copy);
        return copy.id;
      },

      deleteProgram: (programId) => {
        const { programs, histories, unreadableIds } = get();
        set({
          programs: omitKey(programs, programId),
          histories: omitKey(histories, programId),
          summaries: getOtherSummaries(programId),
          unreadableIds: unreadableIds.filter((id) => id !== programId),
        });
        repository.removeProgram(programId);
        repository.saveIndex(get().summaries);
        const { lastProgramId, updateSettings } = settings.getState();
        if (lastProgramId === programId) updateSettings({ lastProgramId: null });
      },

      restoreProgram: (program) => {
        if (!canAddProgram()) return false;
        commitProgram(program);
        return true;
      },

      deleteAllPrograms: async () => {
        await loadData();
        await repository.removeAllPrograms();
        // After a failed start-up the settings are still unread, so `status` stays as it is.
        set({ ...EMPTY_PROGRAM_DATA, status: get().status });
        settings.getState().updateSettings({ lastProgramId: null });
      },
    };
  });
}
