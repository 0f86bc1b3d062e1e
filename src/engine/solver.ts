import {
  EMPTY,
  type Deduction,
  type Difficulty,
  type PuzzleModel,
  type SolverState,
  type Technique,
} from './model';
import { createPropagator, type Propagator } from './propagation';
import { memoizeByScope } from './solverState';

export const DIFFICULTIES: readonly Difficulty[] = [1, 2, 3, 4];

/** A model's techniques, cached by scope and grouped from the easiest to the hardest. */
export interface Solver extends Propagator {
  readonly model: PuzzleModel;
  readonly techniqueLevels: readonly (readonly Technique[])[];
}

export interface SolverStep {
  readonly technique: Technique;
  readonly deduction: Deduction;
  readonly stateBefore: SolverState;
}

export interface SolverResult {
  readonly isSolved: boolean;
  /** The value of each entry cell, EMPTY where deduction stopped. */
  readonly values: readonly number[];
  readonly steps: readonly SolverStep[];
}

const solversByModel = new WeakMap<PuzzleModel, Solver>();

function createSolver(model: PuzzleModel): Solver {
  const techniqueLevels = DIFFICULTIES.map((): Technique[] => []);
  for (const { key, difficulty, scope, findDeduction } of model.createTechniques()) {
    techniqueLevels[difficulty - 1].push({
      key,
      difficulty,
      scope,
      findDeduction: memoizeByScope(scope, findDeduction),
    });
  }
  return { ...createPropagator(model), model, techniqueLevels };
}

/** Returns the solver of `model`, which is built on first use. */
export function getSolver(model: PuzzleModel): Solver {
  const solver = solversByModel.get(model) ?? createSolver(model);
  solversByModel.set(model, solver);
  return solver;
}

function isEveryEntryPlaced(model: PuzzleModel, state: SolverState): boolean {
  return model.givenValues.every((_, cell) => state.values[cell] !== EMPTY);
}

/** Throws for a deduction that changes nothing, which would make the solver loop forever. */
export function assertProgress({ technique, deduction, stateBefore }: SolverStep): void {
  const hasProgress =
    deduction.placements?.some(({ cell, value }) => stateBefore.values[cell] !== value) ||
    deduction.eliminations?.some(({ cell, values }) =>
      values.some((value) => stateBefore.candidates[cell].includes(value)),
    );
  if (!hasProgress) {
    throw new Error(`Technique "${technique.key}" returned a deduction without a state change`);
  }
}

/** Solves from the givens, easiest technique first, without guessing or backtracking. */
export function solveByDeduction(model: PuzzleModel, maxDifficulty: Difficulty = 4): SolverResult {
  const solver = getSolver(model);
  const steps: SolverStep[] = [];
  const contradiction = { isSolved: false, values: model.givenValues, steps };
  let state = solver.createState(model.givenValues);
  if (!state) return contradiction;

  let levelIndex = 0;
  while (levelIndex < maxDifficulty && !isEveryEntryPlaced(model, state)) {
    const previousStepCount = steps.length;
    for (const technique of solver.techniqueLevels[levelIndex]) {
      const deduction = technique.findDeduction(state);
      if (!deduction) continue;
      const step = { technique, deduction, stateBefore: state };
      assertProgress(step);
      steps.push(step);
      state = solver.applyChanges(state, deduction);
      if (!state) return contradiction;
    }
    levelIndex = steps.length > previousStepCount ? 0 : levelIndex + 1;
  }

  const { candidates, values } = state;
  return {
    isSolved:
      isEveryEntryPlaced(model, state) &&
      model.rules.every((rule) => rule.isSatisfiable(candidates)),
    values: values.slice(0, model.givenValues.length),
    steps,
  };
}
