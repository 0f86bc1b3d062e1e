import { HOUR_MS, MINUTE_MS } from '../services/timeUnits';

export interface RefillPlan {
  cap: number;
  intervalMs: number;
}

export const STANDARD_REFILL: RefillPlan = { cap: 20, intervalMs: 6 * MINUTE_MS };
export const PASS_REFILL: RefillPlan = { cap: 40, intervalMs: 3 * MINUTE_MS };

export const INK_PRICES = { wrongSeal: 3, look: 1, explain: 2, reveal: 3 } as const;

export const FREE_EXPLAINS_PER_DAY = 3;
export const REWARDED_ADS_PER_DAY = 5;
export const REWARDED_AD_INK = 5;
export const INK_POT_INK = 40;
export const INK_CHEST_INK = 250;
export const FIELD_KIT_INK = 60;
export const LANTERN_HOURS = 3;
export const LANTERN_DURATION_MS = LANTERN_HOURS * HOUR_MS;
