import { mergeDailyCounters } from './dailyCounter';
import { getLaterLantern } from './lantern';
import { mergeLedgers } from './ledger';
import type { Wallet } from './walletSlice';

/**
 * Combines the two wallets of a restore. The inkwell comes from `chosen`. The ledger, the Lantern
 * and the daily counters come from both, so a restore neither loses nor repeats them.
 */
export function mergeWallets(chosen: Wallet, other: Wallet): Wallet {
  return {
    ...chosen,
    ...getLaterLantern(chosen, other),
    ledger: mergeLedgers(chosen.ledger, other.ledger),
    freeExplains: mergeDailyCounters(chosen.freeExplains, other.freeExplains),
    rewardedAds: mergeDailyCounters(chosen.rewardedAds, other.rewardedAds),
  };
}
