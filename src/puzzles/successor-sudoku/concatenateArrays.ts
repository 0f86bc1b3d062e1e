/** Equals `arrays.flat()`, but copies whole arrays, which is much faster without a JIT. */
export function concatenateArrays<T>(arrays: readonly (readonly T[])[]): T[] {
  return ([] as T[]).concat(...arrays);
}
