import { createDailyRecords } from '../../test/dailyFixtures';
import { findDailyRecord } from './dailyRecords';
import { mergeDailyRecords } from './mergeDailyRecords';

const DATE = '2027-01-14';

describe('mergeDailyRecords', () => {
  const solved = createDailyRecords([DATE]);
  const unsolved = createDailyRecords([DATE], { isSolved: false });

  it('keeps the dates of both copies', () => {
    const merged = mergeDailyRecords(solved, createDailyRecords(['2026-12-31', '2027-01-13']));
    expect(merged).toEqual(createDailyRecords(['2026-12-31', '2027-01-13', DATE]));
  });

  it('keeps a solve of the chosen copy', () => {
    expect(mergeDailyRecords(solved, unsolved)).toEqual(solved);
  });

  it('keeps a solve of the other copy', () => {
    expect(mergeDailyRecords(unsolved, solved)).toEqual(solved);
  });

  it('keeps the chosen assignment when neither copy is solved', () => {
    const other = { '2027-01': { [DATE]: { ...unsolved['2027-01'][DATE], variantId: 'other' } } };
    expect(findDailyRecord(mergeDailyRecords(unsolved, other), DATE)).toEqual(
      findDailyRecord(unsolved, DATE),
    );
  });
});
