import { getPayloadSize } from './protocol';

export type Command =
  | { type: 'program'; offset: number; bytes: Uint8Array }
  | { type: 'run'; runId: number; byteCount: number }
  | { type: 'stop' }
  | { type: 'drive'; left: number; right: number }
  | { type: 'identify' };

type ProgramCommand = Extract<Command, { type: 'program' }>;

const PROGRAM_PREFIX = 'PROGRAM ';
const OFFSET_BYTES = 2;

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function encodeCommand(command: Command): Uint8Array {
  switch (command.type) {
    case 'program': {
      const { offset, bytes } = command;
      return Uint8Array.of(...encodeText(PROGRAM_PREFIX), offset >> 8, offset & 0xff, ...bytes);
    }
    case 'run':
      return encodeText(`RUN ${command.runId} ${command.byteCount}`);
    case 'stop':
      return encodeText('STOP');
    case 'drive':
      return encodeText(`DRIVE ${command.left} ${command.right}`);
    case 'identify':
      return encodeText('IDENTIFY');
  }
}

/** Splits `programBytes` into the fewest `PROGRAM` commands that each fit one write at `mtu`. */
export function splitProgram(programBytes: Uint8Array, mtu: number): ProgramCommand[] {
  const chunkSize = getPayloadSize(mtu) - PROGRAM_PREFIX.length - OFFSET_BYTES;
  return Array.from({ length: Math.ceil(programBytes.length / chunkSize) }, (_, index) => {
    const offset = index * chunkSize;
    return { type: 'program', offset, bytes: programBytes.subarray(offset, offset + chunkSize) };
  });
}
