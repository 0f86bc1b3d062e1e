import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSolvedPieces } from '../../dev/solvedPieces';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { createSampleDailies } from '../../test/sampleSaves';
import { pieceSolved } from '../puzzle-session/actions';
import { getPiece, getPieceVariants } from '../puzzles/content';
import { addDays, getLocalDate } from '../state/localDate';
import { goldRamp } from '../theme';
import { createFakeClock } from '../../test/fakes/fakeDeviceServices';

const ANIMATION_TIMEOUT = { timeout: 10_000 };

function renderSolve(
  dayIndex: number,
  solvedPieces = createSolvedPieces(dayIndex + 1, 0),
): Promise<RenderedApp> {
  return renderApp({
    savedState: { solvedPieces },
    route: { name: 'Solve', params: { source: { kind: 'wheel', dayIndex } } },
  });
}

/** Solves the three days that make an interstitial due. */
async function renderSolveWithAdDue(): Promise<RenderedApp> {
  const app = await renderSolve(6);
  for (const dayIndex of [4, 5, 6]) {
    const source = { kind: 'wheel', dayIndex } as const;
    const [variant] = getPieceVariants(getPiece(dayIndex));
    await act(async () => app.store.dispatch(pieceSolved({ source, variant, solvedAt: 0 })));
  }
  return app;
}

/** 21 December 2012 was 4 Ajaw. */
function renderDailySolve(): Promise<RenderedApp> {
  const clock = createFakeClock(new Date(2012, 11, 21, 12).getTime());
  const date = getLocalDate(clock.getNow());
  return renderApp({
    services: { clock },
    savedState: {
      solvedPieces: createSolvedPieces(1, 0),
      dailyRecords: createSampleDailies(addDays(date, 1), 3),
    },
    route: { name: 'Solve', params: { source: { kind: 'daily', date } } },
  });
}

describe('a wheel piece', () => {
  test('names the day and its trecena', async () => {
    await renderSolve(71);
    expect(screen.getByText('7 Eb’')).toBeOnTheScreen();
    expect(screen.getByTestId('solve-progress')).toHaveTextContent(
      'Trecena of Kimi7 of 13 restored',
    );
  });

  test('offers the following day before a skipped one', async () => {
    const solvedPieces = createSolvedPieces(6, 0);
    delete solvedPieces[3];
    await renderSolve(5, solvedPieces);
    expect(screen.getByTestId('solve-next')).toHaveAccessibleName('Next day · 7 Manik’');
  });

  test('Next day opens the board of that day', async () => {
    const { navigation } = await renderSolve(5);
    await fireEvent.press(screen.getByTestId('solve-next'));
    await screen.findByTestId('puzzle-screen', {}, ANIMATION_TIMEOUT);
    expect(screen.getByTestId('board')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.params).toEqual({
      source: { kind: 'wheel', dayIndex: 6 },
    });
  });

  test('returns to a skipped day after the last one', async () => {
    const solvedPieces = createSolvedPieces(13, 0);
    delete solvedPieces[3];
    await renderSolve(12, solvedPieces);
    expect(screen.getByTestId('solve-next')).toHaveAccessibleName('Next day · 4 K’an');
  });

  test('leads to the Wheel when it finishes a trecena', async () => {
    const { navigation } = await renderSolve(12);
    await fireEvent.press(screen.getByTestId('solve-next'));
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Wheel'));
  });

  test('a keystone links to the article on keystones', async () => {
    const { navigation } = await renderSolve(64);
    await fireEvent.press(screen.getByTestId('solve-field-notes'));
    expect(navigation.getCurrentRoute()?.params).toEqual({ articleId: 'keystones' });
  });
});

describe('the gilding', () => {
  test('starts from the solved board', async () => {
    await renderSolve(5);
    expect(screen.getByTestId('sealed-board', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows that board in gold', async () => {
    await renderSolve(5);
    expect(screen.getByTestId('sealed-board-gilding', { includeHiddenElements: true })).toHaveStyle(
      { backgroundColor: goldRamp.main },
    );
  });

  test('plays a medium haptic when the gold has risen', async () => {
    const { services } = await renderSolve(5);
    await waitFor(
      () => expect(services.haptics.playedEffects).toEqual(['medium']),
      ANIMATION_TIMEOUT,
    );
  });

  test('ends at once on a tap', async () => {
    await renderSolve(5);
    await fireEvent.press(screen.getByTestId('skip-animation'));
    expect(screen.queryByTestId('skip-animation')).toBeNull();
  });
});

describe('a due interstitial', () => {
  test('waits while the screen is shown', async () => {
    const { services } = await renderSolveWithAdDue();
    await waitFor(
      () => expect(screen.queryByTestId('skip-animation')).toBeNull(),
      ANIMATION_TIMEOUT,
    );
    expect(services.ads.interstitialRequests).toHaveLength(0);
  });

  test('plays once when the player closes the screen', async () => {
    const { navigation, services } = await renderSolveWithAdDue();
    await fireEvent.press(screen.getByTestId('solve-close'));
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Wheel'));
    expect(services.ads.interstitialRequests).toHaveLength(1);
  });

  test('plays on the system back action too', async () => {
    const { navigation, services } = await renderSolveWithAdDue();
    await act(async () => navigation.goBack());
    expect(services.ads.interstitialRequests).toHaveLength(1);
  });
});

describe('a daily piece', () => {
  test('shows the real day of its date', async () => {
    await renderDailySolve();
    expect(screen.getByText('4 Ajaw')).toBeOnTheScreen();
  });

  test('shows the streak', async () => {
    await renderDailySolve();
    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  test('returns to the Daily', async () => {
    const { navigation } = await renderDailySolve();
    await fireEvent.press(screen.getByTestId('solve-next'));
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Daily'));
  });
});
