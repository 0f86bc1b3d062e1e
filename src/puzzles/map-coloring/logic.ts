import { splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import { BEARERS } from '../bearers';
import type { PuzzleLogic } from '../puzzleType';
import {
  createDistrictNeighbors,
  getDirectionName,
  givensSchema,
  listHexDistricts,
  WATER,
  type MapGivens,
} from './givens';
import {
  createChainTechniques,
  createLastDirection,
  createTriangle,
  listTriangles,
} from './techniques';

function createModel(givens: MapGivens): PuzzleModel {
  const neighbors = createDistrictNeighbors(givens);
  const districts = [...neighbors.keys()];
  const borders = districts.flatMap((district) =>
    neighbors[district]
      .filter((other) => other > district)
      .map((other) => ({ cells: [district, other], values: BEARERS })),
  );
  return {
    domains: districts.map(() => BEARERS),
    givenValues: givens.directions.map((direction) => direction ?? EMPTY),
    rules: borders.map((border) => createGroupRule('equalNeighbors', border)),
    createImplicitTechniques: () => borders.map(createUsedValueElimination),
    createTechniques: () => [
      ...districts.map((district) => createLastDirection(district, neighbors)),
      ...districts.flatMap((district) => createChainTechniques(district, neighbors)),
      ...listTriangles(neighbors).map((triangle) => createTriangle(triangle, neighbors)),
    ],
  };
}

export const logic: PuzzleLogic<MapGivens> = {
  givensSchema,
  techniqueKeys: ['lastDirection', 'pair', 'triangle', 'alternatingChain', 'forcingChain'],
  createModel,
  getSolutionShape: ({ map }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(
      listHexDistricts(map).map((district) => (district === WATER ? WATER : solution[district])),
      map[0].length,
    ),
  }),
  getLessonAction: (_, [{ value }]) => ({
    key: 'lesson.action',
    params: { value: getDirectionName(value) },
  }),
};
