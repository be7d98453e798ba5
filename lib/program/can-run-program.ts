import { countUtf8Bytes, getProgramCode } from '../python/get-program-code';
import { MAX_CODE_BYTES, type Program } from './program';
import { validateProgram } from './validate-program';

export function canRunProgram(program: Program): boolean {
  if (program.source === 'blocks') {
    return program.blocks.length > 0 && validateProgram(program.blocks).length === 0;
  }
  const byteCount = countUtf8Bytes(getProgramCode(program));
  return byteCount > 0 && byteCount <= MAX_CODE_BYTES;
}
