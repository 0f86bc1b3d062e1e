import { act, screen } from '@testing-library/react-native';

import { getReversed, splitIntoRows } from '../../src/engine/arrays';
import { getCanonicalHash } from '../../src/engine/canonicalHash';
import { selectPieceState } from '../../src/progress/selectors';
import { getPieceVariants } from '../../src/puzzles/content';
import type { Variant } from '../../src/puzzles/puzzleType';
import { getPuzzleType } from '../../src/puzzles/registry';
import type { SkyscrapersGivens } from '../../src/puzzles/skyscrapers/givens';
import { buildDaysPath } from '../../src/wheel/graphic/geometry';
import {
  createTestSession,
  fillWithOneError,
  getSource,
  getWrongPlacement,
  LESSON_PIECE,
  PRACTICE_PIECE,
  REGULAR_PIECE,
  TEST_TYPE_ID,
} from '../puzzleFixtures';
import {
  enterValues,
  getShadedCells,
  openPuzzle,
  pressSeal,
  renderPuzzle,
  solvePuzzle,
} from '../puzzleHelpers';
import { renderApp } from '../renderApp';

const HIDDEN = { includeHiddenElements: true };
const wrongPlacement = getWrongPlacement(createTestSession());

function mirrorVariant(variant: Variant, id: string): Variant {
  const { top, bottom, left, right, grid } = variant.givens as SkyscrapersGivens;
  const givens = {
    top: getReversed(top),
    bottom: getReversed(bottom),
    left: right,
    right: left,
    grid: grid.map(getReversed),
  };
  const solution = splitIntoRows(variant.solution, grid.length).flatMap(getReversed);
  const shape = getPuzzleType(variant.typeId).loadLogic().getSolutionShape(givens, solution);
  const canonicalHash = getCanonicalHash(variant.typeId, shape);
  return { ...variant, id, givens, solution, canonicalHash };
}

afterEach(() => jest.restoreAllMocks());

test('check 2: a wrong Seal on a practice piece shades the error and costs no Ink', async () => {
  const puzzle = await renderPuzzle({ source: getSource(PRACTICE_PIECE) });
  await enterValues(wrongPlacement);
  expect(getShadedCells()).toEqual([]);

  await pressSeal(puzzle);

  expect(getShadedCells()).toEqual([wrongPlacement.cell]);
  expect(puzzle.getInk()).toBe(20);
});

test('check 3: at zero Ink the first Seal is accepted and the second opens the sheet', async () => {
  const puzzle = await renderPuzzle({ session: fillWithOneError(createTestSession()), inkwell: 0 });

  await pressSeal(puzzle);
  expect(screen.getByTestId('wrong-seal-card')).toBeOnTheScreen();
  expect(screen.queryByTestId('low-ink-sheet')).toBeNull();
  expect(puzzle.getInk()).toBe(0);

  await pressSeal(puzzle);
  expect(await screen.findByTestId('low-ink-sheet')).toBeOnTheScreen();
});

test('check 4: a correct Seal on day 5 turns it gold on the Wheel', async () => {
  const puzzle = await renderPuzzle({ source: getSource({ dayIndex: 5 }) });

  await solvePuzzle(puzzle);
  await act(async () => puzzle.navigation.goBack());

  expect(selectPieceState(puzzle.store.getState(), 5)).toBe('solved');
  expect((await screen.findByTestId('wheel-gold-days', HIDDEN)).props.d).toBe(buildDaysPath([5]));
});

test('check 8: neither a seen solution nor its mirror is served again', async () => {
  const [variantA] = getPieceVariants(LESSON_PIECE);
  const [firstVariant, secondVariant, unseenVariant] = getPieceVariants(REGULAR_PIECE);
  // No two bundled variants share a hash, so the test supplies content in which they do.
  const copyOfA = { ...variantA, id: firstVariant.id };
  const mirrorOfA = mirrorVariant(variantA, secondVariant.id);
  jest
    .spyOn(getPuzzleType(TEST_TYPE_ID), 'loadVariants')
    .mockReturnValue([variantA, copyOfA, mirrorOfA, unseenVariant]);
  const app = await renderApp();
  const firstPuzzle = await openPuzzle(app, getSource(LESSON_PIECE));
  expect(firstPuzzle.getSession().variant).toEqual(variantA);

  const nextPuzzle = await openPuzzle(app, getSource(REGULAR_PIECE));

  expect(nextPuzzle.getSession().variant).toEqual(unseenVariant);
});
