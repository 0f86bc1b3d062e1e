import { checkSeal, isVisiblyUnfinished } from '../engine/boardChecks';
import type { AppThunk, RootState } from '../state/store';
import { chargeInk, selectInkBalance, selectInkPrice } from '../wallet/prices';
import { refreshWallet } from '../wallet/refreshWallet';
import { pieceSolved } from './actions';
import { findInkShortage, type InkShortage } from './inkShortage';
import { getActiveLayer, getLayers, getPlayableLayer } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import { getPriceContext, selectSession } from './selectors';
import { createLayerProgress, type Session } from './session';
import { layerSealed, sealRejected } from './sessionsSlice';

export const DOUBLE_TAP_INTERVAL_MS = 500;

export type SealOutcome =
  | { readonly kind: 'solved' | 'layerSealed' | 'wrong' | 'ignored' }
  /** The player must confirm, because a wrong Seal would take `inkAtRisk`. */
  | { readonly kind: 'unfinished'; readonly inkAtRisk: number }
  | InkShortage;

function isDoubleTap({ wrongSeal }: Session, now: number): boolean {
  if (!wrongSeal || wrongSeal.changedCells.length > 0) return false;
  return Math.abs(now - wrongSeal.sealedAt) < DOUBLE_TAP_INTERVAL_MS;
}

function selectInkAtRisk(state: RootState, source: PuzzleSource): number {
  const price = selectInkPrice(state, 'wrongSeal', getPriceContext(source));
  return Math.min(price, selectInkBalance(state));
}

function acceptSeal(source: PuzzleSource, session: Session): AppThunk<SealOutcome> {
  return (dispatch, _getState, { clock }) => {
    const nextIndex = session.layerIndex + 1;
    if (nextIndex < getLayers(session).length) {
      const { givenValues } = getPlayableLayer(session, nextIndex).model;
      const nextLayer = createLayerProgress(nextIndex, givenValues);
      dispatch(layerSealed({ sessionId: getSessionId(source), nextLayer }));
      return { kind: 'layerSealed' };
    }
    const { variant, inputTokens } = session;
    dispatch(pieceSolved({ source, variant, inputTokens, solvedAt: clock.getNow() }));
    return { kind: 'solved' };
  };
}

/** `isConfirmed` is true once the player has agreed to seal a visibly unfinished board. */
export function sealBoard(
  source: PuzzleSource,
  { isConfirmed = false } = {},
): AppThunk<SealOutcome> {
  return (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), source);
    if (!session || isDoubleTap(session, clock.getNow())) return { kind: 'ignored' };

    const isFirstSeal = session.sealCount === 0;
    const shortage = isFirstSeal ? undefined : dispatch(findInkShortage(source, 'wrongSeal'));
    if (shortage) return shortage;

    dispatch(refreshWallet());
    const { model, solution } = getActiveLayer(session);
    const inkAtRisk = selectInkAtRisk(getState(), source);
    if (!isConfirmed && inkAtRisk > 0 && isVisiblyUnfinished(model, session.values)) {
      return { kind: 'unfinished', inkAtRisk };
    }

    const result = checkSeal(model, solution, session.values);
    if (result.isCorrect) return dispatch(acceptSeal(source, session));
    const wrongSeal = {
      sealedAt: clock.getNow(),
      wrongCells: [...result.wrongCells],
      unmetClues: [...result.unmetClues],
      brokenRuleKey: result.brokenRuleKey,
      inkSpent: dispatch(chargeInk('wrongSeal', getPriceContext(source))),
      changedCells: [],
    };
    dispatch(sealRejected({ sessionId: getSessionId(source), wrongSeal }));
    return { kind: 'wrong' };
  };
}
