import { fireEvent, screen, within } from '@testing-library/react-native';

import { createSingleSolve } from '../../test/dailyFixtures';
import { pressHint, renderPuzzle } from '../../test/puzzleHelpers';
import { renderApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';
import { skyscrapers } from '../puzzles/skyscrapers';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function countDrawings(testId: string): number {
  return screen.getByTestId(testId).queryAll(({ type }) => type.startsWith('RNSVGSvgView')).length;
}

describe.each([
  { fontScale: 1, expectedCount: 1 },
  { fontScale: 2, expectedCount: 0 },
])('at a font scale of $fontScale', ({ fontScale, expectedCount }) => {
  setWindowSize(390, 844, fontScale);

  test(`the Continue card has ${expectedCount} plates`, async () => {
    await renderApp();
    expect(countDrawings('continue-card')).toBe(expectedCount);
  });

  test(`the Daily card has ${expectedCount} plates`, async () => {
    const savedState = { solvedPieces: createSingleSolve('skyscrapers') };
    await renderApp({ route: { name: 'Daily' }, savedState });
    expect(countDrawings('daily-card')).toBe(expectedCount);
  });

  test(`the Daily card has ${expectedCount} buttons`, async () => {
    await renderApp({ route: { name: 'Daily' } });
    const card = within(screen.getByTestId('daily-card'));
    expect(card.queryAllByTestId('daily-action')).toHaveLength(expectedCount);
  });

  test(`a technique has ${expectedCount} summaries above its board`, async () => {
    const params = {
      typeId: skyscrapers.id,
      techniqueKey: skyscrapers.loadLogic().techniqueKeys[0],
    };
    await renderApp({ route: { name: 'Technique', params } });
    const testIds = screen
      .getAllByTestId(/^(example-board|technique-summary)$/)
      .map(({ props }) => props.testID);
    expect(testIds.indexOf('example-board')).toBe(expectedCount);
  });

  test(`a locked trecena's notice has ${expectedCount} overlines`, async () => {
    await renderApp();
    await fireEvent.press(screen.getByTestId('trecena-8'));
    const notice = within(screen.getByTestId('locked-notice'));
    expect(notice.queryAllByText(/^Trecena 8/)).toHaveLength(expectedCount);
  });

  test(`the low-Ink sheet has ${expectedCount} highlighted meters`, async () => {
    await renderPuzzle({ inkwell: 1 });
    await pressHint('reveal');
    await screen.findByTestId('low-ink-sheet');
    expect(screen.queryAllByTestId('low-ink-meter', INCLUDE_HIDDEN)).toHaveLength(expectedCount);
  });
});
