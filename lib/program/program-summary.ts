import { z } from 'zod';
import { getCard } from '../cards/deck';
import { analyzeStructure } from './analyze-structure';
import type { Program } from './program';

const THUMBNAIL_BLOCK_COUNT = 6;

/** What Home shows of a program, so that start-up reads no block list. */
export const programSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(['blocks', 'code']),
  blockCount: z.int(),
  updatedAt: z.iso.datetime(),
  /** `[markerId, depth]` of the first blocks. */
  thumbnail: z.array(z.tuple([z.int(), z.int()])),
});

export type ProgramSummary = z.infer<typeof programSummarySchema>;

export function summarizeProgram(program: Program): ProgramSummary {
  const { id, name, source, blocks, updatedAt } = program;
  const thumbnail = analyzeStructure(blocks.slice(0, THUMBNAIL_BLOCK_COUNT)).map(
    ({ block, depth }): [number, number] => [getCard(block.cardId).markerId, depth],
  );
  return { id, name, source, blockCount: blocks.length, updatedAt, thumbnail };
}

/** Returns `summaries` with the last edited first. */
export function sortSummaries(summaries: readonly ProgramSummary[]): ProgramSummary[] {
  // UTC timestamps in ISO 8601 sort as text.
  return [...summaries].sort(
    (left, right) =>
      Number(left.updatedAt < right.updatedAt) - Number(left.updatedAt > right.updatedAt),
  );
}
