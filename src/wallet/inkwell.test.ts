import { MINUTE_MS } from '../services/timeUnits';
import { PASS_REFILL, STANDARD_REFILL } from './inkRules';
import { getRefillTime, refillInkwell } from './inkwell';

describe('refillInkwell', () => {
  it('adds 1 Ink every 6 minutes', () => {
    const refilled = refillInkwell(
      { inkwell: 10, lastRefillAt: 0 },
      STANDARD_REFILL,
      30 * MINUTE_MS,
    );
    expect(refilled.inkwell).toBe(15);
  });

  it('adds 1 Ink every 3 minutes with the Pass', () => {
    const refilled = refillInkwell({ inkwell: 18, lastRefillAt: 0 }, PASS_REFILL, 30 * MINUTE_MS);
    expect(refilled.inkwell).toBe(28);
  });

  it('carries the remainder of an interval over', () => {
    const refilled = refillInkwell(
      { inkwell: 10, lastRefillAt: 0 },
      STANDARD_REFILL,
      11 * MINUTE_MS,
    );
    expect(refilled).toEqual({ inkwell: 11, lastRefillAt: 6 * MINUTE_MS });
  });

  it('stops at the cap and accrues no time there', () => {
    const refilled = refillInkwell(
      { inkwell: 19, lastRefillAt: 0 },
      STANDARD_REFILL,
      99 * MINUTE_MS,
    );
    expect(refilled).toEqual({ inkwell: 20, lastRefillAt: null });
  });

  it('keeps Ink above the cap', () => {
    const refilled = refillInkwell({ inkwell: 35, lastRefillAt: 0 }, STANDARD_REFILL, MINUTE_MS);
    expect(refilled.inkwell).toBe(35);
  });

  it('starts a new interval when a full inkwell gets a larger cap', () => {
    const refilled = refillInkwell(
      { inkwell: 20, lastRefillAt: null },
      PASS_REFILL,
      99 * MINUTE_MS,
    );
    expect(refilled).toEqual({ inkwell: 20, lastRefillAt: 99 * MINUTE_MS });
  });

  it('gives nothing and restarts the interval when the clock runs backwards', () => {
    const refilled = refillInkwell(
      { inkwell: 10, lastRefillAt: 60 * MINUTE_MS },
      STANDARD_REFILL,
      0,
    );
    expect(refilled).toEqual({ inkwell: 10, lastRefillAt: 0 });
  });
});

describe('getRefillTime', () => {
  it('counts whole intervals from the start of the current one', () => {
    const time = getRefillTime({ inkwell: 1, lastRefillAt: MINUTE_MS }, STANDARD_REFILL, 2);
    expect(time).toBe(13 * MINUTE_MS);
  });
});
