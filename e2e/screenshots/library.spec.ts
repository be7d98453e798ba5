import { buildProgram } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const PROGRAM = buildProgram(['start', 'dash', 'repeat', 'forward', 'turn_right', 'end']);
const BUILDER_URL = `/library?programId=${PROGRAM.id}`;

const getSearchField = (page) => page.getByRole('textbox', { name: 'Find a card' });

async function openCard(page, label) {
  await getSearchField(page).fill(label);
  await getButton(page, new RegExp(`^${label},`)).click();
}

test('browsing from Home', async ({ page }) => {
  await openApp(page, '/library');
  await page.getByRole('tab', { name: 'Movement' }).click();
  await saveScreenshot(page, 'library-browse');
  await getSearchField(page).fill('banana');
  await saveScreenshot(page, 'library-no-match');
  await openCard(page, 'Arc');
  await saveScreenshot(page, 'library-detail');
  await getButton(page, 'Add to program').click();
  await saveScreenshot(page, 'library-added');
});

test('adding from the Builder', async ({ page }) => {
  await openApp(page, BUILDER_URL, { programs: [PROGRAM] });
  await saveScreenshot(page, 'library-builder');
  await getSearchField(page).fill('lites');
  await getButton(page, 'Add Lights').click();
  await saveScreenshot(page, 'library-quick-add', 300);
});

test('an empty program', async ({ page }) => {
  await openApp(page, BUILDER_URL, { programs: [buildProgram([])] });
  await page.getByRole('tab', { name: 'Mode' }).click();
  await saveScreenshot(page, 'library-empty-program');
});

test('a full program', async ({ page }) => {
  const program = buildProgram(Array(200).fill('beep'));
  await openApp(page, '/library', { programs: [program], settings: { lastProgramId: program.id } });
  await openCard(page, 'Light Color');
  await saveScreenshot(page, 'library-detail-last-program');
  await getButton(page, 'Add to program').click();
  await saveScreenshot(page, 'library-block-limit');
});

test('voice input', async ({ page }) => {
  await openApp(page, '/library', { controls: { speech: { outcome: 'no-speech' } } });
  await getButton(page, 'Say a card').click();
  await saveScreenshot(page, 'library-listening', 0);
  await page.getByText('Nothing was heard').waitFor();
  await saveScreenshot(page, 'library-no-speech');
  await page.evaluate(() => standIns.speech.controls.setState({ outcome: 'failed' }));
  await getButton(page, 'Say a card').click();
  await page.getByText('Listening did not work').waitFor();
  await saveScreenshot(page, 'library-voice-failed');
});

for (const availability of ['denied', 'unsupported']) {
  test(`voice input ${availability}`, async ({ page }) => {
    await openApp(page, '/library', { controls: { speech: { availability } } });
    await page.getByRole('tab', { name: 'Action' }).click();
    await saveScreenshot(page, `library-voice-${availability}`);
  });
}
