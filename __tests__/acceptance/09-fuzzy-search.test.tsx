import { getTileLabels, typeQuery } from '@/test/library/library-queries';
import { renderApp } from '@/test/render-app';

it('shows Forward first for "forwrd"', async () => {
  await renderApp({ url: '/library' });

  await typeQuery('forwrd');

  expect(getTileLabels()[0]).toBe('Forward');
});
