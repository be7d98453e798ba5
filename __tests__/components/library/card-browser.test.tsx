import { fireEvent, screen } from 'expo-router/testing-library';
import { getColumnCount } from '@/components/library/get-column-count';
import { getTileLabels, openCardDetail, typeQuery } from '@/test/library/library-queries';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

async function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

describe('browsing the Card Library', () => {
  beforeEach(() => renderApp({ url: '/library' }));

  it('counts the cards of each category', () => {
    const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
    expect(tabNames).toEqual(['Control 11', 'Movement 8', 'Action 7', 'Mode 7']);
  });

  it('shows the cards of the selected category', async () => {
    await selectTab('Action 7');
    expect(getTileLabels()).toEqual([
      'Lights',
      'Lights Off',
      'Light Color',
      'Blink',
      'Horn',
      'Beep',
      'Speed Control',
    ]);
  });

  it('returns to the selected category when the search is cleared', async () => {
    await selectTab('Mode 7');
    await typeQuery('horn');
    await pressButton('Clear search');
    expect(getTileLabels()[0]).toBe('Grid Mode');
  });

  it('says when no card matches, and leads back to the cards', async () => {
    await typeQuery('banana');
    expect(screen.getByText('No card matches')).toBeOnTheScreen();
    await pressButton('Show all cards');
    expect(getTileLabels()[0]).toBe('Start');
  });

  it.each([
    ['description', 'Drives around part of a circle.'],
    ['number range', '1 to 200 cm'],
    ['options', 'Left, Right'],
    ['Python', 'car.drive_arc("right", 20, 90)'],
  ])("shows the %s in a card's detail", async (_, expectedText) => {
    await openCardDetail('Arc');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leads to printing', async () => {
    await pressButton('Print the cards');
    expect(screen).toHavePathname('/print');
  });
});

describe('getColumnCount', () => {
  it.each([
    [300, 1, 2],
    [370, 1.3, 2],
    [370, 2, 1],
    [580, 1, 3],
    [1346, 1, 4],
    [200, 3, 1],
  ])('at %d dp and font scale %d is %d', (gridWidth, fontScale, expectedCount) => {
    expect(getColumnCount(gridWidth, fontScale)).toBe(expectedCount);
  });
});
