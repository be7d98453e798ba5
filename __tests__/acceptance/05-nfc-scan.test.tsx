import { screen } from 'expo-router/testing-library';
import { openNfcSheet, tapTag } from '@/test/nfc/nfc-actions';
import { advanceTime } from '@/test/render-app';

it('appends a Turn Left block when the Turn Left card is tapped', async () => {
  const { nfc } = await openNfcSheet();
  expect(screen.getByText('Hold card to the back of the phone')).toBeOnTheScreen();

  await tapTag(nfc, 'trundle:turn_left');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /^Block 2: Turn Left, 90°/ })).toBeOnTheScreen();
});
