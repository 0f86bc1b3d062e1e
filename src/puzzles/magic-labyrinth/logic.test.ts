import { findDeductions } from '../../../test/findDeductions';
import { createRange, getReversed, splitIntoRows } from '../../engine/arrays';
import { createCandidates } from '../../engine/boardChecks';
import { GAP, type LabyrinthGivens } from './givens';
import { logic } from './logic';

const SIZE = 6;
/** Runs along the rows, left to right and back. */
const CHANNEL = splitIntoRows(createRange(SIZE * SIZE), SIZE).flatMap((row, index) =>
  index % 2 === 0 ? row : getReversed(row),
);

function createGivens(stations: Record<number, number>): LabyrinthGivens {
  return {
    grid: splitIntoRows(
      createRange(SIZE * SIZE).map((square) => stations[square] ?? 0),
      SIZE,
    ),
    channel: CHANNEL,
  };
}

function findDeduction(stations: Record<number, number>, key: string) {
  return findDeductions(logic.createModel(createGivens(stations)), key)[0];
}

it('fills a stretch that has one square per missing station', () => {
  expect(findDeduction({ 2: 3 }, 'countedStretch').placements).toEqual([
    { cell: 0, value: 1 },
    { cell: 1, value: 2 },
  ]);
});

it('marks gaps between consecutive stations that are too close for another round', () => {
  expect(findDeduction({ 0: 1, 2: 2 }, 'countedStretch').placements).toEqual([
    { cell: 1, value: GAP },
  ]);
});

it('allows only station 1 or a gap at the entrance', () => {
  expect(findDeduction({}, 'tooSoon').eliminations?.[0]).toEqual({ cell: 0, values: [2, 3, 4] });
});

it('finds the only filling that the columns allow', () => {
  // The 1 in square 18 keeps the first 1 out of the first column.
  expect(findDeduction({ 2: 2, 18: 1 }, 'onlyFilling').placements).toEqual([{ cell: 1, value: 1 }]);
});

it('rejects neighbouring stations that are out of order', () => {
  const model = logic.createModel(createGivens({ 0: 1, 1: 3 }));
  const candidates = createCandidates(model, model.givenValues);

  expect(model.rules.find((rule) => !rule.isSatisfiable(candidates))?.key).toBe('wrongOrder');
});

it('names a channel that jumps between squares', () => {
  const result = logic.givensSchema.safeParse({
    ...createGivens({}),
    channel: createRange(SIZE * SIZE),
  });

  expect(result.error?.issues[0].path).toEqual(['channel']);
});
