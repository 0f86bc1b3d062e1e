/** Returns the nearest-rank percentile; `fraction` is from 0 to 1. */
export function getPercentile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.max(0, Math.ceil(fraction * sortedValues.length) - 1)];
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}
