import type { Variant } from '../puzzles/puzzleType';
import type { SeenSolutions } from './seenSolutionsSlice';

export interface VariantChoice {
  readonly variant: Variant;
  /** True when every variant had been seen. The caller reports this to `Monitoring`. */
  readonly isReused: boolean;
}

function getLastSeenAt(variant: Variant, seenSolutions: SeenSolutions): number | undefined {
  return seenSolutions[variant.typeId]?.[variant.canonicalHash]?.lastSeenAt;
}

export function findUnseenVariant(
  variants: readonly Variant[],
  seenSolutions: SeenSolutions,
): Variant | undefined {
  return variants.find((variant) => getLastSeenAt(variant, seenSolutions) === undefined);
}

/** Returns the first unseen variant, or else the least recently seen one. */
export function chooseVariant(
  variants: readonly Variant[],
  seenSolutions: SeenSolutions,
): VariantChoice {
  if (variants.length === 0) throw new Error('variants must not be empty');
  const unseenVariant = findUnseenVariant(variants, seenSolutions);
  if (unseenVariant) return { variant: unseenVariant, isReused: false };

  const lastSeenTimes = variants.map((variant) => getLastSeenAt(variant, seenSolutions) ?? 0);
  return { variant: variants[lastSeenTimes.indexOf(Math.min(...lastSeenTimes))], isReused: true };
}
