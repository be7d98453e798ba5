import { parseReport } from '@/lib/robot/parse-report';

it.each([
  ['RUN 255', { type: 'run', runId: 255 }],
  ['STEP 0', { type: 'step', step: 0 }],
  ['LINE 12', { type: 'line', line: 12 }],
  ['LOOP 2 14', { type: 'loop', step: 2, iteration: 14 }],
  ['REMOTE rc', { type: 'remote', mode: 'rc' }],
  ['REMOTE tank', { type: 'remote', mode: 'tank' }],
  ['PRINT   DONE é', { type: 'print', text: '  DONE é' }],
  ['PRINT ', { type: 'print', text: '' }],
  ['DONE', { type: 'done' }],
  ['ERR 12 NameError: x 3', { type: 'error', line: 12, text: 'NameError: x 3' }],
  ['STOP', { type: 'stop' }],
])('parses "%s"', (line, expectedReport) => {
  expect(parseReport(line)).toEqual(expectedReport);
});

it.each(['', 'STEP', 'STEP -1', 'STEP 1 2', 'REMOTE boat', 'PRINTER', 'ERR x', 'BATTERY 80'])(
  'returns null for "%s"',
  (line) => {
    expect(parseReport(line)).toBeNull();
  },
);
