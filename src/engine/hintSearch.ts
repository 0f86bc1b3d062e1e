import type { Deduction, Placement, SolverState, Technique } from './model';
import { assertProgress, type Solver, type SolverStep } from './solver';

/** How many available placements are compared for the shortest chain. */
const COMPARED_PLACEMENT_LIMIT = 5;

/** Returns the placements of `deduction` that the player can make on the board. */
export function getEntryPlacements(solver: Solver, deduction: Deduction): Placement[] {
  return (deduction.placements ?? []).filter(({ cell }) => cell < solver.model.givenValues.length);
}

function hasEntryPlacement(solver: Solver, deduction: Deduction): boolean {
  return deduction.placements !== undefined && getEntryPlacements(solver, deduction).length > 0;
}

function findEasiestSteps(solver: Solver, state: SolverState): SolverStep[] {
  for (const techniques of solver.techniqueLevels) {
    const steps: SolverStep[] = [];
    for (const technique of techniques) {
      const deduction = technique.findDeduction(state);
      if (deduction) steps.push({ technique, deduction, stateBefore: state });
    }
    if (steps.length > 0) return steps;
  }
  return [];
}

/** Applies `techniques` in order up to the first entry placement; undefined if there is none. */
function replayTechniques(
  solver: Solver,
  initialState: SolverState,
  techniques: readonly Technique[],
): SolverStep[] | undefined {
  const steps: SolverStep[] = [];
  let state: SolverState | undefined = initialState;
  for (const technique of techniques) {
    const deduction = technique.findDeduction(state);
    if (!deduction) continue;
    steps.push({ technique, deduction, stateBefore: state });
    if (hasEntryPlacement(solver, deduction)) return steps;
    state = solver.applyChanges(state, deduction);
    if (!state) return undefined;
  }
  return undefined;
}

function canAffectChain({ deduction }: SolverStep, chain: readonly SolverStep[]): boolean {
  // A placement can reach any cell through implicit techniques.
  if (deduction.placements?.length) return true;
  return (deduction.eliminations ?? []).some(({ cell }) =>
    chain.some(({ technique }) => technique.scope.includes(cell)),
  );
}

/** Drops, from the last to the first, each of `priorSteps` that a placement does not need. */
function minimizeChain(
  solver: Solver,
  priorSteps: readonly SolverStep[],
  finalStep: SolverStep,
): SolverStep[] {
  let chain = [finalStep];
  for (let index = priorSteps.length - 1; index >= 0; index--) {
    const step = priorSteps[index];
    if (!canAffectChain(step, chain)) continue;
    const techniques = chain.map(({ technique }) => technique);
    chain = replayTechniques(solver, step.stateBefore, techniques) ?? [step, ...chain];
  }
  return chain;
}

/** Among chains of equal length, a placement wins over an optional mark such as a cross. */
function selectShortestChain(
  solver: Solver,
  priorSteps: readonly SolverStep[],
  finalSteps: readonly SolverStep[],
): SolverStep[] {
  const isOptionalMark = ({ deduction }: SolverStep): boolean =>
    getEntryPlacements(solver, deduction).every(({ value }) => value === solver.model.defaultValue);
  const [firstStep, ...otherSteps] = [
    ...finalSteps.filter((step) => !isOptionalMark(step)),
    ...finalSteps.filter(isOptionalMark),
  ].slice(0, COMPARED_PLACEMENT_LIMIT);

  let shortestChain = minimizeChain(solver, priorSteps, firstStep);
  for (const step of otherSteps) {
    if (shortestChain.length <= 2) break;
    const chain = minimizeChain(solver, priorSteps, step);
    if (chain.length < shortestChain.length) shortestChain = chain;
  }
  return shortestChain;
}

/**
 * Searches breadth-first, easiest technique first, for the next entry placement. Returns only the
 * deductions that it depends on, with the placing one last.
 */
export function findDeductionChain(
  solver: Solver,
  initialState: SolverState,
): SolverStep[] | undefined {
  const priorSteps: SolverStep[] = [];
  let state: SolverState | undefined = initialState;
  for (;;) {
    const steps = findEasiestSteps(solver, state);
    if (steps.length === 0) return undefined;
    const finalSteps = steps.filter(({ deduction }) => hasEntryPlacement(solver, deduction));
    if (finalSteps.length > 0) return selectShortestChain(solver, priorSteps, finalSteps);

    for (const { technique } of steps) {
      const deduction = technique.findDeduction(state);
      if (!deduction || hasEntryPlacement(solver, deduction)) continue;
      const step = { technique, deduction, stateBefore: state };
      assertProgress(step);
      priorSteps.push(step);
      state = solver.applyChanges(state, deduction);
      if (!state) return undefined;
    }
  }
}
