/** About twice the longest report. */
export const MAX_LINE_BYTES = 256;

const LINE_FEED = 0x0a;

interface LineBuffer {
  /** Returns the lines that `bytes` completes, without their terminators. */
  appendBytes: (bytes: Uint8Array) => string[];
}

/**
 * Reassembles UTF-8 lines from notifications that can split a line, or a character, at any byte.
 * A line longer than `MAX_LINE_BYTES` is discarded whole.
 */
export function createLineBuffer(): LineBuffer {
  const decoder = new TextDecoder();
  let lineBytes: number[] = [];

  return {
    appendBytes: (bytes) => {
      const lines: string[] = [];
      for (const byte of bytes) {
        const isTooLong = lineBytes.length > MAX_LINE_BYTES;
        if (byte === LINE_FEED) {
          if (!isTooLong) lines.push(decoder.decode(Uint8Array.from(lineBytes)));
          lineBytes = [];
        } else if (!isTooLong) {
          lineBytes.push(byte);
        }
      }
      return lines;
    },
  };
}
