import { getLocalDate } from '../state/localDate';
import type { AppThunk } from '../state/store';
import { getFieldKitKey } from './fieldKit';
import { hasGrant } from './ledger';
import { selectRefillPlan } from './selectors';
import { fieldKitGranted, walletAdvanced } from './walletSlice';

/** Applies what is due at the current time: refill, Lantern expiry, daily resets and Field Kit. */
export function refreshWallet(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    dispatch(walletAdvanced({ now, today: getLocalDate(now), plan: selectRefillPlan(getState()) }));

    const { entitlement, wallet } = getState();
    const grantKey = entitlement.pass && getFieldKitKey(entitlement.pass, now);
    if (grantKey && !hasGrant(wallet.ledger, grantKey)) dispatch(fieldKitGranted({ grantKey }));
  };
}
