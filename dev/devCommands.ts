import { CommonActions } from '@react-navigation/native';

import type { Route } from '../src/navigation/routes';
import { getPiece } from '../src/puzzles/content';
import { actScheduleReceived } from '../src/schedule/actScheduleSlice';
import { settingsChanged, type Settings } from '../src/settings/settingsSlice';
import type { AppHandle } from '../src/shell/Game';
import { appResumed } from '../src/state/clockSlice';
import { clearSavedState, replaceSavedState } from '../src/state/persistence/thunks';
import type { SavedState } from '../src/state/savedState';
import type { DevServices } from './devEnvironment';
import { createSolvedPieces } from './solvedPieces';

const DATED_ACTS = [3, 4];
const LAST_UNDATED_TRECENA = 10;

export interface DevCommands {
  /** Moves the clock, then resumes the app. `durationMs` may be negative. */
  advanceClock(durationMs: number): void;
  setInk(inkwell: number): Promise<void>;
  /** Makes exactly the first `dayCount` days solved. */
  solveDays(dayCount: number): Promise<void>;
  /** Solves whatever the day needs in order to be open, then opens its puzzle. */
  openDay(dayIndex: number): Promise<void>;
  /** Opens Acts III and IV until the next schedule arrives from the server. */
  openAllActs(): void;
  openRoute(route: Route): void;
  changeSettings(settings: Partial<Settings>): void;
  replaceSave(slices: Partial<SavedState>): Promise<void>;
  clearSave(): Promise<void>;
}

export function createDevCommands(
  { store, navigation }: AppHandle,
  { clock }: DevServices,
): DevCommands {
  function returnToWheel(): void {
    navigation.reset({ routes: [{ name: 'Wheel' }] });
  }

  const commands: DevCommands = {
    advanceClock(durationMs) {
      clock.setNow(clock.getNow() + durationMs);
      store.dispatch(appResumed({ now: clock.getNow() }));
    },
    setInk: (inkwell) =>
      commands.replaceSave({
        wallet: { ...store.getState().wallet, inkwell, lastRefillAt: clock.getNow() },
      }),
    solveDays: (dayCount) =>
      commands.replaceSave({ solvedPieces: createSolvedPieces(dayCount, clock.getNow()) }),
    async openDay(dayIndex) {
      const { trecena } = getPiece(dayIndex);
      const solvedPieces = {
        ...createSolvedPieces(dayIndex, clock.getNow()),
        ...store.getState().solvedPieces,
      };
      delete solvedPieces[dayIndex];
      returnToWheel();
      await commands.replaceSave({ solvedPieces });
      if (trecena > LAST_UNDATED_TRECENA) {
        commands.openAllActs();
      }
      commands.openRoute({ name: 'Trecena', params: { trecena } });
      commands.openRoute({ name: 'Puzzle', params: { source: { kind: 'wheel', dayIndex } } });
    },
    openAllActs() {
      store.dispatch(actScheduleReceived(DATED_ACTS.map((act) => ({ act, opensAt: 0 }))));
    },
    openRoute({ name, params }) {
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    },
    changeSettings(settings) {
      store.dispatch(settingsChanged(settings));
    },
    async replaceSave(slices) {
      await store.dispatch(replaceSavedState(slices));
    },
    async clearSave() {
      returnToWheel();
      await store.dispatch(clearSavedState());
    },
  };
  return commands;
}
