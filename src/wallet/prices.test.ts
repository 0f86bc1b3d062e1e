import { launchDevice, type EconomyDevice } from '../../test/economyDevice';
import { HOUR_MS, MINUTE_MS } from '../services/timeUnits';
import { purchaseProduct } from '../shop/purchases';
import { chargeInk, selectInkBalance, type InkAction } from './prices';
import { selectBottledInk, selectFreeExplainCount, selectInkwell } from './selectors';
import { initialWallet } from './walletSlice';

jest.useFakeTimers();

const ACTIONS: InkAction[] = ['wrongSeal', 'look', 'explain', 'reveal'];

function chargeActions(device: EconomyDevice, actions: InkAction[], isPractice = false): number[] {
  return actions.map((action) => device.store.dispatch(chargeInk(action, { isPractice })));
}

function launchWithInkwell(inkwell: number): Promise<EconomyDevice> {
  return launchDevice({ savedState: { wallet: { ...initialWallet, inkwell } } });
}

describe('chargeInk', () => {
  it('charges 3 for a wrong Seal and 1, 2 and 3 for the hints', async () => {
    expect(chargeActions(await launchDevice(), ACTIONS)).toEqual([3, 1, 2, 3]);
  });

  it('makes Seals and "Look here" free on a practice piece', async () => {
    expect(chargeActions(await launchDevice(), ACTIONS, true)).toEqual([0, 0, 2, 3]);
  });

  it('makes Seals and "Look here" free under the Lantern', async () => {
    const device = await launchDevice();
    await device.store.dispatch(purchaseProduct('lantern'));
    expect(chargeActions(device, ACTIONS)).toEqual([0, 0, 2, 3]);
  });

  it('charges again once the Lantern has expired', async () => {
    const device = await launchDevice();
    await device.store.dispatch(purchaseProduct('lantern'));
    await device.tickAfter(3 * HOUR_MS);
    expect(chargeActions(device, ['wrongSeal'])).toEqual([3]);
  });

  it('takes the inkwell before bottled Ink', async () => {
    const device = await launchWithInkwell(1);
    await device.store.dispatch(purchaseProduct('inkPot'));
    chargeActions(device, ['reveal']);
    expect([device.select(selectInkwell), device.select(selectBottledInk)]).toEqual([0, 38]);
  });

  it('takes only the balance when the price exceeds it', async () => {
    const device = await launchWithInkwell(2);
    expect(chargeActions(device, ['wrongSeal', 'wrongSeal'])).toEqual([2, 0]);
    expect(device.select(selectInkBalance)).toBe(0);
  });

  it('starts the refill interval at the charge, not when the inkwell became full', async () => {
    const device = await launchDevice();
    await device.tickAfter(5 * MINUTE_MS);
    chargeActions(device, ['look']);
    await device.tickAfter(5 * MINUTE_MS);
    expect(device.select(selectInkwell)).toBe(19);
    await device.tickAfter(MINUTE_MS);
    expect(device.select(selectInkwell)).toBe(20);
  });
});

describe('free Explains', () => {
  async function launchWithUsedExplains(): Promise<EconomyDevice> {
    const device = await launchDevice();
    await device.store.dispatch(purchaseProduct('passMonthly'));
    chargeActions(device, ['explain', 'explain', 'explain']);
    return device;
  }

  it('charges for the fourth of a day', async () => {
    expect(chargeActions(await launchWithUsedExplains(), ['explain'])).toEqual([2]);
  });

  it('returns at local midnight while the app is open', async () => {
    const device = await launchWithUsedExplains();
    await device.tickAfter(12 * HOUR_MS - 1);
    expect(device.select(selectFreeExplainCount)).toBe(0);
    await device.tickAfter(1);
    expect(device.select(selectFreeExplainCount)).toBe(3);
  });

  it('does not return when the clock is set back a day and forward again', async () => {
    const device = await launchWithUsedExplains();
    await device.resumeAfter(-24 * HOUR_MS);
    await device.resumeAfter(24 * HOUR_MS);
    expect(device.select(selectFreeExplainCount)).toBe(0);
  });
});
