import { getDayNumber } from '../calendar/gregorian';
import { formatTzolkinDate, getDayIndex, getTzolkinDate } from '../calendar/tzolkin';
import { selectDailyStatus } from '../daily/selectors';
import { createI18n } from '../i18n/createI18n';
import { selectLocale, selectReminderTime } from '../settings/settingsSlice';
import type { LocalDate } from '../state/localDate';
import type { AppThunk } from '../state/store';
import { getReminderDates } from './reminderDates';

function getTzolkinName(date: LocalDate): string {
  const [year, month, day] = date.split('-').map(Number);
  return formatTzolkinDate(getTzolkinDate(getDayIndex(getDayNumber({ year, month, day }))));
}

/** Replaces the scheduled notifications with those that the current state calls for. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, notifications }) => {
    if ((await notifications.getPermissionStatus()) !== 'granted') return;

    const state = getState();
    const t = createI18n(selectLocale(state)).getFixedT(null, 'reminders');
    const time = selectReminderTime(state);
    const isSolved = (date: LocalDate): boolean => selectDailyStatus(state, date) === 'solved';
    const dates = time === null ? [] : getReminderDates(time, clock.getNow(), isSolved);
    const reminders = dates.map(({ date, firesAt }) => ({
      id: `daily-${date}`,
      title: t('title', { dayName: getTzolkinName(date) }),
      body: t(selectDailyStatus(state, date) === 'locked' ? 'bodyBeforeFirstSolve' : 'body'),
      firesAt,
    }));
    await notifications.replaceScheduled(reminders, t('channelName'));
  };
}
