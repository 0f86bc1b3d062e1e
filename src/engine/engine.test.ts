import { createFilledArray } from './arrays';
import { checkSeal, findCompletedClues, isVisiblyUnfinished } from './boardChecks';
import { findHint, findHintStep, isHintStepDone } from './hints';
import { EMPTY, type PuzzleModel, type Technique } from './model';
import { findSolutions } from './solutionCounter';
import { solveByDeduction } from './solver';
import {
  createCountCompletion,
  createCountRule,
  createOnlyCellsLeft,
  type CellCount,
} from './techniques/cellCounts';

function createCountModel(cellCount: number, counts: CellCount[]): PuzzleModel {
  return {
    domains: createFilledArray(cellCount, [0, 1]),
    givenValues: createFilledArray(cellCount, EMPTY),
    defaultValue: 0,
    rules: counts.map((count) => createCountRule('count', count)),
    createImplicitTechniques: () => counts.map((count) => createCountCompletion(count, 0)),
    createTechniques: () =>
      counts.map((count) => createOnlyCellsLeft({ key: 'onlyCells', difficulty: 1 }, count)),
  };
}

const SOLUTION = [1, 0, 1];
const countModel = createCountModel(3, [
  { cells: [0], value: 1, total: 1, clue: 0 },
  { cells: [0, 1], value: 1, total: 1, clue: 1 },
  { cells: [1, 2], value: 1, total: 1, clue: 2 },
]);
const ambiguousModel = createCountModel(2, [{ cells: [0, 1], value: 1, total: 1 }]);

function createElimination(key: string, cell: number, value: number): Technique {
  return {
    key,
    difficulty: 1,
    scope: [cell],
    findDeduction: ({ candidates }) =>
      candidates[cell].includes(value)
        ? { eliminations: [{ cell, values: [value] }], regionCells: [cell], explanation: { key } }
        : undefined,
  };
}

function createSingle(key: string, difficulty: 1 | 2, cell: number, limit = 1): Technique {
  return {
    key,
    difficulty,
    scope: [cell],
    findDeduction: ({ candidates, values }) =>
      values[cell] === EMPTY && candidates[cell].length <= limit
        ? {
            placements: [{ cell, value: candidates[cell][0] }],
            regionCells: [cell],
            explanation: { key },
          }
        : undefined,
  };
}

function createTechniqueModel(techniques: Technique[]): PuzzleModel {
  return {
    domains: createFilledArray(2, [1, 2, 3]),
    givenValues: [EMPTY, EMPTY],
    rules: [],
    createImplicitTechniques: () => [],
    createTechniques: () => techniques,
  };
}

function listTechniqueKeys(model: PuzzleModel) {
  return findHintStep(model, model.givenValues)?.pages.map((page) => page.techniqueKey);
}

describe('solveByDeduction', () => {
  it('finishes a board that logic decides', () => {
    expect(solveByDeduction(countModel)).toMatchObject({ isSolved: true, values: SOLUTION });
  });

  it('does not guess between two solutions', () => {
    expect(solveByDeduction(ambiguousModel).isSolved).toBe(false);
  });

  it('reports a contradictory board as unsolved', () => {
    const counts = [1, 2].map((total) => ({ cells: [0, 1], value: 1, total }));

    expect(solveByDeduction(createCountModel(2, counts)).isSolved).toBe(false);
  });

  it('uses no technique above maxDifficulty', () => {
    const model = createTechniqueModel([0, 1].map((cell) => createSingle('hard', 2, cell, 3)));

    expect(solveByDeduction(model, 1).steps).toEqual([]);
  });
});

describe('findSolutions', () => {
  it('finds both solutions of an ambiguous board', () => {
    expect(findSolutions(ambiguousModel, 5)).toEqual([
      [0, 1],
      [1, 0],
    ]);
  });

  it('stops at the limit', () => {
    expect(findSolutions(ambiguousModel, 1)).toHaveLength(1);
  });
});

describe('hints', () => {
  it('keeps only the deductions that the placement depends on', () => {
    const model = createTechniqueModel([
      createElimination('first', 0, 3),
      createElimination('unrelated', 1, 3),
      createElimination('second', 0, 2),
      createSingle('single', 1, 0),
    ]);

    expect(listTechniqueKeys(model)).toEqual(['first', 'second', 'single']);
  });

  it('prefers the easiest technique', () => {
    const model = createTechniqueModel([
      createSingle('hard', 2, 0, 3),
      createSingle('easy', 1, 1, 3),
    ]);

    expect(listTechniqueKeys(model)).toEqual(['easy']);
  });

  it('assumes a bookkeeping mark, and shows it as a note', () => {
    expect(findHintStep(countModel, [1, EMPTY, EMPTY])).toMatchObject({
      placements: [{ cell: 2, value: 1 }],
      pages: [{ notes: [{ cell: 1, values: [0] }] }],
    });
  });

  it('is ready to seal without the optional marks', () => {
    expect(findHint(countModel, SOLUTION, [1, EMPTY, 1])).toEqual({ kind: 'readyToSeal' });
  });

  it('counts an optional mark as made once other entries imply it', () => {
    const step = { pages: [], placements: [{ cell: 1, value: 0 }] };

    expect(isHintStepDone(countModel, step, [1, EMPTY, EMPTY])).toBe(true);
  });
});

describe('board checks', () => {
  it('shades wrong entries and unmet clues, but no missing entry', () => {
    expect(checkSeal(countModel, SOLUTION, [1, 1, EMPTY])).toEqual({
      isCorrect: false,
      wrongCells: [1],
      unmetClues: [1],
      brokenRuleKey: 'count',
    });
  });

  it('dims a clue that a wrong entry meets', () => {
    expect(findCompletedClues(countModel, [EMPTY, 1, EMPTY])).toEqual(new Set([1, 2]));
  });

  it('calls a board with an unmet clue unfinished', () => {
    expect(isVisiblyUnfinished(countModel, [1, EMPTY, EMPTY])).toBe(true);
  });
});
