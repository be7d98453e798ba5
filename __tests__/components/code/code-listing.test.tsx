import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { CodeListing } from '@/components/code/code-listing';
import '@/lib/i18n/i18n';

const CODE = 'pass\n'.repeat(100);

/** Renders the listing in a viewport of 600 dp, and returns a spy on its scroll requests. */
function renderListing(props) {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset').mockClear();
  render(<CodeListing code={CODE} {...props} />);
  fireEvent(screen.getByLabelText(/^Line 1:/), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 600 } },
  });
  return scrollToOffset;
}

beforeEach(() => jest.useFakeTimers());

describe('CodeListing', () => {
  it('names the running line for a screen reader', () => {
    renderListing({ activeLine: 2 });
    expect(screen.getByLabelText('Line 2, running: pass')).toBeOnTheScreen();
  });

  it('marks a line that is both running and failed as failed', () => {
    renderListing({ activeLine: 2, errorLine: 2 });
    expect(screen.getByLabelText('Line 2, has a problem: pass')).toBeOnTheScreen();
  });

  it('scrolls to a marked line below the viewport', () => {
    expect(renderListing({ activeLine: 90 })).toHaveBeenCalledTimes(1);
  });

  it('does not scroll for a marked line that is in view', () => {
    expect(renderListing({ activeLine: 5 })).not.toHaveBeenCalled();
  });
});
