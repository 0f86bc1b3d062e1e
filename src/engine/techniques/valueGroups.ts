import type { MessageParams, MessageValue } from '../message';
import type { Difficulty, ImplicitTechnique, Rule } from '../model';
import { listEliminations } from '../solverState';

/** Cells that draw from one supply of values: a Latin line, a run, a tray. */
export interface ValueGroup {
  readonly cells: readonly number[];
  /** The supply, one element per copy. It is fully used when it is as long as `cells`. */
  readonly values: readonly number[];
  /** Message parameters that name the group. */
  readonly params?: MessageParams;
}

/** A shared technique explains itself with the type's text `hints.<key>`. */
export interface TechniqueOptions {
  readonly key: string;
  readonly difficulty: Difficulty;
  /** Names a value in the explanation. Default: the number itself. */
  readonly formatValue?: (value: number) => MessageValue;
}

function getCopyCounts(values: readonly number[]): (number | undefined)[] {
  const counts: number[] = [];
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Returns the supply that the placed `values` leave, in its original order. */
export function getRemainingValues(group: ValueGroup, values: readonly number[]): number[] {
  const remainingValues = [...group.values];
  for (const cell of group.cells) {
    const index = remainingValues.indexOf(values[cell]);
    if (index >= 0) remainingValues.splice(index, 1);
  }
  return remainingValues;
}

export function createGroupRule(key: string, group: ValueGroup): Rule {
  const copyCounts = getCopyCounts(group.values);
  const requiredValues = group.values.length === group.cells.length ? group.values : [];
  return {
    key,
    cells: group.cells,
    hasDistinctValues: group.values.every((value) => copyCounts[value] === 1),
    isSatisfiable(candidates) {
      const usedCounts: number[] = [];
      for (const cell of group.cells) {
        if (candidates[cell].length !== 1) continue;
        const [value] = candidates[cell];
        usedCounts[value] = (usedCounts[value] ?? 0) + 1;
        if (usedCounts[value] > (copyCounts[value] ?? 0)) return false;
      }
      return requiredValues.every(
        (value) =>
          usedCounts[value] > 0 || group.cells.some((cell) => candidates[cell].includes(value)),
      );
    },
  };
}

/** A value whose copies are all placed is no candidate elsewhere in the group. */
export function createUsedValueElimination(group: ValueGroup): ImplicitTechnique {
  return {
    scope: group.cells,
    findChanges(state) {
      const remainingValues = getRemainingValues(group, state.values);
      return {
        eliminations: listEliminations(
          state,
          group.cells,
          (value) => !remainingValues.includes(value),
        ),
      };
    },
  };
}
