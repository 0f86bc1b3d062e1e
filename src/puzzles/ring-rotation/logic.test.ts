import { createRange } from '../../engine/arrays';
import { getCanonicalHash } from '../../engine/canonicalHash';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { givensSchema, SLOT_COUNT } from './givens';
import { createLayout, getRingRadius, getSlotPoint } from './layout';
import { logic } from './logic';
import { findTarget, getDragPlacement } from './touchTargets';

function createGivens(patterns: string[], totals: Record<number, number>) {
  return {
    rings: patterns.map((pattern) => pattern.padEnd(SLOT_COUNT, '.')),
    spokes: createRange(SLOT_COUNT).map((slot) => totals[slot] ?? null),
  };
}

function findFirstHint(patterns: string[], totals: Record<number, number>) {
  const model = logic.createModel(createGivens(patterns, totals));
  return findHintStep(model, model.givenValues);
}

it('turns a ring clockwise to put its mark on a spoke', () => {
  expect(findFirstHint(['#'], { 2: 1 })?.placements).toEqual([{ cell: 0, value: 2 }]);
});

it('counts a ring that marks a spoke at every stop', () => {
  expect(findFirstHint(['####', '###'], { 3: 1 })).toMatchObject({
    pages: [{ techniqueKey: 'certainMarks' }],
    placements: [{ cell: 1, value: 0 }],
  });
});

it('has no solution if no stop brings a mark to a spoke', () => {
  expect(findSolutions(logic.createModel(createGivens(['#'], { 7: 1 })), 1)).toEqual([]);
});

it('hashes equal stops with different marks differently', () => {
  const [first, second] = ['##', '#.#'].map((pattern) =>
    getCanonicalHash('ring-rotation', logic.getSolutionShape(createGivens([pattern], {}), [0])),
  );

  expect(first).not.toBe(second);
});

it('turns the dragged ring by the slots passed, across the top of the disc', () => {
  const layout = createLayout(createGivens(['#', '#'], {}));
  const path = [12, 0, 1].map((slot) =>
    findTarget(layout, getSlotPoint(getRingRadius(layout, 1), slot))!,
  );

  expect(getDragPlacement([EMPTY, EMPTY], path)).toEqual({ cell: 1, value: 2 });
});

it('names a total above the ring count', () => {
  expect(givensSchema.safeParse(createGivens(['#'], { 0: 2 })).error?.issues[0].path).toEqual([
    'spokes',
  ]);
});
