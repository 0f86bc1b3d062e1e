import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { evaluateBottlenecks, type BoardEvaluation } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { BLANK_PILLAR, createFloorPlan, FLOOR, type AkariGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [6, 6], difficulty: [1, 2] },
  2: { size: [7, 7], difficulty: [2, 2] },
  3: { size: [8, 9], difficulty: [3, 3] },
  4: { size: [10, 10], difficulty: [3, 4] },
};

const BOTTLENECK_COUNTS: Record<Tier, number> = { 1: 1, 2: 2, 3: 1, 4: 2 };
const BLANK_PILLAR_SHARES: Record<Tier, number> = { 1: 0.15, 2: 0.25, 3: 0.15, 4: 0.1 };
const PILLAR_DENSITY = 0.24;
const ITERATION_LIMIT = 250;

/** A board with a planted solution. */
interface Draft {
  readonly side: number;
  /** The pillars of the upper half. The lower half repeats them, turned by 180 degrees. */
  readonly upperPillars: readonly number[];
  /** In this order, each floor cell that is still dark gets a torch. */
  readonly torchOrder: readonly number[];
  /** The cells on which a pillar shows no numeral. */
  readonly blankCells: readonly number[];
}

function listPillars({ side, upperPillars }: Draft): number[] {
  return upperPillars.flatMap((cell) => [cell, side * side - 1 - cell]);
}

function joinSymbols(symbols: readonly string[], side: number): AkariGivens {
  return { rows: splitIntoRows(symbols, side).map((row) => row.join('')) };
}

function buildGivens(draft: Draft): AkariGivens {
  const { side, torchOrder, blankCells } = draft;
  const symbols = createFilledArray(side * side, FLOOR);
  for (const cell of listPillars(draft)) symbols[cell] = '0';
  const { visibleCells, pillars } = createFloorPlan(joinSymbols(symbols, side));
  const torches = new Set<number>();
  for (const cell of torchOrder.filter((other) => symbols[other] === FLOOR)) {
    if (!visibleCells[cell].some((other) => torches.has(other))) torches.add(cell);
  }
  for (const { clue, cells } of pillars) {
    const torchCount = cells.filter((cell) => torches.has(cell)).length;
    symbols[clue] = blankCells.includes(clue) ? BLANK_PILLAR : String(torchCount);
  }
  return joinSymbols(symbols, side);
}

/**
 * Moves a torch or a pillar to where deduction stopped, or changes one numeral: it hides one on a
 * board that deduction solves, and shows one otherwise.
 */
function mutateDraft(
  random: Random,
  draft: Draft,
  openCells: readonly number[],
): Draft | undefined {
  const { side, upperPillars, torchOrder, blankCells } = draft;
  const mutation = random.pickItem(['torch', 'torch', 'numeral', 'numeral', 'pillar']);
  if (mutation === 'numeral') {
    const isSolved = openCells.length === 0;
    const pillars = listPillars(draft).filter((cell) => blankCells.includes(cell) !== isSolved);
    if (pillars.length === 0) return undefined;
    const pillar = random.pickItem(pillars);
    const otherCells = blankCells.filter((cell) => cell !== pillar);
    return { ...draft, blankCells: isSolved ? [...otherCells, pillar] : otherCells };
  }
  const cell = random.pickItem(openCells.length > 0 ? openCells : torchOrder);
  if (mutation === 'torch') {
    return { ...draft, torchOrder: [cell, ...torchOrder.filter((other) => other !== cell)] };
  }
  const upperCell = Math.min(cell, side * side - 1 - cell);
  if (upperPillars.includes(upperCell)) return undefined;
  return { ...draft, upperPillars: [upperCell, ...random.shuffleItems(upperPillars).slice(1)] };
}

function createGivens(random: Random, tier: Tier): AkariGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...definition.size);
  const cells = createRange(side * side);
  const upperCells = random.shuffleItems(cells.slice(0, cells.length / 2));
  const draft = findZeroCostState<Draft, BoardEvaluation>({
    initialState: {
      side,
      upperPillars: upperCells.slice(0, Math.round(PILLAR_DENSITY * upperCells.length)),
      torchOrder: random.shuffleItems(cells),
      blankCells: cells.filter(() => random.getBoolean(BLANK_PILLAR_SHARES[tier])),
    },
    iterationLimit: ITERATION_LIMIT,
    mutateState: (state, { openCells }) => mutateDraft(random, state, openCells),
    evaluateState: (state) =>
      evaluateBottlenecks(
        logic.createModel(buildGivens(state)),
        definition.difficulty,
        BOTTLENECK_COUNTS[tier],
      ),
  });
  return draft && buildGivens(draft);
}

export const generator: PuzzleGenerator<AkariGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.rows.length,
  createGivens,
};
