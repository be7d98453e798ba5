import { screen } from 'expo-router/testing-library';
import { passAdultGate } from '@/test/gate/pass-adult-gate';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';

test('Delete all data, past the adult gate, leaves Home and storage empty', async () => {
  const { storage } = await renderApp({ programs: buildPrograms(2), settings: { soundOn: false } });

  await pressButton('Settings');
  await pressButton('Delete all data');
  await passAdultGate();
  await pressButton('Delete everything');
  await advanceTime(2000);

  expect(screen.getByText('No programs yet – scan your first card')).toBeOnTheScreen();
  expect(await storage.getAllKeys()).toEqual([]);
});
