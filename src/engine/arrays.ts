/** Returns `length` consecutive integers from `start`. */
export function createRange(length: number, start = 0): number[] {
  const range: number[] = [];
  for (let offset = 0; offset < length; offset++) range.push(start + offset);
  return range;
}

export function createFilledArray<T>(length: number, value: T): T[] {
  return new Array<T>(length).fill(value);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the distinct values in ascending order. */
export function getSortedUnique(values: readonly number[]): number[] {
  return [...new Set(values)].sort((left, right) => left - right);
}

export function areArraysEqual<T>(left: readonly T[], right: readonly T[]): boolean {
  if (left === right) return true;
  if (left.length !== right.length) return false;
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}

/** Returns every subset of `items` that has `size` elements, in lexicographic order. */
export function listCombinations<T>(items: readonly T[], size: number): T[][] {
  if (size === 0) return [[]];
  const combinations: T[][] = [];
  for (let index = 0; index + size <= items.length; index++) {
    for (const rest of listCombinations(items.slice(index + 1), size - 1)) {
      combinations.push([items[index], ...rest]);
    }
  }
  return combinations;
}

export function splitIntoRows<T>(items: readonly T[], columnCount: number): T[][] {
  return createRange(Math.ceil(items.length / columnCount)).map((row) =>
    items.slice(row * columnCount, (row + 1) * columnCount),
  );
}

export function transposeRows<T>(rows: readonly (readonly T[])[]): T[][] {
  return rows[0].map((_, column) => rows.map((row) => row[column]));
}

export function getReversed<T>(items: readonly T[]): T[] {
  return [...items].reverse();
}
