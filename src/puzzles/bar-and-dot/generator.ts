import { createRange, getSum, splitIntoRows, transposeRows } from '../../engine/arrays';
import { getHintPath } from '../../engine/hints';
import { EMPTY, type Difficulty } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { BAR, COUNTERS, DOT, type BarAndDotGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 1] },
  2: { size: [4, 5], difficulty: [2, 2] },
  3: { size: [5, 6], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [4, 4] },
};

const MAX_BAR_COUNT = 3;
const MAX_DOT_COUNT = 4;
const INITIAL_GIVEN_COUNT = 2;
const MIN_LESSON_HINT_COUNT = 5;
const SEARCH_STEP_LIMIT = 3000;

/** A planted solution and the cells of it that the board shows. */
interface Draft {
  readonly rows: readonly number[][];
  readonly givenCells: readonly number[];
}

/** A line of one kind would be solved without a look at any other line. */
function isValidLine(line: readonly number[]): boolean {
  const countValue = (counter: number): number => line.filter((value) => value === counter).length;
  return (
    countValue(BAR) <= MAX_BAR_COUNT && countValue(DOT) <= MAX_DOT_COUNT && new Set(line).size > 1
  );
}

function createSolutionRows(random: Random, size: number): number[][] {
  function createRow(): number[] {
    const row = createRange(size).map(() => random.pickItem(COUNTERS));
    return isValidLine(row) ? row : createRow();
  }
  const rows = createRange(size).map(createRow);
  return transposeRows(rows).every(isValidLine) ? rows : createSolutionRows(random, size);
}

function buildGivens({ rows, givenCells }: Draft): BarAndDotGivens {
  return {
    rowTotals: rows.map(getSum),
    columnTotals: transposeRows(rows).map(getSum),
    grid: splitIntoRows(
      rows.flat().map((counter, cell) => (givenCells.includes(cell) ? counter : null)),
      rows.length,
    ),
  };
}

/**
 * The lesson guides the first hints. They must place one counter of each kind, starting with the
 * palette's initial tool, and leave the player some steps to take alone.
 */
function isSuitableForLesson(draft: Draft): boolean {
  const model = logic.createModel(buildGivens(draft));
  if (!solveByDeduction(model, 1).isSolved) return false;
  const path = getHintPath(model, draft.rows.flat());
  const counters = path.slice(0, COUNTERS.length).map(({ placements }) => placements[0].value);
  return (
    path.length >= MIN_LESSON_HINT_COUNT &&
    path[0].pages[0].techniqueKey === 'oneKindLeft' &&
    counters[0] === BAR &&
    new Set(counters).size === COUNTERS.length
  );
}

/** Toggles one given, or changes one or two counters. It favours `unsolvedCells`. */
function mutateDraft(random: Random, draft: Draft, unsolvedCells: readonly number[]): Draft {
  const { rows, givenCells } = draft;
  const counters = rows.flat();
  const isFocused = unsolvedCells.length > 0 && random.getBoolean(0.4);
  const cell = random.pickItem(isFocused ? unsolvedCells : createRange(counters.length));
  if (random.getBoolean(0.25)) {
    const otherCells = givenCells.filter((other) => other !== cell);
    return { rows, givenCells: givenCells.includes(cell) ? otherCells : [...otherCells, cell] };
  }
  counters[cell] = random.pickItem(COUNTERS.filter((counter) => counter !== counters[cell]));
  if (random.getBoolean(0.3)) {
    counters[random.getInteger(0, counters.length - 1)] = random.pickItem(COUNTERS);
  }
  const nextRows = splitIntoRows(counters, rows.length);
  const isValid = [...nextRows, ...transposeRows(nextRows)].every(isValidLine);
  return isValid ? { rows: nextRows, givenCells } : mutateDraft(random, draft, unsolvedCells);
}

interface Evaluation {
  readonly score: number;
  readonly unsolvedCells: readonly number[];
}

function listEmptyCells(values: readonly number[]): number[] {
  return createRange(values.length).filter((cell) => values[cell] === EMPTY);
}

/**
 * Rewards the cells that only `difficulty` unlocks, and penalizes unsolved and given cells.
 * Returns undefined if easier techniques solve the board.
 */
function evaluateDraft(draft: Draft, difficulty: Difficulty): Evaluation | undefined {
  const { values, steps } = solveByDeduction(logic.createModel(buildGivens(draft)), difficulty);
  const unsolvedCells = listEmptyCells(values);
  const hardStep = steps.find(({ technique }) => technique.difficulty === difficulty);
  if (!hardStep && unsolvedCells.length === 0) return undefined;
  const unlockedCount =
    listEmptyCells(hardStep?.stateBefore.values ?? values).length - unsolvedCells.length;
  const reward = unlockedCount > 0 ? 10 + 0.3 * unlockedCount : 0;
  const penalty = 0.05 * unsolvedCells.length + 0.1 * draft.givenCells.length;
  return { score: reward - penalty, unsolvedCells };
}

/** Almost no random board needs a hard technique, so this climbs toward one that does. */
function searchDraft(
  random: Random,
  initialDraft: Draft,
  difficulty: Difficulty,
): Draft | undefined {
  let draft = initialDraft;
  let current: Evaluation = { score: -Infinity, unsolvedCells: [] };
  for (let step = 0; step < SEARCH_STEP_LIMIT; step++) {
    const nextDraft = mutateDraft(random, draft, current.unsolvedCells);
    const next = evaluateDraft(nextDraft, difficulty);
    if (next?.unsolvedCells.length === 0) return nextDraft;
    const tolerance = random.getBoolean(0.05) ? 1 : 0;
    if (!next || next.score < current.score - tolerance) continue;
    draft = nextDraft;
    current = next;
  }
  return undefined;
}

function createGivens(random: Random, tier: Tier): BarAndDotGivens | undefined {
  const { size: sizeRange, difficulty } = TIER_DEFINITIONS[tier];
  const size = random.getInteger(...sizeRange);
  const rows = createSolutionRows(random, size);
  const givenCells = random.shuffleItems(createRange(size ** 2)).slice(0, INITIAL_GIVEN_COUNT);
  const initialDraft = { rows, givenCells };
  if (tier === 1) return isSuitableForLesson(initialDraft) ? buildGivens(initialDraft) : undefined;
  const draft = searchDraft(random, initialDraft, difficulty[1]);
  return draft && buildGivens(draft);
}

export const generator: PuzzleGenerator<BarAndDotGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
