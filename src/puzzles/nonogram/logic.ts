import { createFilledArray, getSum, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type Candidates, type PuzzleModel, type Rule } from '../../engine/model';
import { createCountCompletion } from '../../engine/techniques/cellCounts';
import type { PuzzleLogic } from '../puzzleType';
import {
  BLANK,
  FILLED,
  givensSchema,
  listCluedLines,
  type CluedLine,
  type NonogramGivens,
} from './givens';
import { hasArrangement, isRunComplete } from './lineAnalysis';
import { createTechniques, LINE_TECHNIQUES } from './techniques';

/** Returns one rule per clue, so that each run's clue dims by itself. */
function createRunRules({ cells, runs, clues }: CluedLine): Rule[] {
  const isSatisfiable = (candidates: Candidates): boolean =>
    hasArrangement(
      runs,
      cells.map((cell) => (candidates[cell].length === 1 ? candidates[cell][0] : EMPTY)),
    );
  return clues.map((clue, runIndex) => ({
    key: 'runLengths',
    cells,
    clues: [clue],
    // The rules of a line are equivalent, so the counter narrows candidates with the first only.
    isGlobal: runIndex > 0,
    isSatisfiable,
    isComplete: (values) =>
      isRunComplete(
        runs,
        cells.map((cell) => values[cell]),
        runIndex,
      ),
  }));
}

function createModel(givens: NonogramGivens): PuzzleModel {
  const cellCount = givens.rowClues.length * givens.columnClues.length;
  const lines = listCluedLines(givens);
  return {
    domains: createFilledArray(cellCount, [BLANK, FILLED]),
    givenValues: createFilledArray(cellCount, EMPTY),
    defaultValue: BLANK,
    rules: lines.flatMap(createRunRules),
    createImplicitTechniques: () =>
      lines.map(({ cells, runs }) =>
        createCountCompletion({ cells, value: FILLED, total: getSum(runs) }, BLANK),
      ),
    createTechniques: () => createTechniques(lines),
  };
}

export const logic: PuzzleLogic<NonogramGivens> = {
  givensSchema,
  techniqueKeys: LINE_TECHNIQUES.map(({ key }) => key),
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.columnClues.length),
  }),
  getLessonAction: (_, placements) => ({
    key: placements[0].value === FILLED ? 'lesson.fill' : 'lesson.cross',
    params: { count: placements.length },
  }),
  getSolvedCaption: ({ picture = 'unnamed' }) => ({ key: `pictures.${picture}` }),
};
