import type { AppThunk } from '../state/store';
import { selectInkBalance, selectInkPrice, type InkAction } from '../wallet/prices';
import { refreshWallet } from '../wallet/refreshWallet';
import type { PuzzleSource } from './puzzleSource';
import { getPriceContext } from './selectors';

export interface InkShortage {
  readonly kind: 'lowInk';
  readonly action: InkAction;
  readonly requiredInk: number;
}

/** Applies any due refill, then returns a shortage if the balance is below the price. */
export function findInkShortage(
  source: PuzzleSource,
  action: InkAction,
): AppThunk<InkShortage | undefined> {
  return (dispatch, getState) => {
    dispatch(refreshWallet());
    const requiredInk = selectInkPrice(getState(), action, getPriceContext(source));
    const isShort = selectInkBalance(getState()) < requiredInk;
    return isShort ? { kind: 'lowInk', action, requiredInk } : undefined;
  };
}
