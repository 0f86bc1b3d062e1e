import type { Clock } from '../../src/services/clock';

export interface AdjustableClock extends Clock {
  /** The clock runs on from `now` until the app reloads. */
  setNow(now: number): void;
}

export function createAdjustableClock(baseClock: Clock, startTime?: number): AdjustableClock {
  let offsetMs = startTime === undefined ? 0 : startTime - baseClock.getNow();
  return {
    getNow: () => baseClock.getNow() + offsetMs,
    setNow(now) {
      offsetMs = now - baseClock.getNow();
    },
  };
}
