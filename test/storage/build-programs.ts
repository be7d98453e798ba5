import type { Program } from '../../lib/program/program';
import { buildProgram } from '../block-builders';

/** Programs `program-1` to `program-<programCount>`, each with Start, Forward and End. */
export function buildPrograms(programCount: number, overrides: Partial<Program> = {}): Program[] {
  return Array.from({ length: programCount }, (_, index) =>
    buildProgram(['start', 'forward', 'end'], {
      id: `program-${index + 1}`,
      name: `Program ${index + 1}`,
      ...overrides,
    }),
  );
}
