import { launchDevice, type EconomyDevice } from '../../test/economyDevice';
import { createFakeClock } from '../../test/fakes/fakeDeviceServices';
import { restoreTimeZone, setTimeZone } from '../../test/timeZone';
import { watchRewardedAd } from '../ads/rewardedAd';
import { HOUR_MS, MINUTE_MS } from '../services/timeUnits';
import { purchaseProduct } from '../shop/purchases';
import { chargeInk } from './prices';
import {
  selectFreeExplainCount,
  selectInkwell,
  selectIsLanternActive,
  selectLanternUntil,
  selectRemainingRewardedAdCount,
} from './selectors';
import { initialWallet } from './walletSlice';

jest.useFakeTimers();
afterEach(restoreTimeZone);

const USED_ALLOWANCES = { explainCount: 2, adCount: 4 };
const RESET_ALLOWANCES = { explainCount: 3, adCount: 5 };

function launchWithEmptyInkwell(timeZone: string, isoTime: string): Promise<EconomyDevice> {
  setTimeZone(timeZone);
  return launchDevice({
    services: { clock: createFakeClock(Date.parse(isoTime)) },
    savedState: { wallet: { ...initialWallet, inkwell: 0 } },
  });
}

/** Buys the Pass, then uses one free Explain and one rewarded ad. */
async function launchWithUsedAllowances(timeZone: string, isoTime: string): Promise<EconomyDevice> {
  const device = await launchWithEmptyInkwell(timeZone, isoTime);
  await device.store.dispatch(purchaseProduct('passMonthly'));
  device.store.dispatch(chargeInk('explain', { isPractice: false }));
  await device.store.dispatch(watchRewardedAd());
  return device;
}

function getAllowances(device: EconomyDevice): typeof RESET_ALLOWANCES {
  return {
    explainCount: device.select(selectFreeExplainCount),
    adCount: device.select(selectRemainingRewardedAdCount),
  };
}

async function changeTimeZone(device: EconomyDevice, timeZone: string): Promise<void> {
  setTimeZone(timeZone);
  await device.resumeAfter(0);
}

describe.each([
  { hourCount: 23, midnight: '2027-03-28T00:00+01:00', transition: '2027-03-28T01:00Z' },
  { hourCount: 25, midnight: '2027-10-31T00:00+02:00', transition: '2027-10-31T01:00Z' },
])('on a $hourCount-hour day', ({ hourCount, midnight, transition }) => {
  it('the daily counters reset exactly at the next local midnight', async () => {
    const device = await launchWithUsedAllowances('Europe/Berlin', midnight);
    await device.tickAfter(hourCount * HOUR_MS - 1);
    expect(getAllowances(device)).toEqual(USED_ALLOWANCES);
    await device.tickAfter(1);
    expect(getAllowances(device)).toEqual(RESET_ALLOWANCES);
  });

  it('the refill counts elapsed time across the offset change', async () => {
    const startTime = new Date(Date.parse(transition) - 15 * MINUTE_MS).toISOString();
    const device = await launchWithEmptyInkwell('Europe/Berlin', startTime);
    await device.resumeAfter(30 * MINUTE_MS);
    expect(device.select(selectInkwell)).toBe(5);
  });
});

describe('travel east into the next date', () => {
  const EVENING_IN_BERLIN = '2027-06-10T20:00+02:00';

  it('resets the daily counters', async () => {
    const device = await launchWithUsedAllowances('Europe/Berlin', EVENING_IN_BERLIN);
    await changeTimeZone(device, 'Asia/Tokyo');
    expect(getAllowances(device)).toEqual(RESET_ALLOWANCES);
  });

  it('refills no Ink', async () => {
    const device = await launchWithEmptyInkwell('Europe/Berlin', EVENING_IN_BERLIN);
    await changeTimeZone(device, 'Asia/Tokyo');
    expect(device.select(selectInkwell)).toBe(0);
  });
});

describe('travel west into the previous date', () => {
  const NIGHT_IN_BERLIN = '2027-06-10T01:00+02:00';

  it('resets the daily counters only once the date passes the stored one', async () => {
    const device = await launchWithUsedAllowances('Europe/Berlin', NIGHT_IN_BERLIN);
    await changeTimeZone(device, 'America/Los_Angeles');
    await device.resumeAfter(12 * HOUR_MS);
    expect(getAllowances(device)).toEqual(USED_ALLOWANCES);
    await device.resumeAfter(24 * HOUR_MS);
    expect(getAllowances(device)).toEqual(RESET_ALLOWANCES);
  });

  it('keeps the current refill interval', async () => {
    const device = await launchWithEmptyInkwell('Europe/Berlin', NIGHT_IN_BERLIN);
    await device.resumeAfter(5 * MINUTE_MS);
    await changeTimeZone(device, 'America/Los_Angeles');
    await device.resumeAfter(MINUTE_MS);
    expect(device.select(selectInkwell)).toBe(1);
  });
});

describe('a Lantern, when the clock is set back,', () => {
  async function launchWithLantern(elapsedMs: number): Promise<EconomyDevice> {
    const device = await launchDevice();
    await device.store.dispatch(purchaseProduct('lantern'));
    await device.tickAfter(elapsedMs);
    return device;
  }

  function getRemainingMs(device: EconomyDevice): number {
    return (device.select(selectLanternUntil) ?? 0) - device.services.clock.getNow();
  }

  it('keeps its remaining duration', async () => {
    const device = await launchWithLantern(HOUR_MS);
    await device.resumeAfter(-48 * HOUR_MS);
    expect(getRemainingMs(device)).toBe(2 * HOUR_MS);
  });

  it('keeps its remaining duration across a restart', async () => {
    const device = await launchWithLantern(HOUR_MS);
    device.services.clock.advance(-48 * HOUR_MS);
    await device.restart();
    expect(getRemainingMs(device)).toBe(2 * HOUR_MS);
  });

  it('stays expired', async () => {
    const device = await launchWithLantern(3 * HOUR_MS);
    await device.resumeAfter(-2 * HOUR_MS);
    expect(device.select(selectIsLanternActive)).toBe(false);
  });

  it('is extended from its remaining duration by a second one', async () => {
    const device = await launchWithLantern(HOUR_MS);
    device.services.clock.advance(-48 * HOUR_MS);
    await device.store.dispatch(purchaseProduct('lantern'));
    expect(getRemainingMs(device)).toBe(5 * HOUR_MS);
  });
});
