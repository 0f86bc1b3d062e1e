import type { Placement } from '../src/engine/model';
import { makeMove } from '../src/puzzle-session/moves';
import type { PuzzleSource } from '../src/puzzle-session/puzzleSource';
import { selectSession } from '../src/puzzle-session/selectors';
import type { Session } from '../src/puzzle-session/session';
import type { SavedState } from '../src/state/savedState';
import type { AppStore } from '../src/state/store';
import { selectInkBalance } from '../src/wallet/prices';
import { createTestStore, type TestStore } from './createTestStore';
import { createPuzzleSave, createTestSession, getSource, REGULAR_PIECE } from './puzzleFixtures';

export interface PuzzleOptions {
  source?: PuzzleSource;
  session?: Session;
  inkwell?: number;
  /** Replaces slices of the save that holds the session. */
  savedState?: Partial<SavedState>;
}

/** A store with one open session, for tests without screens. */
export interface PuzzleStore extends TestStore {
  source: PuzzleSource;
  dispatch: AppStore['dispatch'];
  getSession(): Session;
  getInk(): number;
  /** Makes one move for each placement. */
  place(...placements: Placement[]): void;
}

export function getOpenSession(store: AppStore, source: PuzzleSource): Session {
  const session = selectSession(store.getState(), source);
  if (!session) throw new Error(`No open session for source ${JSON.stringify(source)}`);
  return session;
}

export function createPuzzleStore({
  source = getSource(REGULAR_PIECE),
  session = createTestSession(),
  inkwell,
  savedState,
}: PuzzleOptions = {}): PuzzleStore {
  const { store, services } = createTestStore({
    savedState: { ...createPuzzleSave(source, session, { inkwell }), ...savedState },
  });
  return {
    store,
    services,
    source,
    dispatch: store.dispatch,
    getSession: () => getOpenSession(store, source),
    getInk: () => selectInkBalance(store.getState()),
    place(...placements) {
      for (const placement of placements) {
        store.dispatch(makeMove(source, { placements: [placement] }));
      }
    },
  };
}
