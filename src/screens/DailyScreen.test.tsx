import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createDailyRecords, createSingleSolve } from '../../test/dailyFixtures';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { openSession } from '../puzzle-session/openSession';
import { clockTicked } from '../state/clockSlice';
import type { SavedState } from '../state/savedState';

const TODAY = '2027-01-14';
const MIDNIGHT = new Date(2027, 0, 15).getTime();

function renderDaily(savedState: Partial<SavedState> = {}): Promise<RenderedApp> {
  return renderApp({
    route: { name: 'Daily' },
    savedState: { solvedPieces: createSingleSolve('skyscrapers'), ...savedState },
  });
}

async function openTodaysSession({ store }: RenderedApp): Promise<void> {
  await act(async () => store.dispatch(openSession({ kind: 'daily', date: TODAY })));
}

async function tickAtMidnight({ services, store }: RenderedApp): Promise<void> {
  services.clock.setNow(MIDNIGHT);
  await act(async () => store.dispatch(clockTicked({ now: MIDNIGHT })));
}

describe('DailyScreen', () => {
  it('shows the real Maya date', async () => {
    await renderDaily();
    expect(screen.getByLabelText(/13\.0\.14\.4\.17, 6 Kab’an/)).toBeOnTheScreen();
  });

  it('invites the player to restore a day before the first solve', async () => {
    await renderDaily({ solvedPieces: {} });
    expect(screen.getByRole('button', { name: 'Restore a day' })).toBeOnTheScreen();
  });

  it('names the type of today’s piece', async () => {
    await renderDaily();
    expect(within(screen.getByTestId('daily-card')).getByText('Temple Heights')).toBeOnTheScreen();
  });

  it('opens today’s piece', async () => {
    const { navigation } = await renderDaily();
    await fireEvent.press(screen.getByRole('button', { name: 'Play today’s piece' }));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Puzzle',
      params: { source: { kind: 'daily', date: TODAY } },
    });
  });

  it('offers to continue an opened piece', async () => {
    await openTodaysSession(await renderDaily());
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('shows the streak that today would extend', async () => {
    await renderDaily({ dailyRecords: createDailyRecords(['2027-01-12', '2027-01-13']) });
    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
    expect(screen.getByText('Solve today to make it 3')).toBeOnTheScreen();
  });

  it('returns to the Wheel when today is solved', async () => {
    const { navigation } = await renderDaily({ dailyRecords: createDailyRecords([TODAY]) });
    await fireEvent.press(screen.getByRole('button', { name: 'Back to the wheel' }));
    expect(navigation.getCurrentRoute()?.name).toBe('Wheel');
  });

  it('rolls over to a new piece at midnight while open', async () => {
    await tickAtMidnight(await renderDaily({ dailyRecords: createDailyRecords([TODAY]) }));
    expect(screen.getByRole('header', { name: '7 Etz’nab’' })).toBeOnTheScreen();
    expect(screen.getByText('Cities · matched to your progress')).toBeOnTheScreen();
  });

  it('shows the streak that yesterday’s unfinished piece would restore', async () => {
    const app = await renderDaily({
      dailyRecords: createDailyRecords(['2027-01-12', '2027-01-13']),
    });
    await openTodaysSession(app);
    await tickAtMidnight(app);
    expect(screen.getByText('Finish yesterday to make it 3')).toBeOnTheScreen();
  });

  it('reopens a piece that was unfinished at midnight', async () => {
    const app = await renderDaily();
    await openTodaysSession(app);
    await tickAtMidnight(app);
    await fireEvent.press(screen.getByRole('button', { name: /Finish yesterday’s piece/ }));
    expect(app.navigation.getCurrentRoute()?.params).toEqual({
      source: { kind: 'daily', date: TODAY },
    });
  });
});
