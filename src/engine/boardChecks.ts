import { getSortedUnique } from './arrays';
import { EMPTY, type Candidates, type Placement, type PuzzleModel, type Rule } from './model';
import { findRuleConflict } from './solutionCounter';

// In this module `values` holds one value per entry cell: the givens plus the player's entries.

export type SealResult =
  | { readonly isCorrect: true }
  | {
      readonly isCorrect: false;
      readonly wrongCells: readonly number[];
      readonly unmetClues: readonly number[];
      /** Undefined on an unfinished board that breaks no rule yet. */
      readonly brokenRuleKey: string | undefined;
    };

export function applyPlacements(
  values: readonly number[],
  placements: readonly Placement[],
): number[] {
  const nextValues = [...values];
  for (const { cell, value } of placements) nextValues[cell] = value;
  return nextValues;
}

/** Returns the cells whose entry differs from the solution. An empty cell is never wrong. */
export function findWrongCells(solution: readonly number[], values: readonly number[]): number[] {
  return values.flatMap((value, cell) => (value === EMPTY || value === solution[cell] ? [] : cell));
}

function fillDefaultValues(model: PuzzleModel, values: readonly number[]): number[] {
  return values.map((value) => (value === EMPTY ? (model.defaultValue ?? EMPTY) : value));
}

export function isSolutionReached(
  model: PuzzleModel,
  solution: readonly number[],
  values: readonly number[],
): boolean {
  return fillDefaultValues(model, values).every((value, cell) => value === solution[cell]);
}

/** Returns the domains of `model` with each non-empty value as the only candidate of its cell. */
export function createCandidates(model: PuzzleModel, values: readonly number[]): Candidates {
  return model.domains.map((domain, cell) =>
    (values[cell] ?? EMPTY) === EMPTY ? domain : [values[cell]],
  );
}

function listClues(rules: readonly Rule[]): number[] {
  return getSortedUnique(rules.flatMap((rule) => rule.clues ?? []));
}

function findIncompleteClues(model: PuzzleModel, values: readonly number[]): number[] {
  const filledValues = fillDefaultValues(model, values);
  const candidates = createCandidates(model, filledValues);
  const isRuleComplete = (rule: Rule): boolean =>
    rule.isComplete?.(values) ??
    (rule.cells.every((cell) => filledValues[cell] !== EMPTY) && rule.isSatisfiable(candidates));
  return listClues(model.rules.filter((rule) => rule.clues && !isRuleComplete(rule)));
}

/** Returns the clues that the board visibly meets. The solution is not consulted. */
export function findCompletedClues(model: PuzzleModel, values: readonly number[]): Set<number> {
  const incompleteClues = findIncompleteClues(model, values);
  return new Set(listClues(model.rules).filter((clue) => !incompleteClues.includes(clue)));
}

/** Whether the player can see that work remains. The solution is not consulted. */
export function isVisiblyUnfinished(model: PuzzleModel, values: readonly number[]): boolean {
  if (model.isVisiblyUnfinished) return model.isVisiblyUnfinished(values);
  if (model.defaultValue === undefined) return values.includes(EMPTY);
  const isUntouched = values.every((value, cell) => value === model.givenValues[cell]);
  return isUntouched || findIncompleteClues(model, values).length > 0;
}

function findBrokenRules(model: PuzzleModel, values: readonly number[]): Rule[] {
  const filledValues = fillDefaultValues(model, values);
  const candidates = createCandidates(model, filledValues);
  const brokenRules = model.rules.filter((rule) => !rule.isSatisfiable(candidates));
  if (brokenRules.length > 0 || filledValues.includes(EMPTY)) return brokenRules;
  // On a full board a conflict can appear only once the derived cells are computed.
  const conflictingRule = findRuleConflict(model, candidates);
  return conflictingRule ? [conflictingRule] : [];
}

export function checkSeal(
  model: PuzzleModel,
  solution: readonly number[],
  values: readonly number[],
): SealResult {
  if (isSolutionReached(model, solution, values)) return { isCorrect: true };
  const wrongCells = findWrongCells(solution, values);
  const brokenRules = findBrokenRules(model, values);
  const namedRule: Rule | undefined =
    brokenRules.find((rule) => rule.cells.some((cell) => wrongCells.includes(cell))) ??
    brokenRules[0];
  return {
    isCorrect: false,
    wrongCells,
    unmetClues: namedRule ? listClues(brokenRules) : findIncompleteClues(model, values),
    brokenRuleKey: namedRule?.key,
  };
}
