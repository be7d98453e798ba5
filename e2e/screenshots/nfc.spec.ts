import { buildProgram } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const PROGRAM = buildProgram(['start', 'forward']);

function waitForSession(page) {
  return page.waitForFunction(() => standIns.nfc.controls.getState().isWaitingForTag);
}

async function tapTag(page, text, tagFault = 'none') {
  await waitForSession(page);
  await page.evaluate(
    ({ text, tagFault }) => {
      standIns.nfc.controls.setState({ tagFault });
      standIns.nfc.tapTag(text);
    },
    { text, tagFault },
  );
}

async function openScanSheet(page, nfc = {}, program = PROGRAM) {
  await openApp(page, `/program/${program.id}`, { programs: [program], controls: { nfc } });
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
  await waitForSession(page);
  await page.evaluate(() => standIns.nfc.interruptSession('failed'));
  await saveScreenshot(page, 'nfc-scan-failed');
  await getButton(page, 'Try again').click();
  await tapTag(page, 'trundle:turn_left');
  await saveScreenshot(page, 'nfc-scan-read', 350);
});

test('scanning into a full program', async ({ page }) => {
  await openScanSheet(page, {}, buildProgram(Array(200).fill('beep')));
  await tapTag(page, 'trundle:horn');
  await saveScreenshot(page, 'nfc-scan-block-limit');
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
  for (const tagFault of ['locked', 'small', 'unreadable', 'lost-during-write', 'ignores-write']) {
    await tapTag(page, null, tagFault);
    await saveScreenshot(page, `nfc-write-${tagFault}`);
    await getButton(page, 'Try again').click();
  }
  await tapTag(page, 'trundle:horn');
  await saveScreenshot(page, 'nfc-write-occupied');
  await getButton(page, 'Replace it').click();
  await tapTag(page, 'trundle:horn');
  await saveScreenshot(page, 'nfc-write-done');
  await getButton(page, 'Write another').click();
  for (const availability of ['off', 'unsupported']) {
    await page.evaluate((state) => standIns.nfc.controls.setState(state), { availability });
    await saveScreenshot(page, `nfc-write-${availability}`);
  }
});
