import { fireEvent, screen } from '@testing-library/react-native';

import { listWordTargets } from '../src/boards/glyphs/wordTargets';
import { EMPTY } from '../src/engine/model';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import { createWordGrid, givensSchema } from '../src/puzzles/syllable-crossword/givens';
import { renderFirstTier } from './puzzleHelpers';

function tapTarget(target: number) {
  return fireEvent(screen.getByTestId(`target-${target}`), 'accessibilityTap');
}

it('enters a syllable in every block that has the selected sign', async () => {
  await renderFirstTier('syllable-cipher');
  const [sign] = screen.getAllByLabelText(/^Block .*not read$/);
  const [, signNumber] = /sign (\d+)/.exec(sign.props.accessibilityLabel)!;

  await fireEvent(sign, 'accessibilityTap');
  await fireEvent.press(screen.getByTestId('key-0'));

  expect(screen.queryAllByLabelText(new RegExp(`sign ${signNumber}\\W+not read`))).toEqual([]);
});

it('selects the other run on a second tap of a crossing', async () => {
  const puzzle = await renderFirstTier('syllable-crossword');
  const { givens } = getActiveLayer(puzzle.getSession());
  const targets = listWordTargets(createWordGrid(givensSchema.parse(givens)));
  const cells = targets.filter(({ slot }) => slot !== undefined).map(({ cell }) => cell);
  const acrossTarget = cells.findIndex((cell, index) => cells.lastIndexOf(cell) > index);

  await tapTarget(acrossTarget);
  await tapTarget(acrossTarget);

  expect(screen.getByTestId(`target-${cells.lastIndexOf(cells[acrossTarget])}`)).toBeSelected();
});

it('marks an emblem part out without entering it', async () => {
  const puzzle = await renderFirstTier('bulls-and-cows');

  await fireEvent(screen.getByLabelText('Note on Fish: none'), 'accessibilityTap');

  expect(screen.getByLabelText('Note on Fish: not in the glyph')).toBeOnTheScreen();
  expect(puzzle.getSession().values).toEqual([EMPTY, EMPTY, EMPTY]);
});
