import { buildProgram } from '@/test/block-builders';
import { listRowLabels, trackRenders } from '@/test/builder/track-renders';
import { advanceTime } from '@/test/render-app';
import { startScriptedRun } from '@/test/robot/run-route';

const UPLOAD_DURATION_MS = 2500;
const LARGEST_PROGRAM = buildProgram([
  'start',
  'repeat',
  'repeat',
  'beep',
  'end',
  'end',
  ...Array(193).fill('horn'),
  'end',
]);

describe('the Run screen at 200 blocks', () => {
  it('renders 2 rows for a STEP that leaves two loops', async () => {
    const { sendReports } = await startScriptedRun(LARGEST_PROGRAM);
    await advanceTime(UPLOAD_DURATION_MS);
    await sendReports('STEP 2', 'LOOP 2 4', 'STEP 3', 'LOOP 3 4', 'STEP 4');
    const listRendered = trackRenders();

    await sendReports('STEP 7');

    expect(listRowLabels(listRendered())).toEqual([
      'Block 4: Beep, inside 2 blocks',
      'Block 7: Horn, running now',
    ]);
  });
});
