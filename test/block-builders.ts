import { getCard } from '@/lib/cards/deck';
import { clampParams, type ParamValues } from '@/lib/cards/params';
import type { Block, Program } from '@/lib/program/program';

/** A card id, or a card id with the parameter values that differ from the defaults. */
export type BlockSpec = string | [string, ParamValues];

/** A valid program with one card of each category and a loop. */
export const SQUARE_DANCE: readonly BlockSpec[] = [
  'start',
  'dash',
  'repeat',
  'forward',
  'turn_right',
  'end',
  'beep',
  'end',
];

export function buildBlocks(specs: readonly BlockSpec[], programId = 'program-1'): Block[] {
  return specs.map((spec, index) => {
    const [cardId, params] = typeof spec === 'string' ? [spec, {}] : spec;
    return {
      id: `${programId}-block-${index + 1}`,
      programId,
      cardId,
      position: index + 1,
      params: { ...clampParams(getCard(cardId)), ...params },
    };
  });
}

export function buildProgram(
  specs: readonly BlockSpec[],
  overrides: Partial<Program> = {},
): Program {
  const id = overrides.id ?? 'program-1';
  return {
    id,
    name: 'Square dance',
    source: 'blocks',
    editedCode: null,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    blocks: buildBlocks(specs, id),
    ...overrides,
  };
}
