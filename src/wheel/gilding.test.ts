import { getGildedParts, planGilding } from './gilding';

function listDays(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => dayIndex);
}

describe('getGildedParts', () => {
  test('leaves a slab stone while one of its days is unsolved', () => {
    expect(getGildedParts(listDays(25)).trecenas).toEqual([1]);
  });

  test('gilds an act with its 65th day', () => {
    expect(getGildedParts(listDays(64)).acts).toEqual([]);
    expect(getGildedParts(listDays(65)).acts).toEqual([1]);
  });
});

describe('planGilding', () => {
  test('plans nothing when every solved day is shown', () => {
    expect(planGilding(listDays(20), listDays(20))).toEqual([]);
  });

  test('staggers new days by 45 ms', () => {
    const [first, second] = planGilding(listDays(3), listDays(5));
    expect(second.startMs - first.startMs).toBe(45);
  });

  test('plays the day, then its slab, then its act', () => {
    const steps = planGilding(listDays(64), listDays(65));
    expect(steps.map(({ kind, startMs }) => [kind, startMs - steps[0].startMs])).toEqual([
      ['days', 0],
      ['trecena', 400],
      ['act', 800],
    ]);
  });

  test('groups a long run of days by trecena', () => {
    const daySteps = planGilding([], listDays(30)).filter((step) => step.kind === 'days');
    expect(daySteps.map((step) => step.parts.dayIndexes.length)).toEqual([13, 13, 4]);
  });
});
