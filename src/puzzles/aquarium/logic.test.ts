import { checkSeal } from '../../engine/boardChecks';
import { EMPTY, type Placement } from '../../engine/model';
import { getSolver } from '../../engine/solver';
import { DRY, givensSchema, WATER, type AquariumGivens } from './givens';
import { logic } from './logic';

function findPlacements(
  key: string,
  givens: AquariumGivens,
  values: number[] = [],
): readonly Placement[] | undefined {
  const model = logic.createModel(givens);
  const state = getSolver(model).createState(values)!;
  return model
    .createTechniques()
    .filter((technique) => technique.key === key)
    .map((technique) => technique.findDeduction(state)?.placements)
    .find(Boolean);
}

function createPlacements(value: number, cells: number[]): Placement[] {
  return cells.map((cell) => ({ cell, value }));
}

/** A first row of `basins` above one wide basin, with counts that leave every column open. */
function createRowGivens(basins: number[], total: number): AquariumGivens {
  return {
    basins: [basins, basins.map(() => 9)],
    rowCounts: [total, basins.length],
    columnCounts: basins.map(() => 1),
  };
}

const SQUARE_BASIN: AquariumGivens = {
  basins: [
    [0, 0],
    [0, 0],
  ],
  rowCounts: [2, 2],
  columnCounts: [2, 2],
};

describe('aquarium techniques', () => {
  it('spreads water sideways and downward', () => {
    expect(findPlacements('waterLevel', SQUARE_BASIN, [WATER])).toEqual(
      createPlacements(WATER, [1, 2, 3]),
    );
  });

  it('dries a basin that is wider than the row count', () => {
    expect(findPlacements('tooWide', createRowGivens([0, 0, 0, 1, 2], 2))).toEqual(
      createPlacements(DRY, [0, 1, 2]),
    );
  });

  it('fills a basin without which the row falls short', () => {
    expect(findPlacements('neededLevel', createRowGivens([0, 0, 1, 2], 3))).toEqual(
      createPlacements(WATER, [0, 1]),
    );
  });

  it('fills the only odd basin of a row with an odd count', () => {
    expect(findPlacements('levelCombinations', createRowGivens([0, 0, 1, 1, 2], 3))).toEqual(
      createPlacements(WATER, [4]),
    );
  });

  it('rejects every filling that overfills the row below', () => {
    const givens = {
      basins: [
        [0, 1, 2, 3],
        [0, 1, 2, 4],
      ],
      rowCounts: [2, 1],
      columnCounts: [1, 1, 1, 1],
    };

    expect(findPlacements('linePair', givens)).toEqual(createPlacements(WATER, [3]));
  });
});

describe('aquarium rules', () => {
  it('names the level rule for water above an empty cell', () => {
    const model = logic.createModel({ ...SQUARE_BASIN, rowCounts: [0, 2], columnCounts: [1, 1] });
    const result = checkSeal(model, [DRY, DRY, WATER, WATER], [WATER, WATER, EMPTY, EMPTY]);

    expect(result).toMatchObject({ brokenRuleKey: 'waterLevel' });
  });

  it('names the counts that do not match the grid', () => {
    const result = givensSchema.safeParse({ ...SQUARE_BASIN, columnCounts: [2] });

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['columnCounts']]);
  });
});
