import type { ParamValues } from '../cards/params';

export const MAX_BLOCK_COUNT = 200;
export const MAX_NESTING_DEPTH = 8;
export const MAX_NAME_LENGTH = 40;
export const MAX_PROGRAM_COUNT = 500;
export const MAX_CODE_BYTES = 20_480;

export interface Block {
  id: string;
  programId: string;
  cardId: string;
  /** 1-based; always the block's index in its program plus one. */
  position: number;
  params: ParamValues;
}

export interface Program {
  id: string;
  name: string;
  source: 'blocks' | 'code';
  editedCode: string | null;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
  blocks: readonly Block[];
}
