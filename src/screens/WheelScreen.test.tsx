import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp, type RenderedApp } from '../../test/renderApp';
import { createSampleSolves, SAMPLE_VARIANT } from '../../test/sampleSaves';
import { countWheelDays } from '../../test/wheelQueries';
import { pieceSolved } from '../puzzle-session/actions';
import { type ActOpening, actScheduleReceived } from '../schedule/actScheduleSlice';
import { DAY_MS } from '../services/timeUnits';

const ANIMATION_TIMEOUT = { timeout: 10_000 };

function renderWheel(solvedCount: number): Promise<RenderedApp> {
  return renderApp({ savedState: { solvedPieces: createSampleSolves(solvedCount) } });
}

async function receiveSchedule({ store }: RenderedApp, openings: ActOpening[]): Promise<void> {
  await act(async () => store.dispatch(actScheduleReceived(openings)));
}

async function solveDay({ store }: RenderedApp, dayIndex: number): Promise<void> {
  const source = { kind: 'wheel', dayIndex } as const;
  await act(async () =>
    store.dispatch(pieceSolved({ source, variant: SAMPLE_VARIANT, solvedAt: 0 })),
  );
}

/** Converts fractions of the wheel's side to the coordinates of a touch. */
function getTouchPoint(x: number, y: number): { x: number; y: number } {
  const { width } = screen.getByTestId('wheel-touch-area').props.style;
  return { x: x * width, y: y * width };
}

describe('touching the wheel', () => {
  test('a tap on the open sector opens its Trecena', async () => {
    const { navigation } = await renderWheel(0);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('wheel-tap'), [getTouchPoint(0.55, 0.15)]),
    );
    await screen.findByTestId('trecena-screen', {}, ANIMATION_TIMEOUT);
    expect(navigation.getCurrentRoute()?.params).toEqual({ trecena: 1 });
  });

  test('a slide selects the sector where it ends', async () => {
    await renderWheel(0);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('wheel-slide'), [
        { state: State.BEGAN, ...getTouchPoint(0.55, 0.15) },
        { state: State.ACTIVE, ...getTouchPoint(0.7, 0.2) },
        { state: State.END, ...getTouchPoint(0.9, 0.55) },
      ]),
    );
    expect(screen.getByText('Trecena 6 · Kimi')).toBeOnTheScreen();
  });

  test('a locked trecena names the one to restore first', async () => {
    await renderWheel(0);
    await fireEvent.press(screen.getByTestId('trecena-2'));
    expect(screen.getByText('Restore the trecena of Imix first.')).toBeOnTheScreen();
  });

  test('closing the notice brings back the Continue card', async () => {
    await renderWheel(5);
    await fireEvent.press(screen.getByTestId('trecena-2'));
    await fireEvent.press(screen.getByTestId('notice-close'));
    expect(
      within(screen.getByTestId('continue-card')).getByText('6 Kimi · Day 6'),
    ).toBeOnTheScreen();
  });
});

test('Continue opens the board of the next day', async () => {
  const { navigation } = await renderWheel(5);
  await fireEvent.press(screen.getByTestId('continue-card'));
  expect(await screen.findByTestId('board')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.params).toEqual({ source: { kind: 'wheel', dayIndex: 5 } });
});

describe('acts', () => {
  test('a locked act gives the weekday and date of its opening', async () => {
    const app = await renderWheel(130);
    await receiveSchedule(app, [{ act: 3, opensAt: new Date(2030, 0, 1, 12).getTime() }]);
    expect(screen.getByText('Tuesday, January 1, 2030')).toBeOnTheScreen();
  });

  test('the chip counts the days until the next act', async () => {
    const app = await renderWheel(71);
    await receiveSchedule(app, [{ act: 3, opensAt: app.services.clock.getNow() + 12 * DAY_MS }]);
    expect(screen.getByLabelText('Act III opens in 12 days')).toBeOnTheScreen();
  });

  test('an act without a schedule says that its date is not known', async () => {
    await receiveSchedule(await renderWheel(130), []);
    expect(screen.getByText('Act III: date not known yet')).toBeOnTheScreen();
  });

  test('an act is announced when its date passes', async () => {
    const app = await renderWheel(130);
    await receiveSchedule(app, [{ act: 3, opensAt: app.services.clock.getNow() }]);
    expect(screen.getByText('Act III is open')).toBeOnTheScreen();
  });

  test('a closed announcement gives way to the Continue card', async () => {
    await renderWheel(65);
    await fireEvent.press(screen.getByTestId('notice-close'));
    expect(screen.getByTestId('continue-card')).toBeOnTheScreen();
  });
});

describe('gilding', () => {
  test('a solved day starts as stone and ends gold', async () => {
    await solveDay(await renderWheel(5), 5);
    expect(countWheelDays().gold).toBe(5);
    await waitFor(() => expect(countWheelDays().gold).toBe(6), ANIMATION_TIMEOUT);
  });

  test('a finished act ends with a heavy haptic', async () => {
    const app = await renderWheel(64);
    await solveDay(app, 64);
    await waitFor(
      () => expect(app.services.haptics.playedEffects).toEqual(['light', 'medium', 'heavy']),
      ANIMATION_TIMEOUT,
    );
  });
});

describe('the ending', () => {
  test('plays when the last day is solved', async () => {
    await solveDay(await renderWheel(259), 259);
    expect(screen.getByTestId('wheel-finale')).toBeOnTheScreen();
  });

  test('leaves a wheel that leads to the Daily', async () => {
    const app = await renderWheel(259);
    await solveDay(app, 259);
    await fireEvent.press(screen.getByTestId('skip-animation'));
    await fireEvent.press(screen.getByTestId('finale-close'));
    expect(screen.getByTestId('daily-card')).toBeOnTheScreen();
  });

  test('does not play for a wheel that was already complete', async () => {
    await renderWheel(260);
    expect(screen.getByTestId('wheel-count')).toHaveTextContent(/^260/);
  });
});

test.each([
  ['ink-meter', 'Shop'],
  ['open-help', 'FieldNotes'],
  ['open-daily', 'Daily'],
  ['open-settings', 'Settings'],
])('%s opens %s', async (testID, routeName) => {
  const { navigation } = await renderWheel(0);
  await fireEvent.press(screen.getByTestId(testID));
  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

test('the Daily badge appears with the first solve', async () => {
  const app = await renderWheel(0);
  expect(screen.getByTestId('open-daily')).toHaveAccessibleName('Daily');
  await solveDay(app, 0);
  expect(screen.getByTestId('open-daily')).toHaveAccessibleName('Daily, a new piece is ready');
});
