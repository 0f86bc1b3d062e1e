import type { PassSubscription } from '../services/billing';

/** Adds calendar months in UTC. A day that the target month lacks becomes its last day. */
export function addUtcMonths(time: number, monthCount: number): number {
  const date = new Date(time);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return date.getTime();
}

/**
 * Returns the ledger key of the pass month that contains `now`, or `null` if the subscription has
 * expired. The offline grace period therefore never starts an unpaid month.
 */
export function getFieldKitKey(pass: PassSubscription, now: number): string | null {
  if (now >= pass.expiresAt) return null;
  let monthIndex = 0;
  while (addUtcMonths(pass.startedAt, monthIndex + 1) <= now) monthIndex += 1;
  return `fieldKit:${pass.startedAt}:${monthIndex}`;
}
