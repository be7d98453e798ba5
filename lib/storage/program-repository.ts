import { z } from 'zod';
import { findCard } from '../cards/deck';
import type { Program } from '../program/program';
import {
  programSummarySchema,
  sortSummaries,
  summarizeProgram,
  type ProgramSummary,
} from '../program/program-summary';
import { reconcileBlocks } from '../program/reconcile-blocks';
import type { KeyValueStorage } from './key-value-storage';
import type { SaveQueue } from './save-queue';
import { getProgramId, getProgramKey, INDEX_KEY, isProgramKey } from './storage-keys';
import { parseValue } from './stored-value';

const indexSchema = z.array(programSummarySchema);

const programSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['blocks', 'code']),
  editedCode: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  blocks: z.array(
    z.object({
      id: z.string(),
      cardId: z.string().refine((cardId) => findCard(cardId) !== undefined),
      params: z.record(z.string(), z.union([z.number(), z.string()])),
    }),
  ),
});

export interface ProgramIndex {
  /** The last edited first. */
  summaries: readonly ProgramSummary[];
  /** Programs whose value failed to read or parse. One that the index knows has a summary too. */
  unreadableIds: readonly string[];
}

export interface ProgramRepository {
  /** Rejects only if storage cannot list its keys. */
  readIndex: () => Promise<ProgramIndex>;
  /** Resolves to null when the value is missing, fails to read or fails to parse. */
  readProgram: (programId: string) => Promise<Program | null>;
  saveIndex: (summaries: readonly ProgramSummary[]) => void;
  saveProgram: (program: Program) => void;
  removeProgram: (programId: string) => void;
  removeAllPrograms: () => Promise<void>;
}

export function createProgramRepository(
  storage: KeyValueStorage,
  saveQueue: SaveQueue,
): ProgramRepository {
  async function readValue<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    return parseValue(await storage.getItem(key).catch(() => null), schema);
  }

  async function readProgram(programId: string): Promise<Program | null> {
    const program = await readValue(getProgramKey(programId), programSchema);
    if (program?.id !== programId) return null;
    return { ...program, blocks: reconcileBlocks(programId, program.blocks) };
  }

  function saveIndex(summaries: readonly ProgramSummary[]): void {
    saveQueue.scheduleWrite(INDEX_KEY, summaries);
  }

  /** The program keys are authoritative: the stored index only saves reading their values. */
  async function readIndex(): Promise<ProgramIndex> {
    const keys = await storage.getAllKeys();
    const unindexedIds = new Set(keys.filter(isProgramKey).map(getProgramId));
    const storedSummaries = (await readValue(INDEX_KEY, indexSchema)) ?? [];
    // `delete` returns false for a summary whose program key is gone.
    const summaries = storedSummaries.filter(({ id }) => unindexedIds.delete(id));

    let isIndexStale = summaries.length < storedSummaries.length;
    const unreadableIds: string[] = [];
    for (const programId of unindexedIds) {
      const program = await readProgram(programId);
      if (program) {
        summaries.push(summarizeProgram(program));
        isIndexStale = true;
      } else {
        unreadableIds.push(programId);
      }
    }

    if (isIndexStale) saveIndex(summaries);
    return { summaries: sortSummaries(summaries), unreadableIds };
  }

  return {
    readIndex,
    readProgram,
    saveIndex,
    saveProgram: (program) => saveQueue.scheduleWrite(getProgramKey(program.id), program),
    removeProgram: (programId) => saveQueue.scheduleRemoval(getProgramKey(programId)),
    removeAllPrograms: () => saveQueue.removeKeys((key) => key === INDEX_KEY || isProgramKey(key)),
  };
}
