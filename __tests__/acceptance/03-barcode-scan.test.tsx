import { listBlockLabels, renderBuilder } from '@/test/builder/builder-driver';
import { advanceTime, pressButton } from '@/test/render-app';
import { selectMode, showCard } from '@/test/scanning/scanner-driver';

it('appends a Beep block when the barcode of the Beep card is scanned', async () => {
  const { camera } = await renderBuilder(['forward']);
  await pressButton('Scan');
  await selectMode('Barcode');

  await showCard(camera, 'beep');
  await advanceTime(1500);

  expect(listBlockLabels()).toEqual(['Forward', 'Beep']);
});
