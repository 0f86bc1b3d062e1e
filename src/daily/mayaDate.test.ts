import { getMayaDate } from './mayaDate';

describe('getMayaDate', () => {
  it('gives the Long Count under correlation 584283', () => {
    expect(getMayaDate('2027-01-14').longCount).toBe('13.0.14.4.17');
  });

  it('gives 8 Chuwen for the Wajxaqib’ B’atz’ of 31 January 2015', () => {
    expect(getMayaDate('2015-01-31').dayName).toBe('8 Chuwen');
  });
});
