import { pieceSolved } from '../puzzle-session/actions';
import type { AppStartListening } from '../state/store';
import { solveCounted } from './adStateSlice';

export function registerAdsListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: pieceSolved,
    effect: (action, { dispatch }) => {
      dispatch(solveCounted({ isDaily: action.payload.source.kind === 'daily' }));
    },
  });
}
