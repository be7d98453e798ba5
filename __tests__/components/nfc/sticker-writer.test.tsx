import { screen } from 'expo-router/testing-library';
import { openCardDetail } from '@/test/library/library-queries';
import { actOnStandIn, tapTag } from '@/test/nfc/nfc-actions';
import { pressButton, renderApp } from '@/test/render-app';

async function openBeepWriter(nfcControls = {}) {
  const { nfc } = await renderApp({ url: '/library', controls: { nfc: nfcControls } });
  await openCardDetail('Beep');
  await pressButton('Write an NFC sticker');
  return nfc;
}

const getWrittenText = (nfc) => nfc.controls.getState().writtenText;

describe('writing an NFC sticker', () => {
  it('writes the card to a blank sticker', async () => {
    const nfc = await openBeepWriter();
    await tapTag(nfc, null);
    expect(getWrittenText(nfc)).toBe('trundle:beep');
    expect(screen.getByText('The sticker is ready')).toBeOnTheScreen();
  });

  it.each([
    ['trundle:horn', 'It holds the Horn card. Replace it with Beep?'],
    ['Library book 1207', 'It holds something that is not a card. Erase that and write Beep?'],
  ])('asks about a sticker with "%s", outside any session', async (text, expectedQuestion) => {
    const nfc = await openBeepWriter();
    await tapTag(nfc, text);
    expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
    expect(nfc.controls.getState()).toMatchObject({ writtenText: null, isWaitingForTag: false });
  });

  it('replaces the content on the tap after the confirmation', async () => {
    const nfc = await openBeepWriter();
    await tapTag(nfc, 'trundle:horn');
    await pressButton('Replace it');
    await tapTag(nfc, 'trundle:horn');
    expect(getWrittenText(nfc)).toBe('trundle:beep');
  });

  it('keeps the content when the question is declined', async () => {
    const nfc = await openBeepWriter();
    await tapTag(nfc, 'trundle:horn');
    await pressButton('Use another sticker');
    await tapTag(nfc, 'trundle:horn');
    expect(getWrittenText(nfc)).toBeNull();
  });

  it('asks again for the next sticker', async () => {
    const nfc = await openBeepWriter();
    await tapTag(nfc, 'trundle:horn');
    await pressButton('Replace it');
    await tapTag(nfc, 'trundle:horn');
    await pressButton('Write another');
    await tapTag(nfc, 'trundle:horn');
    expect(screen.getByText('This sticker is already used')).toBeOnTheScreen();
  });

  it.each([
    ['locked', 'This sticker is locked'],
    ['small', 'This sticker is too small'],
    ['unreadable', 'This sticker does not work'],
    ['lost-during-write', 'The sticker moved away'],
    ['ignores-write', 'The card was not saved'],
  ])('reports the tag fault "%s" as "%s"', async (tagFault, expectedTitle) => {
    await tapTag(await openBeepWriter({ tagFault }), null);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('returns to the card when the iOS sheet is dismissed', async () => {
    const nfc = await openBeepWriter();
    await actOnStandIn(() => nfc.interruptSession('cancelled'));
    expect(screen.getByRole('button', { name: 'Add to program' })).toBeOnTheScreen();
  });

  it('explains that NFC is off', async () => {
    await openBeepWriter({ availability: 'off' });
    expect(screen.getByText('Turn it on to write a sticker.')).toBeOnTheScreen();
  });
});
