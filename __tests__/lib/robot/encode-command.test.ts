import { encodeCommand, encodeText, splitProgram } from '@/lib/robot/encode-command';

it.each([
  [{ type: 'run', runId: 7, byteCount: 20480 }, 'RUN 7 20480'],
  [{ type: 'stop' }, 'STOP'],
  [{ type: 'drive', left: -100, right: 35 }, 'DRIVE -100 35'],
  [{ type: 'identify' }, 'IDENTIFY'],
])('encodes %j as ASCII with no terminator', (command, expectedText) => {
  expect(String.fromCharCode(...encodeCommand(command))).toBe(expectedText);
});

it('encodes the offset of a chunk as a big-endian uint16', () => {
  const bytes = encodeCommand({ type: 'program', offset: 0x1234, bytes: Uint8Array.of(0xc3) });

  expect([...bytes]).toEqual([...encodeText('PROGRAM '), 0x12, 0x34, 0xc3]);
});

it.each([
  [23, 20],
  [185, 182],
  [517, 244],
])('fills a write at MTU %i with %i bytes', (mtu, expectedSize) => {
  const [firstChunk] = splitProgram(new Uint8Array(1000), mtu);

  expect(encodeCommand(firstChunk)).toHaveLength(expectedSize);
});
