import { createAction } from '@reduxjs/toolkit';

import type { Transaction } from '../services/billing';

/** A paid transaction enters the wallet's ledger. Dispatched once per transaction. */
export const purchaseGranted = createAction<{ transaction: Transaction; now: number }>(
  'shop/purchaseGranted',
);
