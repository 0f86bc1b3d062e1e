import type { UnknownAction } from '@reduxjs/toolkit';

import { SAMPLE_VARIANT } from '../../test/sampleSaves';
import { pieceSolved } from '../puzzle-session/actions';
import type { PuzzleSource } from '../puzzle-session/puzzleSource';
import { gildingShown, type WheelDisplay, wheelDisplaySlice } from './wheelDisplaySlice';

const DAY_5: PuzzleSource = { kind: 'wheel', dayIndex: 5 };

function createSolve(source: PuzzleSource): UnknownAction {
  return pieceSolved({ source, variant: SAMPLE_VARIANT, solvedAt: 0 });
}

function getPendingAfter(...actions: UnknownAction[]): WheelDisplay['pendingDayIndexes'] {
  return actions.reduce(wheelDisplaySlice.reducer, wheelDisplaySlice.getInitialState())
    .pendingDayIndexes;
}

test('a solved day is pending on both screens', () => {
  expect(getPendingAfter(createSolve(DAY_5))).toEqual({ wheel: [5], trecena: [5] });
});

test('a solved daily changes nothing on the wheel', () => {
  expect(getPendingAfter(createSolve({ kind: 'daily', date: '2027-01-14' }))).toEqual({
    wheel: [],
    trecena: [],
  });
});

test('a day gilded on the Trecena is still pending on the Wheel', () => {
  const shown = gildingShown({ screen: 'trecena', dayIndexes: [5] });
  expect(getPendingAfter(createSolve(DAY_5), shown)).toEqual({ wheel: [5], trecena: [] });
});

test('a day gilded on the Wheel is pending nowhere', () => {
  const shown = gildingShown({ screen: 'wheel', dayIndexes: [5] });
  expect(getPendingAfter(createSolve(DAY_5), shown)).toEqual({ wheel: [], trecena: [] });
});
