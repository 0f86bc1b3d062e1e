import { LANTERN_DURATION_MS } from './inkRules';

export interface LanternState {
  lanternUntil: number | null;
  /** The clock's last reading while the Lantern was active. An earlier one means it was set back. */
  lanternCheckedAt: number | null;
}

/** Keeps the remaining duration when the clock was set back, and clears an expired Lantern. */
export function advanceLantern(
  { lanternUntil, lanternCheckedAt }: LanternState,
  now: number,
): LanternState {
  if (lanternUntil === null || now >= lanternUntil) {
    return { lanternUntil: null, lanternCheckedAt: null };
  }
  const rollbackMs = Math.max(0, (lanternCheckedAt ?? now) - now);
  return { lanternUntil: lanternUntil - rollbackMs, lanternCheckedAt: now };
}

/** Adds one Lantern's duration to the active Lantern, or starts one at `now`. */
export function extendLantern(lantern: LanternState, now: number): LanternState {
  const startsAt = advanceLantern(lantern, now).lanternUntil ?? now;
  return { lanternUntil: startsAt + LANTERN_DURATION_MS, lanternCheckedAt: now };
}

export function getLaterLantern(first: LanternState, second: LanternState): LanternState {
  const { lanternUntil, lanternCheckedAt } =
    (second.lanternUntil ?? 0) > (first.lanternUntil ?? 0) ? second : first;
  return { lanternUntil, lanternCheckedAt };
}
