/** Joins consecutive values for an explanation, as in "12 → 13 → 1". */
export function formatPath(values: readonly (string | number)[]): string {
  return values.join(' → ');
}
