import { findDeductions } from '../../../test/findDeductions';
import { applyPlacements } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import { PRESENT } from '../../engine/techniques/presence';
import { generator } from './generator';
import { createDominoGrid } from './givens';
import { logic } from './logic';
import { listCounterPlacements } from './moves';

// Links: 0 joins squares 0-1, 1 joins 0-3, 2 joins 1-2, 3 joins 1-4, 4 joins 2-5, 5 joins 3-4, 6 joins 4-5.
const givens = {
  grid: [
    [0, 0, 0],
    [1, 1, 1],
  ],
};
const solvableGivens = {
  grid: [
    [0, 0, 1],
    [0, 1, 1],
  ],
};

describe('dominosa techniques', () => {
  it('joins a pair that occurs in one position', () => {
    const model = logic.createModel({
      grid: [
        [0, 0, 1],
        [1, 1, 0],
      ],
    });

    expect(findDeductions(model, 'onlyPosition').map(({ placements }) => placements)).toEqual([
      [{ cell: 0, value: PRESENT }],
      [{ cell: 5, value: PRESENT }],
    ]);
  });

  it('names the pair that the other free neighbour of a square would repeat', () => {
    const model = logic.createModel({
      grid: [
        [0, 0, 1],
        [0, 0, 1],
      ],
    });

    const deductions = findDeductions(model, 'onlyPartner', [{ cell: 1, value: PRESENT }]);

    expect(deductions.map(({ explanation }) => explanation.params)).toContainEqual({
      numeral: 0,
      partner: 1,
      context: 'repeated',
      pairs: ['0–0'],
    });
  });

  it('rules out a link that overlaps every position of a pair', () => {
    const [{ eliminations }] = findDeductions(logic.createModel(givens), 'overlap');

    expect(eliminations).toEqual([{ cell: 3, values: [PRESENT] }]);
  });

  it('reserves a pair for a square whose partners all show one numeral', () => {
    const [{ eliminations }] = findDeductions(
      logic.createModel({
        grid: [
          [0, 1, 0],
          [1, 1, 0],
        ],
      }),
      'claimedPair',
    );

    expect(eliminations?.map(({ cell }) => cell)).toEqual([2, 6]);
  });
});

describe('dominosa rules', () => {
  it('leaves a board without a full set unsolved', () => {
    expect(
      solveByDeduction(
        logic.createModel({
          grid: [
            [0, 0, 0],
            [0, 0, 0],
          ],
        }),
      ).isSolved,
    ).toBe(false);
  });

  it('rejects a numeral above the set of its grid', () => {
    const { error } = logic.givensSchema.safeParse({
      grid: [
        [0, 0, 2],
        [1, 1, 1],
      ],
    });

    expect(error?.issues).toMatchObject([
      { path: ['grid'], message: 'expected numerals from 0 to 1' },
    ]);
  });
});

describe('dominosa answer tokens', () => {
  it('gives a square the numeral of its partner', () => {
    const tokens = generator.listAnswerTokens?.(solvableGivens, [0, 1, 0, 1, 1, 0, 0]);

    expect(tokens).toContainEqual({ clue: 1, value: 1 });
  });
});

describe('dominosa moves', () => {
  it('breaks up a counter that a new one overlaps', () => {
    const values = applyPlacements(logic.createModel(givens).givenValues, [
      { cell: 0, value: PRESENT },
    ]);

    expect(listCounterPlacements(createDominoGrid(givens), values, 2, PRESENT)).toEqual([
      { cell: 2, value: PRESENT },
      { cell: 0, value: EMPTY },
    ]);
  });
});
