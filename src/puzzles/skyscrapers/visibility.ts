import { createFilledArray } from '../../engine/arrays';
import type { Candidates } from '../../engine/model';

/** Returns how many of `heights` are taller than all before them. */
export function countVisible(heights: readonly number[]): number {
  let tallest = 0;
  let visibleCount = 0;
  for (const height of heights) {
    if (height <= tallest) continue;
    tallest = height;
    visibleCount++;
  }
  return visibleCount;
}

/** Bit `n` is set when some arrangement shows `n` temples. */
export type CountMask = number;

export function getLowestCount(mask: CountMask): number {
  return 31 - Math.clz32(mask & -mask);
}

export function getHighestCount(mask: CountMask): number {
  return 31 - Math.clz32(mask);
}

/** Returns every sum of a count in `left` and a count in `right`. */
function addCountMasks(left: CountMask, right: CountMask): CountMask {
  let sums = 0;
  for (let count = 0; left >> count !== 0; count++) {
    if ((left >> count) & 1) sums |= right << count;
  }
  return sums;
}

/**
 * Returns, by position and height, the visible counts of all arrangements of the line's candidates
 * that put that height at that position.
 *
 * It is a dynamic program over the set of heights already used, held as a bitmask. The next height
 * is visible exactly when its bit exceeds that mask.
 */
export function getCountMasks(candidates: Candidates, cells: readonly number[]): CountMask[][] {
  const fullSet = (1 << cells.length) - 1;
  const prefixCounts = createFilledArray(fullSet + 1, 0);
  const suffixCounts = createFilledArray(fullSet + 1, 0);
  const setsByPosition: number[][] = [[0]];
  prefixCounts[0] = 1;
  suffixCounts[fullSet] = 1;

  cells.forEach((cell, position) => {
    const nextSets: number[] = [];
    for (const usedSet of setsByPosition[position]) {
      for (const height of candidates[cell]) {
        const bit = 1 << (height - 1);
        if (usedSet & bit) continue;
        if (prefixCounts[usedSet | bit] === 0) nextSets.push(usedSet | bit);
        prefixCounts[usedSet | bit] |= prefixCounts[usedSet] << (bit > usedSet ? 1 : 0);
      }
    }
    setsByPosition.push(nextSets);
  });

  const countMasks = cells.map(() => createFilledArray(cells.length + 1, 0));
  for (let position = cells.length - 1; position >= 0; position--) {
    for (const usedSet of setsByPosition[position]) {
      for (const height of candidates[cells[position]]) {
        const bit = 1 << (height - 1);
        if (usedSet & bit) continue;
        const remainingCounts = suffixCounts[usedSet | bit] << (bit > usedSet ? 1 : 0);
        suffixCounts[usedSet] |= remainingCounts;
        countMasks[position][height] |= addCountMasks(prefixCounts[usedSet], remainingCounts);
      }
    }
  }
  return countMasks;
}
