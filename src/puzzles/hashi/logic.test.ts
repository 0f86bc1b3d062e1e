import { findDeductions } from '../../../test/findDeductions';
import { applyPlacements } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { logic } from './logic';
import { getRouteState, listRoutePlacements } from './moves';

// Links are numbered by row, then by column: top 0, bottom 1, left 2, right 3.
function createCornerModel(
  topLeft: number,
  topRight: number,
  bottomLeft: number,
  bottomRight: number,
) {
  return logic.createModel({
    grid: [
      [topLeft, 0, topRight],
      [0, 0, 0],
      [bottomLeft, 0, bottomRight],
    ],
  });
}

function listToolStates(tool: number) {
  let values = [EMPTY, EMPTY];
  return [1, 2, 3].map(() => {
    values = applyPlacements(values, listRoutePlacements(values, 0, tool));
    return getRouteState(values, 0);
  });
}

describe('hashi techniques', () => {
  it('doubles both routes of a 4 in a corner', () => {
    const [{ placements }] = findDeductions(createCornerModel(4, 3, 3, 2), 'fullCapacity');

    expect(placements?.map(({ cell }) => cell)).toEqual([0, 1, 4, 5]);
  });

  it('gives each route of a 3 in a corner one road', () => {
    const [{ placements }] = findDeductions(createCornerModel(3, 3, 2, 2), 'atLeastOne');

    expect(placements?.map(({ cell }) => cell)).toEqual([0, 4]);
  });

  it('rules out the second road between two 2s', () => {
    const [{ eliminations }] = findDeductions(createCornerModel(2, 2, 3, 3), 'isolatedPair');

    expect(eliminations).toEqual([{ cell: 1, values: [PRESENT] }]);
  });

  it('joins two 2s that are the only cities', () => {
    expect(solveByDeduction(logic.createModel({ grid: [[2, 0, 2]] })).values).toEqual([
      PRESENT,
      PRESENT,
    ]);
  });
});

describe('hashi rules', () => {
  it('rejects two separate networks', () => {
    expect(findSolutions(createCornerModel(1, 1, 1, 1), 1)).toEqual([]);
  });

  it('leaves a board unsolved whose roads would have to cross', () => {
    const model = logic.createModel({
      grid: [
        [0, 1, 0],
        [1, 0, 1],
        [0, 1, 0],
      ],
    });

    expect(solveByDeduction(model).isSolved).toBe(false);
  });

  it('names the cell of a numeral above 8', () => {
    const { error } = logic.givensSchema.safeParse({ grid: [[1, 0, 9]] });

    expect(error?.issues[0].path).toEqual(['grid', 0, 2]);
  });
});

describe('hashi moves', () => {
  it('cycles a route through one road, two and none', () => {
    expect(listToolStates(PRESENT)).toEqual(['single', 'double', 'open']);
  });

  it('cycles a mark through no road, at most one and none', () => {
    expect(listToolStates(ABSENT)).toEqual(['closed', 'atMostOne', 'open']);
  });
});
