import type { Billing } from '../billing';

/** The production adapter while no billing vendor is integrated: the store is unavailable. */
export function createUnavailableBilling(): Billing {
  return {
    getProducts: async () => ({ status: 'unavailable' }),
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => ({ status: 'unavailable' }),
    currentEntitlements: async () => ({ status: 'unavailable' }),
    getUnfinishedTransactions: async () => ({ status: 'unavailable' }),
    finishTransaction: async () => undefined,
  };
}
