import { findDeductions } from '../../../test/findDeductions';
import { listBundledHintPages } from '../../../test/listBundledHintPages';
import { WATER } from './givens';
import { logic } from './logic';

/** Returns the line-pair deduction of `row`, counted from 1, on a board of two rows. */
function findRowDeduction(basins: number[][], rowCounts: number[], row: number) {
  const model = logic.createModel({ basins, rowCounts, columnCounts: basins[0].map(() => 1) });
  return findDeductions(model, 'linePair').find(
    ({ explanation: { params } }) => params?.context === 'row' && params.line === row,
  );
}

const SHARED_BASINS = [
  [0, 1, 2, 3],
  [0, 1, 2, 4],
];

it('explains water by the most that the shared basins can give', () => {
  expect(findRowDeduction(SHARED_BASINS, [2, 1], 1)).toMatchObject({
    evidenceCells: [0, 1, 2],
    explanation: { key: 'hints.linePair.water.sharedLimit', params: { sharedLimit: 1 } },
  });
});

it('explains a dry cell by the least that the shared basins must hold', () => {
  expect(findRowDeduction(SHARED_BASINS, [2, 1], 2)).toMatchObject({
    evidenceCells: [4, 5, 6],
    explanation: { key: 'hints.linePair.dry.sharedMinimum', params: { sharedMinimum: 1 } },
  });
});

it('outlines the only other filling if no count explains the water', () => {
  const basins = [
    [0, 0, 1, 2],
    [0, 0, 3, 3],
  ];

  expect(findRowDeduction(basins, [3, 2], 2)).toMatchObject({
    evidenceCells: [6, 7],
    explanation: { key: 'hints.linePair.water.onlyFilling.shortfall', params: { gain: 2 } },
  });
});

describe('on the bundled boards', () => {
  const pages = listBundledHintPages('aquarium');

  /** Returns the stated bound and the solution's water in the outlined cells of each page. */
  function listBounds(paramName: string) {
    const bounds = pages
      .filter(({ explanation }) => explanation.key.endsWith(paramName))
      .map(({ explanation, evidenceCells, solution }) => ({
        bound: explanation.params?.[paramName] as number,
        waterCount: evidenceCells.filter((cell) => solution[cell] === WATER).length,
      }));
    expect(bounds).not.toHaveLength(0);
    return bounds;
  }

  it('states no limit that the solution exceeds', () => {
    expect(listBounds('sharedLimit').filter(({ bound, waterCount }) => waterCount > bound)).toEqual(
      [],
    );
  });

  it('states no minimum that the solution misses', () => {
    expect(
      listBounds('sharedMinimum').filter(({ bound, waterCount }) => waterCount < bound),
    ).toEqual([]);
  });
});
