import { findWrongCells, isSolutionReached } from '../engine/boardChecks';
import type { AppThunk } from '../state/store';
import { chargeInk } from '../wallet/prices';
import { findActiveHint, getHintStep, getPaidLevels } from './hintRules';
import { findInkShortage, type InkShortage } from './inkShortage';
import { makeMove } from './moves';
import { getActiveLayer } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import { getPriceContext, selectSession } from './selectors';
import type { HintLevel, PaidHint, Session } from './session';
import { hintLevelPaid, hintStepAdded, wrongCellsHinted } from './sessionsSlice';

/** `values` is the position that the outcome describes. */
export type HintOutcome =
  | { readonly kind: 'wrongEntries' }
  | { readonly kind: 'readyToSeal'; readonly values: readonly number[] }
  | { readonly kind: 'look' | 'explain'; readonly values: readonly number[] }
  | {
      readonly kind: 'reveal';
      readonly values: readonly number[];
      readonly cells: readonly number[];
    };

/** Charges `level` and records it on the active hint, or on a new one from this position. */
function payForStep(source: PuzzleSource, session: Session, level: HintLevel): AppThunk<PaidHint> {
  return (dispatch) => {
    const sessionId = getSessionId(source);
    dispatch(chargeInk(level, getPriceContext(source)));
    const activeHint = findActiveHint(session);
    if (activeHint) {
      const hintIndex = session.paidHints.indexOf(activeHint);
      dispatch(hintLevelPaid({ sessionId, hintIndex, level }));
      return activeHint;
    }
    const { values } = session;
    const { placements } = getHintStep(getActiveLayer(session).model, values);
    const paidHint = { values, placements: [...placements], levels: [level] };
    dispatch(hintStepAdded({ sessionId, paidHint }));
    return paidHint;
  };
}

function showStep(source: PuzzleSource, hint: PaidHint, level: HintLevel): AppThunk<HintOutcome> {
  return (dispatch, getState) => {
    if (level !== 'reveal') return { kind: level, values: hint.values };
    dispatch(makeMove(source, { placements: hint.placements }));
    const values = selectSession(getState(), source)?.values ?? [];
    return { kind: 'reveal', values, cells: hint.placements.map(({ cell }) => cell) };
  };
}

/**
 * The order of the checks keeps correctness secret: reopening a paid hint and the affordability
 * check both come before the board is compared with the solution.
 */
export function requestHint(
  source: PuzzleSource,
  level: HintLevel,
): AppThunk<HintOutcome | InkShortage | undefined> {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    if (!session) return undefined;
    if (session.hintedWrongCells.length > 0) return { kind: 'wrongEntries' };
    const activeHint = findActiveHint(session);
    if (activeHint && getPaidLevels(session).includes(level)) {
      return dispatch(showStep(source, activeHint, level));
    }

    const shortage = dispatch(findInkShortage(source, level));
    if (shortage) return shortage;

    const { model, solution } = getActiveLayer(session);
    const { values } = session;
    const wrongCells = findWrongCells(solution, values);
    if (wrongCells.length > 0) {
      dispatch(chargeInk('look', getPriceContext(source)));
      dispatch(wrongCellsHinted({ sessionId: getSessionId(source), cells: wrongCells }));
      return { kind: 'wrongEntries' };
    }
    if (isSolutionReached(model, solution, values)) return { kind: 'readyToSeal', values };
    return dispatch(showStep(source, dispatch(payForStep(source, session, level)), level));
  };
}
