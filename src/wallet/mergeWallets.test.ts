import { getBottledInk, type Ledger } from './ledger';
import { mergeWallets } from './mergeWallets';
import { initialWallet, type Wallet } from './walletSlice';

function createWallet(grants: Ledger['grants'], spentByInstallation = {}): Wallet {
  return { ...initialWallet, ledger: { grants, spentByInstallation } };
}

describe('mergeWallets', () => {
  it('takes the inkwell of the chosen copy', () => {
    expect(mergeWallets({ ...initialWallet, inkwell: 4 }, initialWallet).inkwell).toBe(4);
  });

  it('keeps the grants of both copies and counts a shared grant once', () => {
    const merged = mergeWallets(createWallet({ a: 40, b: 40 }), createWallet({ a: 40, c: 250 }));
    expect(getBottledInk(merged.ledger)).toBe(330);
  });

  it('does not refund Ink that was spent after the chosen copy was saved', () => {
    const merged = mergeWallets(
      createWallet({ a: 40 }, { phone: 3 }),
      createWallet({ a: 40 }, { phone: 9 }),
    );
    expect(getBottledInk(merged.ledger)).toBe(31);
  });

  it('adds up what different installations spent', () => {
    const merged = mergeWallets(
      createWallet({ a: 40 }, { phone: 3 }),
      createWallet({ a: 40 }, { tablet: 9 }),
    );
    expect(getBottledInk(merged.ledger)).toBe(28);
  });

  it('gives 0 when two installations spent the same Ink', () => {
    const merged = mergeWallets(
      createWallet({ a: 40 }, { phone: 30 }),
      createWallet({ a: 40 }, { tablet: 30 }),
    );
    expect(getBottledInk(merged.ledger)).toBe(0);
  });

  it('keeps the later Lantern', () => {
    const merged = mergeWallets(
      { ...initialWallet, lanternUntil: 1 },
      { ...initialWallet, lanternUntil: 2 },
    );
    expect(merged.lanternUntil).toBe(2);
  });
});
