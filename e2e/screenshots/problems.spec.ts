import { buildProgram } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const programs = [buildProgram(['start', 'end'])];

test('unknown route', async ({ page }) => {
  await openApp(page, '/nowhere');
  await saveScreenshot(page, 'problem-unknown-route');
});

test('missing program', async ({ page }) => {
  await openApp(page, '/program/missing');
  await saveScreenshot(page, 'problem-missing-program');
});

test('unreadable program', async ({ page }) => {
  await openApp(page, '/program/program-1', {
    programs,
    storedValues: { 'blocks:program-1': '{' },
  });
  await saveScreenshot(page, 'problem-unreadable-program');
});

test('loading program', async ({ page }) => {
  await openApp(page, '/program/program-1', { programs, controls: { storage: { reads: 'hang' } } });
  await saveScreenshot(page, 'problem-loading-program');
});

test('render error', async ({ page }) => {
  await openApp(page, '/program/program-1', { programs });
  await page.evaluate(() => {
    globalThis.standIns.camera.MarkerCamera = () => {
      throw new Error('The camera component failed to render.');
    };
  });
  await getButton(page, 'Scan').click();
  // Hides the development build's error overlay.
  await page.addStyleTag({ content: 'body > div:not(#root) { display: none }' });
  await saveScreenshot(page, 'problem-render-error', 2000);
});
