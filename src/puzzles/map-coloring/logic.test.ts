import { createFilledArray } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { createDistrictShapes, isInsidePolygon } from './districtShapes';
import { createDistrictNeighbors, givensSchema } from './givens';
import { logic } from './logic';
import { createChainTechniques } from './techniques';

/** Five districts in a cycle. */
const CYCLE = [
  [1, 4],
  [0, 2],
  [1, 3],
  [2, 4],
  [0, 3],
];

function findChainEliminations(key: string, candidates: number[][]) {
  const technique = createChainTechniques(0, CYCLE).find((other) => other.key === key);
  const values = createFilledArray(candidates.length, EMPTY);
  return technique?.findDeduction({ candidates, values })?.eliminations;
}

it('finds the neighbours across shifted rows', () => {
  const givens = { map: ['01', '23'], directions: [null, null, null, null] };

  expect(createDistrictNeighbors(givens)).toEqual([
    [1, 2],
    [0, 2, 3],
    [0, 1, 3],
    [1, 2],
  ]);
});

it('removes both directions next to the ends of an alternating chain', () => {
  const candidates = [
    [0, 1],
    [0, 1],
    [0, 1],
    [0, 1],
    [0, 1, 2],
  ];

  expect(findChainEliminations('alternatingChain', candidates)).toEqual([
    { cell: 4, values: [0, 1] },
  ]);
});

it('removes the direction that one end of a forcing chain must have', () => {
  const candidates = [
    [0, 1],
    [1, 2],
    [2, 3],
    [0, 3],
    [0, 1, 2],
  ];

  expect(findChainEliminations('forcingChain', candidates)).toEqual([{ cell: 4, values: [0] }]);
});

it('rejects neighbours with the same direction', () => {
  expect(findSolutions(logic.createModel({ map: ['01'], directions: [2, 2] }), 1)).toEqual([]);
});

it('puts the centre of a district inside that district only', () => {
  const shapes = createDistrictShapes(['0011', '0011'], 2, { x: 0, y: 0, width: 120, height: 60 });

  expect(shapes.map(({ polygon }) => isInsidePolygon(polygon, shapes[1].center))).toEqual([
    false,
    true,
  ]);
});

it('names a map that skips a district', () => {
  const result = givensSchema.safeParse({ map: ['02'], directions: [null, null] });

  expect(result.error?.issues[0].path).toEqual(['map']);
});
