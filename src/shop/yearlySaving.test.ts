import { SAMPLE_PRODUCTS } from '../../dev/store/storeAccount';
import { getYearlySavingPercent } from './yearlySaving';

describe('getYearlySavingPercent', () => {
  it('rounds the saving of 24.99 over 12 × 3.99 down to 47', () => {
    expect(getYearlySavingPercent(SAMPLE_PRODUCTS)).toBe(47);
  });

  it('claims no saving without both prices', () => {
    expect(getYearlySavingPercent(SAMPLE_PRODUCTS.filter(({ id }) => id !== 'passMonthly'))).toBe(
      0,
    );
  });
});
