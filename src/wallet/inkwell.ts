import type { RefillPlan } from './inkRules';

export interface InkwellState {
  inkwell: number;
  /** Start of the current refill interval, or `null` while the inkwell is at or above its cap. */
  lastRefillAt: number | null;
}

/** Adds one Ink per whole interval since `lastRefillAt`. The remainder carries over. */
export function refillInkwell(
  { inkwell, lastRefillAt }: InkwellState,
  plan: RefillPlan,
  now: number,
): InkwellState {
  if (inkwell >= plan.cap) return { inkwell, lastRefillAt: null };
  if (lastRefillAt === null || now < lastRefillAt) return { inkwell, lastRefillAt: now };

  const intervalCount = Math.floor((now - lastRefillAt) / plan.intervalMs);
  if (inkwell + intervalCount >= plan.cap) return { inkwell: plan.cap, lastRefillAt: null };
  return {
    inkwell: inkwell + intervalCount,
    lastRefillAt: lastRefillAt + intervalCount * plan.intervalMs,
  };
}

/** Returns the time at which `inkCount` more Ink will have refilled, or `null` if the inkwell is full. */
export function getRefillTime(
  { lastRefillAt }: InkwellState,
  plan: RefillPlan,
  inkCount: number,
): number | null {
  return lastRefillAt === null ? null : lastRefillAt + inkCount * plan.intervalMs;
}
