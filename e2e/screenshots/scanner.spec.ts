import { FOREIGN_CARD, GAP } from '../../dev/camera/camera-controls';
import { buildProgram } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const SQUARE_ROWS = [
  ['start', 'dash', 'repeat', 'forward'],
  ['turn_right', 'end', 'beep', 'end'],
];
const FULL_PROGRAM = buildProgram(Array(200).fill('beep'));

async function openScanner(page, mode, { program = buildProgram(['start']), camera = {} } = {}) {
  await page.clock.install();
  await openApp(page, `/program/${program.id}/scan?mode=${mode}`, {
    programs: [program],
    controls: { camera },
  });
}

function showCards(page, ...cardRows) {
  return page.evaluate((rows) => standIns.camera.showCards(...rows), cardRows);
}

/** Shows the cards for `durationMs` on a paused clock, so that a brief state can be captured. */
async function showCardsFor(page, durationMs, ...cardRows) {
  await page.getByRole('tablist').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await showCards(page, ...cardRows);
  await page.clock.runFor(durationMs);
}

test('waiting for a card', async ({ page }) => {
  await openScanner(page, 'card');
  await getButton(page, 'Turn the light on').click();
  await saveScreenshot(page, 'scanner-waiting');
});

for (const mode of ['card', 'row']) {
  test(`the dev card tray in ${mode} mode`, async ({ page }) => {
    await openScanner(page, mode, { camera: { isTrayVisible: true } });
    await saveScreenshot(page, `scanner-tray-${mode}`);
  });
}

test('card added', async ({ page }) => {
  await openScanner(page, 'card');
  await showCardsFor(page, 1000, ['forward']);
  await saveScreenshot(page, 'scanner-added');
});

test('continuous scanning', async ({ page }) => {
  await openScanner(page, 'card');
  await page.getByRole('switch', { name: 'Continuous' }).click();
  for (const cardId of ['dash', 'repeat', 'forward', 'beep', 'turn_left']) {
    await showCards(page, [cardId]);
    await page.waitForTimeout(700);
  }
  await showCards(page);
  await saveScreenshot(page, 'scanner-continuous', 1800);
});

test('barcode added', async ({ page }) => {
  await openScanner(page, 'barcode');
  await showCardsFor(page, 1000, ['repeat_until_obstacle']);
  await saveScreenshot(page, 'scanner-barcode');
});

test('unknown card', async ({ page }) => {
  await openScanner(page, 'card');
  await showCards(page, [FOREIGN_CARD]);
  await saveScreenshot(page, 'scanner-unknown');
});

test('block limit', async ({ page }) => {
  await openScanner(page, 'card', { program: FULL_PROGRAM });
  await showCards(page, ['horn']);
  await saveScreenshot(page, 'scanner-limit');
});

test('row outlines', async ({ page }) => {
  await openScanner(page, 'row');
  await showCardsFor(
    page,
    700,
    ['start', 'dash', GAP, 'forward'],
    ['beep', FOREIGN_CARD, 'turn_left', 'end'],
  );
  await saveScreenshot(page, 'scanner-row');
});

for (const [name, cardRows] of Object.entries({
  review: SQUARE_ROWS,
  problems: [['start', 'forward', GAP, 'beep', FOREIGN_CARD, 'end']],
})) {
  test(`row ${name}`, async ({ page }) => {
    await openScanner(page, 'row');
    await showCards(page, ...cardRows);
    await getButton(page, 'Add to program').waitFor();
    await saveScreenshot(page, `scanner-row-${name}`);
  });
}

test('row over the block limit', async ({ page }) => {
  await openScanner(page, 'row', { program: FULL_PROGRAM });
  await showCards(page, ...SQUARE_ROWS);
  // A click would scroll the page while the sheet slides in.
  await getButton(page, 'Add to program').dispatchEvent('click');
  await saveScreenshot(page, 'scanner-row-limit');
});

for (const [name, camera] of Object.entries({
  permission: { permission: 'undetermined' },
  denied: { permission: 'denied' },
  'no-camera': { hasCamera: false },
  error: { isMarkerCameraFailing: true },
})) {
  test(`camera problem: ${name}`, async ({ page }) => {
    await openScanner(page, 'card', { camera });
    await getButton(page, 'Library').waitFor();
    await saveScreenshot(page, `scanner-${name}`);
  });
}

test('edited code', async ({ page }) => {
  const program = buildProgram([], { source: 'code', editedCode: 'import car\n' });
  await openScanner(page, 'card', { program });
  await saveScreenshot(page, 'scanner-locked');
});
