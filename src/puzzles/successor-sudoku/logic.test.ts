import { createFilledArray } from '../../engine/arrays';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { createArrowChain, createCertainLord } from './arrowTechniques';
import { givensSchema, type Arrow } from './givens';
import { logic } from './logic';

function createGivens(topRow: number[], arrows: Arrow[]) {
  return { grid: [topRow, [0, 0, 0], [0, 0, 0]], arrows };
}

function createOpenState(candidates: number[][]) {
  return { candidates, values: createFilledArray(candidates.length, EMPTY) };
}

it('wraps from Lord 9 to Lord 1 along an arrow', () => {
  const model = logic.createModel(createGivens([9, 0, 0], [[0, 1]]));

  expect(findHintStep(model, model.givenValues)?.placements).toEqual([{ cell: 1, value: 1 }]);
});

it('places a chain that only one run fits', () => {
  const state = createOpenState([
    [2, 5],
    [3, 8],
  ]);

  expect(createArrowChain([0, 1]).findDeduction(state)?.placements).toEqual([
    { cell: 0, value: 2 },
    { cell: 1, value: 3 },
  ]);
});

it('removes a Lord that every run of a chain holds from a common peer', () => {
  const state = createOpenState([
    [2, 3],
    [3, 4],
    [3, 7],
  ]);

  expect(createCertainLord([0, 1], [[2], [2], []]).findDeduction(state)?.eliminations).toEqual([
    { cell: 2, values: [3] },
  ]);
});

it('has no solution if an arrow points at the predecessor', () => {
  expect(findSolutions(logic.createModel(createGivens([5, 4, 0], [[0, 1]])), 1)).toEqual([]);
});

it('names an arrow between cells that are not adjacent', () => {
  const result = givensSchema.safeParse(createGivens([0, 0, 0], [[0, 2]]));

  expect(result.error?.issues[0].path).toEqual(['arrows', 0]);
});
