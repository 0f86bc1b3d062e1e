import { LORD_COUNT } from '../../calendar/longCount';
import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import { getGridSize } from '../../engine/grid';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import {
  createHiddenSingle,
  createLastCell,
  createNakedSingle,
} from '../../engine/techniques/singles';
import { createHiddenSubset, createNakedSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import { addToLord } from '../lords';
import type { PuzzleLogic } from '../puzzleType';
import { createArrowChain, createCertainLord, createNextNight } from './arrowTechniques';
import { concatenateArrays } from './concatenateArrays';
import {
  givensSchema,
  listChains,
  listCourts,
  listLines,
  LORDS,
  type Arrow,
  type SuccessorGivens,
} from './givens';
import { createLockedCandidates } from './lockedCandidates';

function createArrowRule([from, to]: Arrow, clue: number): Rule {
  return {
    key: 'arrow',
    cells: [from, to],
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[from].some((lord) => candidates[to].includes(addToLord(lord, 1))),
  };
}

/** Returns, for each of `groups`, the other groups that share a cell with it. */
function createCrossingTable(
  groups: readonly ValueGroup[],
  groupsByCell: readonly (readonly ValueGroup[])[],
): ValueGroup[][] {
  return groups.map((group) => {
    const crossingGroups = new Set(
      concatenateArrays(group.cells.map((cell) => groupsByCell[cell])),
    );
    crossingGroups.delete(group);
    return [...crossingGroups];
  });
}

function createTechniques(
  courts: readonly ValueGroup[],
  lines: readonly ValueGroup[],
  arrows: readonly Arrow[],
): Technique[] {
  const groups = [...courts, ...lines];
  const fullGroups = groups.filter(({ cells }) => cells.length === LORD_COUNT);
  const groupsByCell = createRange(courts.length * LORD_COUNT).map((): ValueGroup[] => []);
  for (const group of groups) for (const cell of group.cells) groupsByCell[cell].push(group);
  const crossingTable = createCrossingTable(fullGroups, groupsByCell);
  const peerTable = groupsByCell.map((cellGroups) =>
    concatenateArrays(cellGroups.map(({ cells }) => cells)),
  );
  const chains = listChains(arrows);
  return [
    ...arrows.map(createNextNight),
    ...fullGroups.map((group) => createLastCell({ key: 'lastCell', difficulty: 1 }, group)),
    ...fullGroups.map((group, index) =>
      createHiddenSingle(
        { key: 'hiddenSingle', difficulty: courts.includes(group) ? 1 : 2 },
        group,
        crossingTable[index],
      ),
    ),
    ...groupsByCell.map((cellGroups, cell) =>
      createNakedSingle({ key: 'nakedSingle', difficulty: 1 }, cell, LORDS, cellGroups),
    ),
    ...chains.map(createArrowChain),
    ...chains.map((chain) => createCertainLord(chain, peerTable)),
    ...fullGroups.flatMap((source, index) =>
      crossingTable[index]
        .filter((target) => courts.includes(target) !== courts.includes(source))
        .map((target) => createLockedCandidates(source, target)),
    ),
    ...groups.map((group) => createNakedSubset({ key: 'nakedSubset', difficulty: 3 }, group, 2)),
    ...fullGroups.map((group) =>
      createHiddenSubset({ key: 'hiddenSubset', difficulty: 4 }, group, 2),
    ),
  ];
}

function createModel({ grid, arrows }: SuccessorGivens): PuzzleModel {
  const size = getGridSize(grid);
  const courts = listCourts(size);
  const lines = listLines(size);
  return {
    domains: createFilledArray(size.rowCount * size.columnCount, LORDS),
    givenValues: grid.flat().map((lord) => (lord === 0 ? EMPTY : lord)),
    rules: [
      ...courts.map((court) => createGroupRule('repeatInCourt', court)),
      ...lines.map((line) => createGroupRule('repeatInLine', line)),
      ...arrows.map(createArrowRule),
    ],
    createImplicitTechniques: () => [...courts, ...lines].map(createUsedValueElimination),
    createTechniques: () => createTechniques(courts, lines, arrows),
  };
}

export const logic: PuzzleLogic<SuccessorGivens> = {
  givensSchema,
  techniqueKeys: [
    'nextNight',
    'lastCell',
    'hiddenSingle',
    'nakedSingle',
    'arrowChain',
    'certainLord',
    'lockedCandidates',
    'nakedSubset',
    'hiddenSubset',
  ],
  createModel,
  getSolutionShape: ({ grid }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, grid[0].length),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { count: placements.length, values: placements.map(({ value }) => value) },
  }),
};
