import type { Program } from '../program/program';
import { generatePython } from './generate-python';

/** The text that Run sends: the edited code as written, or the code generated from the blocks. */
export function getProgramCode(program: Program): string {
  return program.source === 'code' ? (program.editedCode ?? '') : generatePython(program.blocks);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
