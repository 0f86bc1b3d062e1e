import { screen, waitFor, within } from '@testing-library/react-native';

import { pressHint, pressTestId, renderPuzzle } from '../../test/puzzleHelpers';

const HIDDEN = { includeHiddenElements: true };

describe('InkMeter', () => {
  it('shows a charge briefly', async () => {
    await renderPuzzle();
    await pressHint('reveal');
    expect(within(screen.getByTestId('puzzle-screen')).getByText('−3', HIDDEN)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText('−3', HIDDEN)).toHaveLength(0), {
      timeout: 10_000,
    });
  });

  it('does not repeat a charge on a screen that opens later', async () => {
    await renderPuzzle();
    await pressHint('reveal');
    await pressTestId('ink-meter');
    expect(within(screen.getByTestId('shop-screen')).queryByText('−3', HIDDEN)).toBeNull();
  });
});
