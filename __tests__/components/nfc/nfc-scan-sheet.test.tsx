import { screen } from 'expo-router/testing-library';
import { CONFIRMATION_DURATION_MS } from '@/components/nfc/nfc-scanner';
import { SHEET_ANIMATION_MS } from '@/components/ui/sheet-surface';
import { buildProgram } from '@/test/block-builders';
import { actOnStandIn, openNfcSheet, tapTag } from '@/test/nfc/nfc-actions';
import { advanceTime, pressButton } from '@/test/render-app';

const isWaitingForTag = (nfc) => nfc.controls.getState().isWaitingForTag;
const querySheet = () => screen.queryByRole('heading', { name: 'Tap a card' });

describe('the NFC scan sheet', () => {
  it('names the card, then closes', async () => {
    const { nfc } = await openNfcSheet();
    await tapTag(nfc, 'trundle:beep');
    expect(screen.getByText('Beep added')).toBeOnTheScreen();
    await advanceTime(CONFIRMATION_DURATION_MS);
    expect(querySheet()).toBeNull();
  });

  it('appends the card when haptics reject', async () => {
    const { nfc, feedback, getCardIds } = await openNfcSheet();
    feedback.playHaptic.mockRejectedValue(new Error('No vibrator.'));
    await tapTag(nfc, 'trundle:beep');
    expect(feedback.playHaptic).toHaveBeenCalledWith('success');
    expect(getCardIds()).toEqual(['start', 'beep']);
  });

  it('appends one block across a brief background event', async () => {
    const { nfc, system, getCardIds } = await openNfcSheet();
    await actOnStandIn(() => system.controls.setState({ activity: 'background' }));
    await tapTag(nfc, 'trundle:beep');
    await actOnStandIn(() => system.controls.setState({ activity: 'active' }));
    await tapTag(nfc, 'trundle:beep');
    expect(getCardIds()).toEqual(['start', 'beep']);
  });

  it.each([
    ['none', 'Card not recognised'],
    ['unreadable', 'Could not read that card'],
  ])('reports a foreign tag with the fault "%s" as "%s"', async (tagFault, expectedTitle) => {
    const { nfc, getCardIds } = await openNfcSheet({ tagFault });
    await tapTag(nfc, 'Library book 1207');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getCardIds()).toEqual(['start']);
  });

  it('reads a card after a failed session and Try again', async () => {
    const { nfc, getCardIds } = await openNfcSheet();
    await actOnStandIn(() => nfc.interruptSession('failed'));
    expect(screen.getByText('NFC did not start')).toBeOnTheScreen();
    await pressButton('Try again');
    await tapTag(nfc, 'trundle:horn');
    expect(getCardIds()).toEqual(['start', 'horn']);
  });

  it('closes without an error when the iOS sheet is dismissed', async () => {
    const { nfc, feedback } = await openNfcSheet();
    await actOnStandIn(() => nfc.interruptSession('cancelled'));
    expect(querySheet()).toBeNull();
    expect(feedback.playSound).not.toHaveBeenCalled();
  });

  it('reads one card when reopened while it is still closing', async () => {
    const { nfc, getCardIds } = await openNfcSheet();
    await pressButton('Close');
    await pressButton('NFC');
    await advanceTime(SHEET_ANIMATION_MS);
    await tapTag(nfc, 'trundle:horn');
    expect(getCardIds()).toEqual(['start', 'horn']);
  });

  it('ends the session when it has closed', async () => {
    const { nfc } = await openNfcSheet();
    expect(isWaitingForTag(nfc)).toBe(true);
    await pressButton('Close');
    await advanceTime(SHEET_ANIMATION_MS);
    expect(isWaitingForTag(nfc)).toBe(false);
  });

  it('starts waiting once NFC is turned on', async () => {
    const { nfc } = await openNfcSheet({ availability: 'off' });
    expect(isWaitingForTag(nfc)).toBe(false);
    await pressButton('Turn on NFC');
    expect(isWaitingForTag(nfc)).toBe(true);
  });

  it('ends the session when NFC is turned off', async () => {
    const { nfc } = await openNfcSheet();
    await actOnStandIn(() => nfc.controls.setState({ availability: 'off' }));
    expect(screen.getByText('NFC is off')).toBeOnTheScreen();
    expect(isWaitingForTag(nfc)).toBe(false);
  });

  it('offers only the camera on a device without NFC', async () => {
    await openNfcSheet({ availability: 'unsupported' });
    expect(screen.getByText('This device has no NFC')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use the camera' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn on NFC' })).toBeNull();
  });

  it('explains the block limit', async () => {
    const { nfc } = await openNfcSheet({}, buildProgram(Array(200).fill('beep')));
    await tapTag(nfc, 'trundle:horn');
    expect(screen.getByText('Horn was not added')).toBeOnTheScreen();
    expect(screen.getByText(/This program is full/)).toBeOnTheScreen();
  });
});
