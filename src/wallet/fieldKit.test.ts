import { getFieldKitKey } from './fieldKit';

const pass = {
  period: 'yearly',
  startedAt: Date.parse('2027-01-31T10:00Z'),
  expiresAt: Date.parse('2028-01-31T10:00Z'),
} as const;

describe('getFieldKitKey', () => {
  it.each([
    ['2027-01-31T10:00Z', 0],
    ['2027-02-28T09:59Z', 0],
    ['2027-02-28T10:00Z', 1],
    ['2027-03-30T10:00Z', 1],
    ['2027-03-31T10:00Z', 2],
    ['2028-01-31T09:59Z', 11],
  ])('puts %s in month %i of a Pass that started on 31 January', (time, monthIndex) => {
    expect(getFieldKitKey(pass, Date.parse(time))).toBe(`fieldKit:${pass.startedAt}:${monthIndex}`);
  });

  it('starts no month once the Pass has expired', () => {
    expect(getFieldKitKey(pass, pass.expiresAt)).toBeNull();
  });
});
