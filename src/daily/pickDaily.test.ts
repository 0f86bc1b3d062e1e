import type { SeenSolutions } from '../progress/seenSolutionsSlice';
import { TIERS, type Tier, type Variant } from '../puzzles/puzzleType';
import { addDays } from '../state/localDate';
import { pickDaily, type DailyPool } from './pickDaily';

const DATE = '2027-01-14';

function getVariants(typeId: string, tier: Tier): Variant[] {
  return [0, 1].map((index) => {
    const id = `${typeId}-${tier}-${index}`;
    return { id, typeId, tier, givens: {}, solution: [], canonicalHash: id };
  });
}

function getAllVariants(typeId: string): Variant[] {
  return TIERS.flatMap((tier) => getVariants(typeId, tier));
}

/** Marks `seenVariants` as seen, the first one least recently. */
function createPool(
  solvedTiers: DailyPool['solvedTiers'],
  seenVariants: Variant[] = [],
): DailyPool {
  const seenSolutions: SeenSolutions = {};
  seenVariants.forEach(({ typeId, canonicalHash }, time) => {
    seenSolutions[typeId] = {
      ...seenSolutions[typeId],
      [canonicalHash]: { firstSeenAt: time, lastSeenAt: time },
    };
  });
  return { solvedTiers, seenSolutions, getVariants };
}

describe('pickDaily', () => {
  it('does not depend on the order in which the types were solved', () => {
    expect(pickDaily(DATE, createPool({ a: 1, b: 1, c: 1 }))).toEqual(
      pickDaily(DATE, createPool({ c: 1, a: 1, b: 1 })),
    );
  });

  it('picks every solved type within a month', () => {
    const pool = createPool({ a: 1, b: 1, c: 1 });
    const typeIds = Array.from(
      { length: 31 },
      (_, index) => pickDaily(addDays(DATE, index), pool).variant.typeId,
    );
    expect(new Set(typeIds)).toEqual(new Set(['a', 'b', 'c']));
  });

  it('uses the highest solved tier', () => {
    expect(pickDaily(DATE, createPool({ a: 3 })).variant.tier).toBe(3);
  });

  it('skips a variant whose canonicalHash was seen under another id', () => {
    const mirror = { ...getVariants('a', 1)[0], id: 'mirror' };
    expect(pickDaily(DATE, createPool({ a: 1 }, [mirror])).variant.id).toBe('a-1-1');
  });

  it('falls back to the next easier tier', () => {
    expect(pickDaily(DATE, createPool({ a: 3 }, getVariants('a', 3))).variant.tier).toBe(2);
  });

  it('falls back to a harder tier when no easier one exists', () => {
    expect(pickDaily(DATE, createPool({ a: 1 }, getVariants('a', 1))).variant.tier).toBe(2);
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('falls back from the exhausted type %s to %s', (exhaustedTypeId, expectedTypeId) => {
    const pool = createPool({ a: 1, b: 1 }, getAllVariants(exhaustedTypeId));
    expect(pickDaily(DATE, pool)).toMatchObject({
      variant: { typeId: expectedTypeId },
      isReused: false,
    });
  });

  it('reuses the least recently seen variant when every type is exhausted', () => {
    const pool = createPool(
      { a: 1, b: 1 },
      [...getAllVariants('a'), ...getAllVariants('b')].reverse(),
    );
    expect(pickDaily(DATE, pool)).toMatchObject({ variant: { id: 'b-4-1' }, isReused: true });
  });
});
