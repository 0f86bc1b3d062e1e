import { fireEvent, screen } from '@testing-library/react-native';

import { PUZZLE_TYPES } from '../src/puzzles/registry';
import { selectIsSolved } from '../src/puzzle-session/selectors';
import { listSolvingActions } from './boardInput';
import { pressSeal, renderFirstTier } from './puzzleHelpers';

async function activateElement(testId: string) {
  const element = screen.getByTestId(testId);
  if (element.props.onAccessibilityTap) await fireEvent(element, 'accessibilityTap');
  else await fireEvent.press(element);
}

describe.each(PUZZLE_TYPES.map(({ id }) => id))('%s', (typeId) => {
  it('can be solved with screen-reader actions alone', async () => {
    const puzzle = await renderFirstTier(typeId);

    for (const action of listSolvingActions(puzzle.getSession(), false)) {
      if ('tap' in action) await activateElement(action.tap);
    }
    await pressSeal(puzzle);

    expect(selectIsSolved(puzzle.store.getState(), puzzle.source)).toBe(true);
  });

  it('has a translated label on every target, clue and key', async () => {
    await renderFirstTier(typeId);

    const labels = screen
      .getAllByTestId(/^(target|clue|key)-/)
      .map(({ props }) => props.accessibilityLabel as string);

    expect(labels.filter((label) => !label || /\{\{|undefined|^[a-z]+\.[a-z]/.test(label))).toEqual(
      [],
    );
  });
});
