import fc from 'fast-check';
import { encodeText } from '@/lib/robot/encode-command';
import { createLineBuffer, MAX_LINE_BYTES } from '@/lib/robot/line-buffer';

it('returns three lines that share one notification', () => {
  const lines = createLineBuffer().appendBytes(encodeText('RUN 1\nSTEP 1\nDONE\n'));

  expect(lines).toEqual(['RUN 1', 'STEP 1', 'DONE']);
});

it('returns the same lines wherever the bytes are split', () => {
  const lineArbitrary = fc.stringMatching(/^[A-Z0-9 é✓]{0,30}$/).map((text) => `${text}🚗`);
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.integer({ min: 1, max: 40 }), (lines, splitSize) => {
      const bytes = encodeText(lines.map((line) => `${line}\n`).join(''));
      const buffer = createLineBuffer();
      const receivedLines = [];

      for (let offset = 0; offset < bytes.length; offset += splitSize) {
        receivedLines.push(...buffer.appendBytes(bytes.slice(offset, offset + splitSize)));
      }

      expect(receivedLines).toEqual(lines);
    }),
  );
});

it('discards all of an overlong line and reads the next one', () => {
  const bytes = encodeText(`${'x'.repeat(MAX_LINE_BYTES + 1)}DONE\nSTEP 2\n`);

  expect(createLineBuffer().appendBytes(bytes)).toEqual(['STEP 2']);
});
