import { openSession } from '../src/puzzle-session/openSession';
import type { PuzzleSource } from '../src/puzzle-session/puzzleSource';
import { requestHint } from '../src/puzzle-session/requestHint';
import { sealBoard } from '../src/puzzle-session/sealBoard';
import type { Session } from '../src/puzzle-session/session';
import { HOUR_MS } from '../src/services/timeUnits';
import { clockTicked } from '../src/state/clockSlice';
import type { TestStore } from './createTestStore';
import { getOpenSession } from './puzzleStore';

const FULL_REFILL_MS = 2 * HOUR_MS;

export function advanceClock({ store, services }: TestStore, durationMs: number): void {
  services.clock.advance(durationMs);
  store.dispatch(clockTicked({ now: services.clock.getNow() }));
}

/** Solves `source` with Reveal and Seal alone, waiting for Ink. Returns the session as it opened. */
export function playByHints(device: TestStore, source: PuzzleSource): Session {
  const { store } = device;
  store.dispatch(openSession(source));
  const openedSession = getOpenSession(store, source);
  for (;;) {
    const hintKind = store.dispatch(requestHint(source, 'reveal'))?.kind;
    if (hintKind === 'reveal') continue;
    if (hintKind === 'lowInk') {
      advanceClock(device, FULL_REFILL_MS);
      continue;
    }
    const sealKind = store.dispatch(sealBoard(source)).kind;
    if (sealKind === 'solved') return openedSession;
    if (hintKind !== 'readyToSeal' || sealKind !== 'layerSealed') {
      throw new Error(`${openedSession.variant.id}: hint "${hintKind}", Seal "${sealKind}"`);
    }
  }
}
