import { screen, within } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { THEME_COLORS } from '@/lib/theme/theme-colors';
import { getBlockButton } from '@/test/builder/builder-driver';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { showCard } from '@/test/scanning/scanner-driver';

it('adds a blue Forward block and its line of code when its marker is scanned', async () => {
  const { camera } = await renderApp();
  await pressButton('New program');
  await pressButton('Scan');

  await showCard(camera, 'forward');
  await advanceTime(1500);

  const block = getBlockButton(1);
  const fills = within(block)
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props.fill);
  expect(block).toHaveAccessibleName(/^Block 1: Forward, 20 cm/);
  expect(fills).toContain(THEME_COLORS.light.movement);

  await pressButton('Code');
  expect(screen.getByLabelText('Line 3: car.drive_forward(20)  # step 1')).toBeOnTheScreen();
});
