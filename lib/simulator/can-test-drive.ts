import { canRunProgram } from '../program/can-run-program';
import type { Program } from '../program/program';

export function canTestDrive(program: Program): boolean {
  return program.source === 'blocks' && canRunProgram(program);
}
