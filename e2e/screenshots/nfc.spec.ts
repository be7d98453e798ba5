import { buildProgram } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const PROGRAM = buildProgram(['start', 'forward']);

async function tapTag(page, text, tagFault = 'none') {
  await page.waitForFunction(() => standIns.nfc.controls.getState().isWaitingForTag);
  await page.evaluate(
    ({ text, tagFault }) => {
      standIns.nfc.controls.setState({ tagFault });
      standIns.nfc.tapTag(text);
    },
    { text, tagFault },
  );
}

async function openScanSheet(page, nfc = {}) {
  await openApp(page, `/program/${PROGRAM.id}`, { programs: [PROGRAM], controls: { nfc } });
  await getButton(page, 'NFC').click();
}

test('scanning', async ({ page }) => {
  await openScanSheet(page);
  await saveScreenshot(page, 'nfc-scan-waiting');
  await tapTag(page, 'hello');
  await saveScreenshot(page, 'nfc-scan-unknown-card');
  await getButton(page, 'Try again').click();
  await tapTag(page, null, 'unreadable');
  await saveScreenshot(page, 'nfc-scan-unreadable');
  await getButton(page, 'Try again').click();
  await tapTag(page, 'trundle:turn_left');
  await saveScreenshot(page, 'nfc-scan-read', 350);
});

for (const availability of ['off', 'unsupported']) {
  test(`NFC ${availability}`, async ({ page }) => {
    await openScanSheet(page, { availability });
    await saveScreenshot(page, `nfc-scan-${availability}`);
  });
}

test('writing a sticker', async ({ page }) => {
  await openApp(page, '/library');
  await getButton(page, /^Repeat,/).click();
  await saveScreenshot(page, 'nfc-write-entry');
  await getButton(page, 'Write an NFC sticker').click();
  await saveScreenshot(page, 'nfc-write-waiting');
  for (const tagFault of ['locked', 'small', 'lost-during-write']) {
    await tapTag(page, null, tagFault);
    await saveScreenshot(page, `nfc-write-${tagFault}`);
    await getButton(page, 'Try again').click();
  }
  await tapTag(page, 'trundle:horn');
  await saveScreenshot(page, 'nfc-write-occupied');
  await getButton(page, 'Replace it').click();
  await tapTag(page, 'trundle:horn');
  await saveScreenshot(page, 'nfc-write-done');
});
