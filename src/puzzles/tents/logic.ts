import { splitIntoRows } from '../../engine/arrays';
import {
  EMPTY,
  type Candidates,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
} from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import {
  createCountCompletion,
  createCountRule,
  createOnlyCellsLeft,
} from '../../engine/techniques/cellCounts';
import { listAdjacentLines, listCountedLines } from '../lineCounts';
import type { PuzzleLogic } from '../puzzleType';
import { createGapCounting, createLinePair, createNeighboringLine } from './gapTechniques';
import {
  ALTAR,
  BLANK,
  createPlaza,
  givensSchema,
  STELA,
  type Plaza,
  type TentsGivens,
} from './givens';
import { canMatchAll } from './pairing';
import { createStelaTechniques } from './stelaTechniques';

function isAltar(candidates: Candidates, cell: number): boolean {
  return !candidates[cell].includes(BLANK);
}

function createRules({ stelaCells, groundCells, partnersByCell, touchingByCell }: Plaza): Rule[] {
  const listSites = (candidates: Candidates, stela: number): number[] =>
    partnersByCell[stela].filter((cell) => candidates[cell].includes(ALTAR));
  return [
    ...groundCells.map((cell): Rule => {
      if (partnersByCell[cell].length === 0) {
        return {
          key: 'loneAltar',
          cells: [cell],
          isSatisfiable: (candidates) => !isAltar(candidates, cell),
        };
      }
      return {
        key: 'touchingAltars',
        cells: [cell, ...touchingByCell[cell]],
        isSatisfiable: (candidates) =>
          !isAltar(candidates, cell) ||
          touchingByCell[cell].every((other) => !isAltar(candidates, other)),
      };
    }),
    ...stelaCells.map((stela): Rule => ({
      key: 'loneStela',
      cells: partnersByCell[stela],
      isSatisfiable: (candidates) => listSites(candidates, stela).length > 0,
    })),
    {
      key: 'pairing',
      cells: groundCells,
      isGlobal: true,
      // If each side can be matched, one matching covers both (Mendelsohn-Dulmage theorem).
      isSatisfiable: (candidates) =>
        canMatchAll(stelaCells, (stela) => listSites(candidates, stela)) &&
        canMatchAll(
          groundCells.filter((cell) => isAltar(candidates, cell)),
          (altar) => partnersByCell[altar],
        ),
    },
  ];
}

/** A cell is blank if no stela is beside it, and an altar makes the cells around it blank. */
function createBlankPropagation(plaza: Plaza, cell: number): ImplicitTechnique {
  const touchingCells = plaza.touchingByCell[cell];
  return {
    scope: [cell],
    findChanges(state) {
      if (state.values[cell] === ALTAR) {
        return { placements: listPlacements(state, touchingCells, BLANK) };
      }
      const hasStela = plaza.partnersByCell[cell].length > 0;
      return hasStela ? undefined : { placements: listPlacements(state, [cell], BLANK) };
    },
  };
}

function createModel(givens: TentsGivens): PuzzleModel {
  const plaza = createPlaza(givens);
  const lines = listCountedLines(givens, ALTAR);
  const linePairs = lines.flatMap((line) =>
    listAdjacentLines(lines, line).map((other) => [line, other] as const),
  );
  const isStela = givens.stelae.flat().map(Boolean);
  return {
    domains: isStela.map((flag) => (flag ? [STELA] : [BLANK, ALTAR])),
    givenValues: isStela.map((flag) => (flag ? STELA : EMPTY)),
    defaultValue: BLANK,
    rules: [...createRules(plaza), ...lines.map((line) => createCountRule('lineCount', line))],
    createImplicitTechniques: () => [
      ...plaza.groundCells.map((cell) => createBlankPropagation(plaza, cell)),
      ...lines.map((line) => createCountCompletion(line, BLANK)),
    ],
    createTechniques: () => [
      ...createStelaTechniques(plaza, lines),
      ...lines.map((line) => createOnlyCellsLeft({ key: 'onlyCellsLeft', difficulty: 1 }, line)),
      ...lines.map(createGapCounting),
      ...linePairs.map(([line, other]) => createNeighboringLine(line, other)),
      ...linePairs
        .filter(([line, other]) => line.clue < other.clue)
        .map(([line, other]) => createLinePair(line, other)),
    ],
  };
}

export const logic: PuzzleLogic<TentsGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlySide',
    'onlyCellsLeft',
    'gapCounting',
    'pairing',
    'sharedNeighbor',
    'reservedAltars',
    'neighboringLine',
    'linePair',
  ],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.columnCounts.length),
  }),
  getLessonAction: (_, placements) => ({
    key: placements[0].value === ALTAR ? 'lesson.fill' : 'lesson.cross',
    params: { count: placements.length },
  }),
};
