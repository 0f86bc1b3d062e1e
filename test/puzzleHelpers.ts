import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Placement } from '../src/engine/model';
import type { RouteName } from '../src/navigation/routes';
import type { PuzzleSource } from '../src/puzzle-session/puzzleSource';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/puzzle-session/sealBoard';
import type { HintLevel, Session } from '../src/puzzle-session/session';
import { selectInkBalance } from '../src/wallet/prices';
import { createDailySession, getSceneSource } from './boardScenes';
import type { FakeServices } from './fakes/fakeServices';
import {
  createPuzzleSave,
  createTestSession,
  getSource,
  listCorrectPlacements,
  REGULAR_PIECE,
} from './puzzleFixtures';
import { getOpenSession, type PuzzleOptions } from './puzzleStore';
import { renderApp, type RenderedApp } from './renderApp';

const NAVIGATION_TIMEOUT_MS = 30_000;

export interface RenderedPuzzle extends RenderedApp {
  source: PuzzleSource;
  getSession(): Session;
  getInk(): number;
}

function attachPuzzle(app: RenderedApp, source: PuzzleSource): RenderedPuzzle {
  return {
    ...app,
    source,
    getSession: () => getOpenSession(app.store, source),
    getInk: () => selectInkBalance(app.store.getState()),
  };
}

/** Renders the app on the Puzzle screen: by default an empty board that is not a practice piece. */
export async function renderPuzzle({
  source = getSource(REGULAR_PIECE),
  session = createTestSession(),
  inkwell,
  savedState,
  services,
}: PuzzleOptions & { services?: Partial<FakeServices> } = {}): Promise<RenderedPuzzle> {
  const app = await renderApp({
    savedState: { ...createPuzzleSave(source, session, { inkwell }), ...savedState },
    services,
    route: { name: 'Puzzle', params: { source } },
  });
  return attachPuzzle(app, source);
}

/** Renders an empty tier-1 board of `typeId`, without a lesson. */
export function renderFirstTier(typeId: string): Promise<RenderedPuzzle> {
  return renderPuzzle({ source: getSceneSource(typeId), session: createDailySession(typeId, 1) });
}

/** Kills the app and reopens the same puzzle. */
export async function restartPuzzle({ restart, source }: RenderedPuzzle): Promise<RenderedPuzzle> {
  return attachPuzzle(await restart({ name: 'Puzzle', params: { source } }), source);
}

export async function openPuzzle(app: RenderedApp, source: PuzzleSource): Promise<RenderedPuzzle> {
  await act(async () => app.navigation.navigate('Puzzle', { source }));
  return attachPuzzle(app, source);
}

export async function pressTestId(testId: string): Promise<void> {
  await fireEvent.press(screen.getByTestId(testId));
}

/** Selects each cell as a screen reader does, then presses its key. */
export async function enterValues(...placements: readonly Placement[]): Promise<void> {
  for (const { cell, value } of placements) {
    const target = screen.getByTestId(`target-${cell}`);
    if (!target.props['aria-selected']) await fireEvent(target, 'accessibilityTap');
    await pressTestId(`key-${value}`);
  }
}

export async function pressHint(level: HintLevel): Promise<void> {
  await pressTestId(`hint-${level}`);
}

/** Presses Seal, late enough after any earlier Seal not to count as a double tap. */
export async function pressSeal({ services }: RenderedApp): Promise<void> {
  services.clock.advance(DOUBLE_TAP_INTERVAL_MS);
  await pressTestId('seal-button');
}

export async function waitForRoute({ navigation }: RenderedApp, name: RouteName): Promise<void> {
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name), {
    timeout: NAVIGATION_TIMEOUT_MS,
  });
}

/** Fills the empty cells, presses Seal and waits for the Solve screen. */
export async function solvePuzzle(puzzle: RenderedPuzzle): Promise<void> {
  await enterValues(...listCorrectPlacements(puzzle.getSession()));
  await pressSeal(puzzle);
  await waitForRoute(puzzle, 'Solve');
}

/** Returns the cells that the board presents to a screen reader as wrong. */
export function getShadedCells(): number[] {
  return screen
    .getAllByTestId(/^target-\d+$/)
    .filter(({ props }) => /wrong/i.test(props['aria-valuetext'] ?? ''))
    .map(({ props }) => Number(props.testID.replace('target-', '')));
}
