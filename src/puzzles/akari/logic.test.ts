import { findDeductions } from '../../../test/findDeductions';
import type { Deduction } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { PRESENT } from '../../engine/techniques/presence';
import { logic } from './logic';

function listRuledOutCells(deductions: readonly Deduction[]) {
  const cells = deductions.flatMap(({ eliminations = [] }) => eliminations.map(({ cell }) => cell));
  return [...new Set(cells)].sort((left, right) => left - right);
}

describe('akari techniques', () => {
  it('fills both sides of a 2 in a corner', () => {
    const [{ placements }] = findDeductions(
      logic.createModel({ rows: ['2.', '..'] }),
      'forcedTorches',
    );

    expect(placements?.map(({ cell }) => cell)).toEqual([1, 2]);
  });

  it('rules out the four diagonals of a 3', () => {
    const model = logic.createModel({ rows: ['...', '.3.', '...'] });

    expect(listRuledOutCells(findDeductions(model, 'diagonal'))).toEqual([0, 2, 6, 8]);
  });

  it('lights a cell beside a 0 from its only source', () => {
    const [{ placements }] = findDeductions(logic.createModel({ rows: ['0..'] }), 'onlySource');

    expect(placements).toEqual([{ cell: 2, value: PRESENT }]);
  });

  it('rules out the far sides of a 1 that shares two cells with a 3', () => {
    const model = logic.createModel({ rows: ['....', '.1..', '..3.', '....'] });

    expect(listRuledOutCells(findDeductions(model, 'pillarPair'))).toEqual([1, 4]);
  });
});

describe('akari rules', () => {
  it('allows exactly one torch in a gallery', () => {
    expect(findSolutions(logic.createModel({ rows: ['..'] }), 4)).toEqual([
      [0, 1],
      [1, 0],
    ]);
  });

  it('names the row of an unknown character', () => {
    const { error } = logic.givensSchema.safeParse({ rows: ['..', '.5'] });

    expect(error?.issues[0].path).toEqual(['rows', 1]);
  });
});
