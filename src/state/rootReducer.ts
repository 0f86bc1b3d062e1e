import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { syncSlice } from '../backup/syncSlice';
import { shopSlice } from '../shop/shopSlice';
import { clockSlice } from './clockSlice';
import { deviceSlice } from './deviceSlice';
import { saveStatusSlice } from './persistence/saveStatusSlice';
import { savedReducers } from './savedState';
import { savedStateCleared, savedStateReplaced } from './savedStateActions';

const combinedReducer = combineReducers({
  ...savedReducers,
  clock: clockSlice.reducer,
  device: deviceSlice.reducer,
  saveStatus: saveStatusSlice.reducer,
  shop: shopSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  if (savedStateReplaced.match(action)) {
    return combinedReducer({ ...state, ...action.payload }, action);
  }
  if (savedStateCleared.match(action)) {
    return combinedReducer(
      { clock: state?.clock, device: state?.device, shop: state?.shop },
      action,
    );
  }
  return combinedReducer(state, action);
}
