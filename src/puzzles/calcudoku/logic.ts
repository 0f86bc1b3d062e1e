import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createLatinTechniques, listLatinGroups } from '../../engine/techniques/latinSquare';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { createAnalyzedCage, listFillings, type AnalyzedCage, type Filling } from './cageAnalysis';
import {
  createBlockedPair,
  createCageRemainder,
  createClaimedValue,
  createCombinationTechniques,
  createFillingTechniques,
} from './cageTechniques';
import { givensSchema, listCages, type Cage, type CalcudokuGivens } from './givens';
import { createLineTotal } from './lineTotal';

function createCageRule({ cells, clue }: Cage, fillings: readonly Filling[]): Rule {
  return {
    key: 'cageTotal',
    cells,
    clues: [clue],
    isSatisfiable: (candidates) =>
      fillings.some((filling) =>
        cells.every((cell, index) => candidates[cell].includes(filling[index])),
      ),
  };
}

function createTechniques(cages: readonly AnalyzedCage[], size: number): Technique[] {
  const lines = listLatinGroups(size);
  return [
    ...cages.map(createCageRemainder),
    ...createLatinTechniques(size),
    ...cages.flatMap((cage) => cage.cells.map((cell) => createBlockedPair(cage, cell, lines))),
    ...cages.flatMap(createCombinationTechniques),
    ...lines.map((line) => createLineTotal(line, cages)),
    ...cages.flatMap((cage) => [
      ...createFillingTechniques(cage),
      ...lines
        .filter((line) => line.cells.filter((cell) => cage.cells.includes(cell)).length >= 2)
        .map((line) => createClaimedValue(cage, line)),
    ]),
  ];
}

function createModel(givens: CalcudokuGivens): PuzzleModel {
  const size = givens.grid.length;
  const groups = listLatinGroups(size);
  const cages = listCages(givens);
  const fillingsByCage = cages.map((cage) => listFillings(cage, size));
  return {
    domains: createFilledArray(size * size, createRange(size, 1)),
    givenValues: givens.grid.flat().map((value) => (value === 0 ? EMPTY : value)),
    rules: [
      ...groups.map((group) => createGroupRule('repeatedValue', group)),
      ...cages.map((cage) => createCageRule(cage, fillingsByCage[cage.clue])),
    ],
    createImplicitTechniques: () => groups.map(createUsedValueElimination),
    createTechniques: () =>
      createTechniques(
        cages.map((cage) => createAnalyzedCage(cage, fillingsByCage[cage.clue])),
        size,
      ),
  };
}

export const logic: PuzzleLogic<CalcudokuGivens> = {
  givensSchema,
  techniqueKeys: [
    'cageRemainder',
    'blockedPair',
    'combinations',
    'lastCell',
    'nakedSingle',
    'hiddenSingle',
    'lineTotal',
    'fewFillings',
    'claimedValue',
    'nakedSubset',
    'hiddenSubset',
    'xWing',
  ],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.grid.length),
  }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.action', params: { value } }),
};
