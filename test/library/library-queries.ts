import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton } from '../render-app';

/** The labels of the rendered tiles, in reading order. A tile's name is "Forward, Movement card". */
export function getTileLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, \w+ card$/ })
    .map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Find a card'), query);
  await advanceTime();
}

export async function openCardDetail(label: string) {
  await typeQuery(label);
  await pressButton(new RegExp(`^${label}, `));
}
