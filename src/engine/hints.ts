import { getSortedUnique } from './arrays';
import { applyPlacements, findWrongCells, isSolutionReached } from './boardChecks';
import { findDeductionChain, getEntryPlacements } from './hintSearch';
import type { Message } from './message';
import { EMPTY, type Difficulty, type Placement, type PuzzleModel } from './model';
import { getSolver, type SolverStep } from './solver';

/** Values that the board shows faintly in a cell during an explanation. */
export interface CellNote {
  readonly cell: number;
  readonly values: readonly number[];
}

/** One deduction of "Explain the step". */
export interface HintPage {
  readonly techniqueKey: string;
  readonly difficulty: Difficulty;
  readonly explanation: Message;
  readonly regionCells: readonly number[];
  readonly evidenceCells: readonly number[];
  readonly evidenceClues: readonly number[];
  /** The cells that this deduction places or narrows. */
  readonly targetCells: readonly number[];
  /** Candidates and assumed marks that the explanation relies on. */
  readonly notes: readonly CellNote[];
  readonly diagram?: unknown;
}

/** The last page makes `placements`, and its region is what "Look here" marks. */
export interface HintStep {
  readonly pages: readonly HintPage[];
  readonly placements: readonly Placement[];
}

export type Hint =
  | { readonly kind: 'wrongEntries'; readonly cells: readonly number[] }
  | { readonly kind: 'readyToSeal' }
  | { readonly kind: 'step'; readonly step: HintStep };

function createHintPage(step: SolverStep, values: readonly number[]): HintPage {
  const { technique, deduction, stateBefore } = step;
  const { explanation, regionCells, diagram } = deduction;
  const { evidenceCells = [], evidenceClues = [], candidateCells = [] } = deduction;
  const assumedCells = [...regionCells, ...evidenceCells].filter(
    (cell) => values[cell] === EMPTY && stateBefore.values[cell] !== EMPTY,
  );
  const openCandidateCells = candidateCells.filter((cell) => (values[cell] ?? EMPTY) === EMPTY);
  const changes = [...(deduction.placements ?? []), ...(deduction.eliminations ?? [])];
  return {
    techniqueKey: technique.key,
    difficulty: technique.difficulty,
    explanation,
    regionCells,
    evidenceCells,
    evidenceClues,
    targetCells: getSortedUnique(changes.map(({ cell }) => cell)),
    notes: getSortedUnique([...assumedCells, ...openCandidateCells]).map((cell) => ({
      cell,
      values: stateBefore.candidates[cell],
    })),
    diagram,
  };
}

/** Finds the easiest next placement from `values`: the givens plus correct entries. */
export function findHintStep(model: PuzzleModel, values: readonly number[]): HintStep | undefined {
  const solver = getSolver(model);
  const state = solver.createState(values);
  const chain = state && findDeductionChain(solver, state);
  if (!chain) return undefined;
  return {
    pages: chain.map((step) => createHintPage(step, values)),
    placements: getEntryPlacements(solver, chain[chain.length - 1].deduction),
  };
}

/** Returns the hint for any position. Wrong entries come first. */
export function findHint(
  model: PuzzleModel,
  solution: readonly number[],
  values: readonly number[],
): Hint {
  const wrongCells = findWrongCells(solution, values);
  if (wrongCells.length > 0) return { kind: 'wrongEntries', cells: wrongCells };
  if (isSolutionReached(model, solution, values)) return { kind: 'readyToSeal' };
  const step = findHintStep(model, values);
  if (!step) throw new Error(`No deduction applies to the correct position [${values.join()}]`);
  return { kind: 'step', step };
}

/** Whether the board holds the placements of `step`. An optional mark counts once it is implied. */
export function isHintStepDone(
  model: PuzzleModel,
  step: HintStep,
  values: readonly number[],
): boolean {
  const missingPlacements = step.placements.filter(({ cell, value }) => values[cell] !== value);
  if (missingPlacements.length === 0) return true;
  if (missingPlacements.some(({ value }) => value !== model.defaultValue)) return false;
  const state = getSolver(model).createState(values);
  return missingPlacements.every(({ cell, value }) => state?.values[cell] === value);
}

export interface HintPathStep extends HintStep {
  readonly valuesBefore: readonly number[];
}

/** Returns the hints that lead from the givens to `solution`. */
export function getHintPath(model: PuzzleModel, solution: readonly number[]): HintPathStep[] {
  const path: HintPathStep[] = [];
  let values = model.givenValues;
  for (;;) {
    const hint = findHint(model, solution, values);
    if (hint.kind === 'readyToSeal') return path;
    if (hint.kind === 'wrongEntries') {
      throw new Error(`Deduced values of cells [${hint.cells.join()}] differ from the solution`);
    }
    path.push({ ...hint.step, valuesBefore: values });
    values = applyPlacements(values, hint.step.placements);
  }
}
