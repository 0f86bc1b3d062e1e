import { createRandom } from '../engine/random';
import type { SeenSolutions } from '../progress/seenSolutionsSlice';
import { chooseVariant, findUnseenVariant, type VariantChoice } from '../progress/variantSelection';
import { TIERS, type Tier, type Variant } from '../puzzles/puzzleType';
import { getEpochDay, type LocalDate } from '../state/localDate';

export interface DailyPool {
  /** The highest solved tier of each solved type. Must not be empty. */
  readonly solvedTiers: Readonly<Record<string, Tier>>;
  readonly seenSolutions: SeenSolutions;
  getVariants(typeId: string, tier: Tier): readonly Variant[];
}

/** Returns `solvedTier`, then the easier tiers, then the harder ones, each nearest first. */
function getTierOrder(solvedTier: Tier): Tier[] {
  return [
    ...TIERS.filter((tier) => tier <= solvedTier).reverse(),
    ...TIERS.filter((tier) => tier > solvedTier),
  ];
}

/**
 * Picks a solved type with `date` as the seed, and its first unseen variant. It tries that type's
 * other tiers, then the other types, before it reuses the least recently seen variant.
 */
export function pickDaily(date: LocalDate, pool: DailyPool): VariantChoice {
  const { solvedTiers, seenSolutions } = pool;
  const typeIds = createRandom(getEpochDay(date)).shuffleItems(Object.keys(solvedTiers).sort());
  const seenVariants: Variant[] = [];
  for (const typeId of typeIds) {
    const variants = getTierOrder(solvedTiers[typeId]).flatMap((tier) =>
      pool.getVariants(typeId, tier),
    );
    const variant = findUnseenVariant(variants, seenSolutions);
    if (variant) return { variant, isReused: false };
    seenVariants.push(...variants);
  }
  return chooseVariant(seenVariants, seenSolutions);
}
