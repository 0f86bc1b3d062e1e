import { EMPTY, type Candidates, type PuzzleModel, type Rule } from './model';

// An exhaustive search that uses rules only, so that it checks the techniques independently.

type MutableCandidates = (readonly number[])[];

function indexRulesByCell(model: PuzzleModel): Rule[][] {
  const rulesByCell = model.domains.map((): Rule[] => []);
  for (const rule of model.rules) {
    if (!rule.isGlobal) for (const cell of rule.cells) rulesByCell[cell].push(rule);
  }
  return rulesByCell;
}

/** Removes candidates that a single rule rejects, up to a fixed point. Returns a violated rule. */
function narrowCandidates(
  model: PuzzleModel,
  rulesByCell: readonly (readonly Rule[])[],
  candidates: MutableCandidates,
  initialRules: readonly Rule[],
): Rule | undefined {
  const pendingRules = new Set(initialRules.filter((rule) => !rule.isGlobal));
  for (const rule of pendingRules) {
    pendingRules.delete(rule);
    if (!rule.isSatisfiable(candidates)) return rule;
    for (const cell of rule.cells) {
      const values = candidates[cell];
      if (values.length === 1) continue;
      const supportedValues = values.filter((value) => {
        candidates[cell] = [value];
        return rule.isSatisfiable(candidates);
      });
      candidates[cell] = supportedValues;
      if (supportedValues.length === 0) return rule;
      if (supportedValues.length < values.length) {
        for (const affectedRule of rulesByCell[cell]) pendingRules.add(affectedRule);
      }
    }
  }
  return model.rules.find((rule) => rule.isGlobal && !rule.isSatisfiable(candidates));
}

/** Returns a rule that fails when `candidates` are narrowed by the rules, without search. */
export function findRuleConflict(model: PuzzleModel, candidates: Candidates): Rule | undefined {
  return narrowCandidates(model, indexRulesByCell(model), [...candidates], model.rules);
}

/** Selects the undecided cell with the fewest candidates per recorded conflict (dom/wdeg). */
function selectBranchCell(
  candidates: Candidates,
  conflictWeights: readonly number[],
): number | undefined {
  let bestCell: number | undefined;
  let bestScore = Infinity;
  candidates.forEach((values, cell) => {
    const score = values.length / conflictWeights[cell];
    if (values.length > 1 && score < bestScore) {
      bestCell = cell;
      bestScore = score;
    }
  });
  return bestCell;
}

/**
 * Returns up to `limit` solutions, each with a value for every cell, derived cells included.
 * `orderValues` sets the order in which a cell's values are tried; a shuffle plants a random one.
 */
export function findSolutions(
  model: PuzzleModel,
  limit: number,
  orderValues: (values: readonly number[]) => readonly number[] = (values) => values,
): number[][] {
  const rulesByCell = indexRulesByCell(model);
  const conflictWeights = model.domains.map(() => 1);
  const solutions: number[][] = [];

  function searchNode(candidates: MutableCandidates, changedRules: readonly Rule[]): boolean {
    const violatedRule = narrowCandidates(model, rulesByCell, candidates, changedRules);
    if (violatedRule) {
      if (!violatedRule.isGlobal) for (const cell of violatedRule.cells) conflictWeights[cell]++;
      return false;
    }
    const cell = selectBranchCell(candidates, conflictWeights);
    if (cell === undefined) {
      solutions.push(candidates.map(([value]) => value));
      return true;
    }
    for (const value of orderValues(candidates[cell])) {
      if (solutions.length >= limit) break;
      const branch = [...candidates];
      branch[cell] = [value];
      if (!searchNode(branch, rulesByCell[cell])) conflictWeights[cell]++;
    }
    return true;
  }

  const initialCandidates = model.domains.map((domain, cell) => {
    const givenValue = model.givenValues[cell] ?? EMPTY;
    return givenValue === EMPTY ? domain : [givenValue];
  });
  if (initialCandidates.every((values) => values.length > 0)) {
    searchNode(initialCandidates, model.rules);
  }
  return solutions;
}
