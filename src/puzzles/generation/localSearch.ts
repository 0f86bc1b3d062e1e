// Used by generators only. The app never imports this module.

interface LocalSearch<State, Evaluation extends { readonly cost: number }> {
  readonly initialState: State;
  readonly iterationLimit: number;
  /** A `cost` of 0 ends the search. */
  evaluateState(state: State): Evaluation;
  /** Returns a random neighbour of `state`, or undefined if this attempt found none. */
  mutateState(state: State, evaluation: Evaluation): State | undefined;
}

/** Hill-climbs to a state of cost 0, accepting moves of equal cost. Undefined at the limit. */
export function findZeroCostState<State, Evaluation extends { readonly cost: number }>({
  initialState,
  iterationLimit,
  evaluateState,
  mutateState,
}: LocalSearch<State, Evaluation>): State | undefined {
  let state = initialState;
  let evaluation = evaluateState(state);
  for (let iteration = 0; iteration < iterationLimit && evaluation.cost > 0; iteration++) {
    const nextState = mutateState(state, evaluation);
    if (nextState === undefined) continue;
    const nextEvaluation = evaluateState(nextState);
    if (nextEvaluation.cost > evaluation.cost) continue;
    state = nextState;
    evaluation = nextEvaluation;
  }
  return evaluation.cost === 0 ? state : undefined;
}
