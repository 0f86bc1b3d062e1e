import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { actScheduleReceived } from '../../src/schedule/actScheduleSlice';
import { renderApp } from '../renderApp';
import { createSampleSolves } from '../sampleSaves';
import { countWheelDays } from '../wheelQueries';

describe('check 1: a fresh install', () => {
  test('shows 260 dark segments', async () => {
    await renderApp();
    expect(countWheelDays()).toEqual({ gold: 0, open: 13, locked: 247 });
  });

  test('opens trecena 1 and no other', async () => {
    await renderApp();
    expect(screen.getByLabelText('Trecena 1, Imix: open, 0 of 13 days restored')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Trecena .*: locked$/)).toHaveLength(19);
  });

  test('reads 20/20 Ink with 0 bottled', async () => {
    await renderApp();
    const meter = within(screen.getByTestId('ink-meter'));
    expect(meter.getByText('20/20')).toBeOnTheScreen();
    expect(meter.getByText('0')).toBeOnTheScreen();
  });
});

describe('check 9: a locked act', () => {
  test.each([0, 130])(
    'shows its date when trecena 11 is tapped with %d days solved',
    async (dayCount) => {
      const { store, services } = await renderApp({
        savedState: { solvedPieces: createSampleSolves(dayCount) },
      });
      await act(async () => {
        services.clock.setNow(new Date(2027, 0, 25, 12).getTime());
        services.appState.resume();
      });
      await act(async () =>
        store.dispatch(
          actScheduleReceived([{ act: 3, opensAt: new Date(2027, 0, 26, 9).getTime() }]),
        ),
      );

      await fireEvent.press(screen.getByTestId('trecena-11'));

      const banner = within(screen.getByTestId('locked-notice'));
      expect(banner.getByText('Act III opens tomorrow')).toBeOnTheScreen();
      expect(banner.getByText('Tuesday, January 26, 2027')).toBeOnTheScreen();
    },
  );
});
