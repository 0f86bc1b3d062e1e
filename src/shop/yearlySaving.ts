import type { Product } from '../services/billing';

/** Returns what the yearly Pass saves over 12 monthly ones, in percent rounded down; else 0. */
export function getYearlySavingPercent(products: readonly Product[]): number {
  const monthly = products.find(({ id }) => id === 'passMonthly');
  const yearly = products.find(({ id }) => id === 'passYearly');
  if (!monthly || !yearly || monthly.priceMicros === 0) return 0;
  const monthlyTotal = 12 * monthly.priceMicros;
  return Math.max(0, Math.floor((100 * (monthlyTotal - yearly.priceMicros)) / monthlyTotal));
}
