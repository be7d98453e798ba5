import type { Command } from '../../lib/robot/encode-command';
import { MAX_DRIVE_SPEED, MAX_RUN_ID } from '../../lib/robot/protocol';

const PROGRAM_PREFIX = 'PROGRAM ';
const PROGRAM_HEADER_BYTES = PROGRAM_PREFIX.length + 2;

/** The robot's side of `encodeCommand`. Returns null for an unknown or malformed command. */
export function decodeCommand(bytes: Uint8Array): Command | null {
  const text = String.fromCharCode(...bytes);
  if (text === 'STOP') return { type: 'stop' };
  if (text === 'IDENTIFY') return { type: 'identify' };
  if (text.startsWith(PROGRAM_PREFIX) && bytes.length >= PROGRAM_HEADER_BYTES) {
    const offset = new DataView(bytes.buffer, bytes.byteOffset).getUint16(PROGRAM_PREFIX.length);
    return { type: 'program', offset, bytes: bytes.slice(PROGRAM_HEADER_BYTES) };
  }

  const [, keyword, ...numbers] = /^(RUN|DRIVE) (-?\d+) (-?\d+)$/.exec(text) ?? [];
  const [first = 0, second = 0] = numbers.map(Number);
  if (keyword === 'RUN' && first >= 1 && first <= MAX_RUN_ID && second >= 0) {
    return { type: 'run', runId: first, byteCount: second };
  }
  if (keyword === 'DRIVE' && Math.max(Math.abs(first), Math.abs(second)) <= MAX_DRIVE_SPEED) {
    return { type: 'drive', left: first, right: second };
  }
  return null;
}
