import { liftBlock, moveLiftedBlock, renderBuilder } from '@/test/builder/builder-driver';
import { listRowLabels, trackRenders } from '@/test/builder/track-renders';
import { pressButton } from '@/test/render-app';

const LARGEST_PROGRAM = ['start', 'repeat', 'forward', 'end', ...Array(195).fill('forward'), 'end'];

describe('the Builder at 200 blocks', () => {
  it('renders 1 row for a parameter edit', async () => {
    await renderBuilder(LARGEST_PROGRAM);
    await pressButton(/^Block 3:/);
    const listRendered = trackRenders();

    await pressButton('More');

    expect(listRowLabels(listRendered())).toEqual(['Block 3: Forward, 21 cm, inside 1 block']);
  });

  it('draws only the lifted block again at a lift', async () => {
    await renderBuilder(LARGEST_PROGRAM);
    const listRendered = trackRenders();

    await liftBlock(5);

    expect(listRendered().filter(({ props }) => props.children === '20\u00a0cm')).toHaveLength(1);
  });

  it('renders nothing between lift and drop', async () => {
    await renderBuilder(LARGEST_PROGRAM);
    await liftBlock(2);
    const listRendered = trackRenders();

    for (const position of [3, 4, 5, 6]) await moveLiftedBlock(position);

    expect(listRendered()).toHaveLength(0);
  });
});
