import { screen } from '@testing-library/react-native';

import { COMPLETED_CLUE_OPACITY } from '../src/boards/shapes/markPaths';
import { fontFamilies } from '../src/theme';
import {
  createTestSession,
  fillCorrectly,
  fillWithOneError,
  getWrongPlacement,
  listCorrectPlacements,
} from './puzzleFixtures';
import { enterValues, getShadedCells, pressSeal, renderPuzzle } from './puzzleHelpers';

type Props = ReturnType<typeof screen.getByTestId>['props'];

function countBoardElements(isMatch: (props: Props) => boolean): number {
  return screen.getByTestId('board').queryAll(({ props }) => isMatch(props)).length;
}

const isHatching = (props: Props): boolean => /errors$/.test(props.clipPath ?? '');
const isItalic = (props: Props): boolean => props.font?.fontFamily === fontFamilies.sansBoldItalic;
const isDimmed = (props: Props): boolean =>
  (props.opacity ?? props.fillOpacity) === COMPLETED_CLUE_OPACITY;

test('a wrong entry is not marked before a Seal', async () => {
  await renderPuzzle();
  await enterValues(getWrongPlacement(createTestSession()));
  expect(getShadedCells()).toEqual([]);
  expect(countBoardElements(isHatching)).toBe(0);
});

test('a wrong Seal hatches the wrong entry, so that it does not rely on colour', async () => {
  await pressSeal(await renderPuzzle({ session: fillWithOneError(createTestSession()) }));
  expect(countBoardElements(isHatching)).toBe(1);
});

test('an entry is italic, and givens are not', async () => {
  await renderPuzzle();
  expect(countBoardElements(isItalic)).toBe(0);
  await enterValues(listCorrectPlacements(createTestSession())[0]);
  expect(countBoardElements(isItalic)).toBe(1);
});

test('no clue is dimmed on an empty board', async () => {
  await renderPuzzle();
  expect(countBoardElements(isDimmed)).toBe(0);
});

test('completed clues are dimmed', async () => {
  await renderPuzzle({ session: fillCorrectly(createTestSession()) });
  const clueCount = screen.getAllByTestId(/^clue-/).length;
  expect(countBoardElements(isDimmed)).toBeGreaterThanOrEqual(clueCount);
});
