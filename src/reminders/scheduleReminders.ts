import { selectDailyRecord, selectIsDailyUnlocked } from '../daily/selectors';
import { createI18n } from '../i18n/createI18n';
import { selectLocale, selectReminderTime } from '../settings/settingsSlice';
import type { AppThunk } from '../state/store';
import { getReminderDates } from './reminderDates';

/** Replaces the scheduled notifications with those that the current state calls for. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, notifications }) => {
    if ((await notifications.getPermissionStatus()) !== 'granted') return;

    const state = getState();
    const t = createI18n(selectLocale(state)).getFixedT(null, 'reminders');
    const time = selectReminderTime(state);
    const isDateSolved = (date: string): boolean =>
      selectDailyRecord(state, date)?.isSolved === true;
    const dates = time === null ? [] : getReminderDates(time, clock.getNow(), isDateSolved);
    const body = t(selectIsDailyUnlocked(state) ? 'body' : 'bodyBeforeFirstSolve');
    await notifications.replaceScheduled(
      dates.map(({ date, firesAt }) => ({ id: `daily-${date}`, title: t('title'), body, firesAt })),
      t('channelName'),
    );
  };
}
