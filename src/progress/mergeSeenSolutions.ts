import type { SeenHashes, SeenSolutions } from './seenSolutionsSlice';

function mergeSeenHashes(first: SeenHashes, second: SeenHashes): SeenHashes {
  const merged = { ...first };
  for (const [canonicalHash, times] of Object.entries(second)) {
    const otherTimes = first[canonicalHash] ?? times;
    merged[canonicalHash] = {
      firstSeenAt: Math.min(times.firstSeenAt, otherTimes.firstSeenAt),
      lastSeenAt: Math.max(times.lastSeenAt, otherTimes.lastSeenAt),
    };
  }
  return merged;
}

/** Returns the union, with the earlier `firstSeenAt` and the later `lastSeenAt` of each hash. */
export function mergeSeenSolutions(first: SeenSolutions, second: SeenSolutions): SeenSolutions {
  const merged = { ...first };
  for (const [typeId, seenHashes] of Object.entries(second)) {
    merged[typeId] = mergeSeenHashes(first[typeId] ?? {}, seenHashes);
  }
  return merged;
}
