import { screen } from 'expo-router/testing-library';
import { RECOGNITION_DELAY_MS } from '@/dev/speech/fake-speech';
import { getTileLabels, typeQuery } from '@/test/library/library-queries';
import { actOnStandIn } from '@/test/nfc/nfc-actions';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const openLibrary = (speech = {}) => renderApp({ url: '/library', controls: { speech } });
const queryMicrophone = () => screen.queryByRole('button', { name: 'Say a card' });

async function dictatePhrase() {
  await pressButton('Say a card');
  await advanceTime(RECOGNITION_DELAY_MS);
}

describe('voice search', () => {
  it('fills the search field, and ranks "Turn left." as Turn Left', async () => {
    await openLibrary({ phrase: 'Turn left.' });
    await dictatePhrase();
    expect(screen.getByDisplayValue('Turn left.')).toBeOnTheScreen();
    expect(getTileLabels()[0]).toBe('Turn Left');
  });

  it.each([
    ['denied', /allow the microphone/],
    ['unsupported', /Voice search is not on this device/],
  ])('hides the microphone and shows a hint when %s', async (availability, expectedHint) => {
    await openLibrary({ availability });
    expect(queryMicrophone()).toBeNull();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('hides the microphone after a refusal at the prompt', async () => {
    await openLibrary({ outcome: 'denied' });
    await dictatePhrase();
    expect(queryMicrophone()).toBeNull();
  });

  it('shows the microphone again after it is allowed in Settings', async () => {
    const { speech, system } = await openLibrary({ availability: 'denied' });
    await pressButton('Open Settings');
    expect(system.controls.getState().settingsOpenCount).toBe(1);
    await actOnStandIn(() => {
      system.controls.setState({ activity: 'background' });
      speech.controls.setState({ availability: 'available' });
      system.controls.setState({ activity: 'active' });
    });
    expect(queryMicrophone()).toBeOnTheScreen();
  });

  it.each([
    ['no-speech', /Nothing was heard/],
    ['failed', /Listening did not work/],
  ])('explains the outcome %s and keeps the microphone', async (outcome, expectedHint) => {
    await openLibrary({ outcome });
    await dictatePhrase();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(queryMicrophone()).toBeOnTheScreen();
  });

  it('keeps listening when the permission prompt returns the app to the foreground', async () => {
    const { system } = await openLibrary();
    await pressButton('Say a card');
    await actOnStandIn(() => {
      system.controls.setState({ activity: 'background' });
      system.controls.setState({ activity: 'active' });
    });
    expect(screen.getByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
  });

  it.each([
    ['on Stop listening', () => pressButton('Stop listening')],
    ['on typing', () => typeQuery('horn')],
    ['when a card is opened', () => pressButton(/^Start, /)],
    ['when another screen opens', () => pressButton('Print the cards')],
  ])('closes the microphone %s', async (_, interruptDictation) => {
    const { speech } = await openLibrary();
    await pressButton('Say a card');
    expect(speech.controls.getState().isListening).toBe(true);
    await interruptDictation();
    expect(speech.controls.getState().isListening).toBe(false);
  });
});
