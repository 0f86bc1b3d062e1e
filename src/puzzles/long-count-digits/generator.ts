import { createRange, getSortedUnique, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { getDateClues } from '../stela/dates';
import {
  DIGIT_COUNT,
  getDigitCells,
  listPossibleStrokes,
  PERIOD_COUNT,
  WINAL_PERIOD,
  WINAL_RADIX,
  type CarvedDigit,
  type Strokes,
} from '../stela/digits';
import type { DigitsGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [2, 2], difficulty: [2, 2] },
  2: { size: [3, 3], difficulty: [2, 2] },
  3: { size: [4, 4], difficulty: [3, 3] },
  4: { size: [5, 5], difficulty: [3, 4] },
};

const TILE_COUNTS: Record<Tier, number> = { 1: 5, 2: 8, 3: 11, 4: 13 };
const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 4, 2: 0, 3: 0, 4: 0 };

type Clue =
  | { readonly kind: 'sign' | 'lord'; readonly dateIndex: number }
  | { readonly kind: 'strokes'; readonly cell: number; readonly strokes: Strokes };

function buildGivens(
  solution: readonly number[],
  erodedCells: readonly number[],
  clues: readonly Clue[],
): DigitsGivens {
  const digits: CarvedDigit[] = solution.map((value, cell) =>
    erodedCells.includes(cell) ? null : value,
  );
  for (const clue of clues) if (clue.kind === 'strokes') digits[clue.cell] = clue.strokes;
  const hasClue = (kind: 'sign' | 'lord', dateIndex: number): boolean =>
    clues.some((clue) => clue.kind === kind && clue.dateIndex === dateIndex);
  return {
    dates: splitIntoRows(solution, PERIOD_COUNT).map((values, index) => {
      const { sign, lord } = getDateClues(values);
      return {
        digits: getDigitCells(index).map((cell) => digits[cell]),
        sign: hasClue('sign', index) ? sign : null,
        lord: hasClue('lord', index) ? lord : null,
      };
    }),
    tray: getSortedUnique(erodedCells.map((cell) => solution[cell])),
  };
}

function createGivens(random: Random, tier: Tier): DigitsGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const numerals = random.shuffleItems(createRange(DIGIT_COUNT)).slice(0, size[0] * PERIOD_COUNT);
  const dates = splitIntoRows(numerals, PERIOD_COUNT).sort((left, right) => left[0] - right[0]);
  if (dates.some((digits) => digits[WINAL_PERIOD] >= WINAL_RADIX)) return undefined;

  const solution = dates.flat();
  const erodedCells = random.shuffleItems(createRange(solution.length)).slice(0, TILE_COUNTS[tier]);
  const strokeClues = erodedCells.flatMap((cell): Clue[] => {
    const options = listPossibleStrokes(solution[cell]);
    return options.length > 0 ? [{ kind: 'strokes', cell, strokes: random.pickItem(options) }] : [];
  });
  const listDateClues = (kind: 'sign' | 'lord'): Clue[] =>
    dates.map((_, dateIndex) => ({ kind, dateIndex }));
  // Lords are tried last, so that most of them stay and link a winal with its k'in.
  const allClues = [
    ...random.shuffleItems([...strokeClues, ...listDateClues('sign')]),
    ...random.shuffleItems(listDateClues('lord')),
  ];
  const isSolvable = (clues: readonly Clue[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(solution, erodedCells, clues)), difficulty[1])
      .isSolved;
  if (!isSolvable(allClues)) return undefined;
  const clues = removeRedundantClues(allClues, isSolvable, MINIMUM_CLUE_COUNTS[tier]);
  const hasEveryKind = new Set(clues.map(({ kind }) => kind)).size === 3;
  if (!hasEveryKind) return undefined;
  const givens = buildGivens(solution, erodedCells, clues);
  return hasShortHints(logic.createModel(givens), tier) ? givens : undefined;
}

export const generator: PuzzleGenerator<DigitsGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.dates.length,
  createGivens,
};
