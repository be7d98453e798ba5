import { screen } from 'expo-router/testing-library';
import { openNfcSheet } from '@/test/nfc/nfc-actions';
import { pressButton } from '@/test/render-app';

it('explains that NFC is off and offers the camera scanner', async () => {
  await openNfcSheet({ availability: 'off' });
  expect(screen.getByText('NFC is off')).toBeOnTheScreen();

  await pressButton('Use the camera');

  expect(screen).toHavePathname('/program/program-1/scan');
});
