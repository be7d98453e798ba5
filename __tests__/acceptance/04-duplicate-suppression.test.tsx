import { listBlockLabels } from '@/test/builder/builder-driver';
import { pressButton } from '@/test/render-app';
import { renderScanner, toggleContinuous } from '@/test/scanning/scanner-driver';
import { createScriptedCamera } from '@/test/scanning/scripted-camera';

it('adds exactly two blocks when one card is held in view for 3 s', async () => {
  const { camera } = await renderScanner({ camera: createScriptedCamera() });
  toggleContinuous();

  await camera.holdCard('forward', 3000);

  await pressButton('Back');
  expect(listBlockLabels()).toEqual(['Forward', 'Forward']);
});
