import { getEvenRowLength, getNextRowCount } from './trayRows';

describe('getNextRowCount', () => {
  const getRowCount = (previousRowCount: number, usedSlotCount: number) =>
    getNextRowCount(previousRowCount, { usedSlotCount, slotsPerRow: 7 });

  it('drops a row once the remaining rows have a spare slot', () => {
    expect([8, 7, 6].map((usedSlotCount) => getRowCount(2, usedSlotCount))).toEqual([2, 2, 1]);
  });

  it('adds a row only when the tiles overflow', () => {
    expect([6, 7, 8].map((usedSlotCount) => getRowCount(1, usedSlotCount))).toEqual([1, 1, 2]);
  });

  it('keeps the last row of an empty tray', () => {
    expect(getRowCount(1, 0)).toBe(1);
  });
});

test('getEvenRowLength spreads the slots over the fewest rows', () => {
  expect([6, 7, 11].map((slotCount) => getEvenRowLength(slotCount, 6))).toEqual([6, 4, 6]);
});
