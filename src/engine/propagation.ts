import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type SolverState,
  type StateChanges,
} from './model';

interface MutableState {
  readonly candidates: (readonly number[])[];
  readonly values: number[];
}

/** Applies changes and the bookkeeping that follows. Undefined stands for a contradiction. */
export interface Propagator {
  /** Returns the state of a board whose entry cells hold `values`. */
  createState(values: readonly number[]): SolverState | undefined;
  applyChanges(state: SolverState, changes: StateChanges): SolverState | undefined;
}

export function createPropagator(model: PuzzleModel): Propagator {
  const techniques = model.createImplicitTechniques();
  const techniquesByCell = model.domains.map((): ImplicitTechnique[] => []);
  for (const technique of techniques) {
    for (const cell of technique.scope) techniquesByCell[cell].push(technique);
  }

  function writeChanges(
    state: MutableState,
    changes: StateChanges,
    pendingTechniques: Set<ImplicitTechnique>,
  ): boolean {
    for (const { cell, values } of changes.eliminations ?? []) {
      state.candidates[cell] = state.candidates[cell].filter((value) => !values.includes(value));
      if (state.candidates[cell].length === 0) return false;
    }
    for (const { cell, value } of changes.placements ?? []) {
      if (!state.candidates[cell].includes(value)) return false;
      if (state.values[cell] === value) continue;
      state.candidates[cell] = [value];
      state.values[cell] = value;
      for (const technique of techniquesByCell[cell]) pendingTechniques.add(technique);
    }
    return true;
  }

  function propagateChanges(
    initialState: SolverState,
    initialChanges: StateChanges,
    pendingTechniques: Set<ImplicitTechnique>,
  ): SolverState | undefined {
    const state = {
      candidates: initialState.candidates.slice(),
      values: initialState.values.slice(),
    };
    if (!writeChanges(state, initialChanges, pendingTechniques)) return undefined;
    // A Set iterator also visits the elements that are added during the iteration.
    for (const technique of pendingTechniques) {
      pendingTechniques.delete(technique);
      const changes = technique.findChanges(state);
      if (changes && !writeChanges(state, changes, pendingTechniques)) return undefined;
    }
    return state;
  }

  return {
    createState(entryValues) {
      const values = model.domains.map((_, cell) => entryValues[cell] ?? EMPTY);
      const candidates = model.domains.map((domain, cell) =>
        values[cell] === EMPTY ? domain : [values[cell]],
      );
      return propagateChanges({ candidates, values }, {}, new Set(techniques));
    },
    applyChanges: (state, changes) => propagateChanges(state, changes, new Set()),
  };
}
