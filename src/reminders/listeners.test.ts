import { createSimulatedNotifications } from '../../dev/stand-ins/simulatedPermissions';
import { launchDevice, waitForListeners, type EconomyDevice } from '../../test/economyDevice';
import { SAMPLE_VARIANT } from '../../test/sampleSaves';
import { dailyAssigned } from '../daily/dailyRecordsSlice';
import { pieceSolved } from '../puzzle-session/actions';
import type { PermissionStatus } from '../services/permissionStatus';
import { DAY_MS } from '../services/timeUnits';
import { DEFAULT_SETTINGS, settingsChanged } from '../settings/settingsSlice';
import { clearSavedState } from '../state/persistence/thunks';

jest.useFakeTimers();

function launchWithReminder(
  permissionStatus: PermissionStatus = 'granted',
): Promise<EconomyDevice> {
  const notifications = createSimulatedNotifications();
  notifications.permissionStatus = permissionStatus;
  return launchDevice({
    savedState: { settings: { ...DEFAULT_SETTINGS, reminderTime: '20:00' } },
    services: { notifications },
  });
}

describe('the daily reminder', () => {
  it('names the Tzolk’in day of its own date', async () => {
    const { scheduled } = (await launchWithReminder()).services.notifications;
    expect(scheduled.slice(0, 2).map(({ title }) => title)).toEqual([
      'Today is 6 Kab’an',
      'Today is 7 Etz’nab’',
    ]);
  });

  it('skips today once the daily is solved', async () => {
    const { store, services } = await launchWithReminder();
    const date = '2027-01-14';
    const { typeId, tier, id: variantId } = SAMPLE_VARIANT;
    store.dispatch(dailyAssigned({ date, typeId, tier, variantId }));
    store.dispatch(
      pieceSolved({ source: { kind: 'daily', date }, variant: SAMPLE_VARIANT, solvedAt: 0 }),
    );
    await waitForListeners();
    expect(services.notifications.scheduled[0].id).toBe('daily-2027-01-15');
  });

  it('extends the schedule on resume', async () => {
    const device = await launchWithReminder();
    await device.resumeAfter(10 * DAY_MS);
    expect(device.services.notifications.scheduled.at(-1)?.id).toBe('daily-2027-02-06');
  });

  it('follows a change of language', async () => {
    const { store, services } = await launchWithReminder();
    store.dispatch(settingsChanged({ locale: 'bg' }));
    await waitForListeners();
    expect(services.notifications.scheduled[0].title).toBe('Днес е 6 Kab’an');
  });

  it('is cancelled when the player deletes their data', async () => {
    const { store, services } = await launchWithReminder();
    await store.dispatch(clearSavedState());
    await waitForListeners();
    expect(services.notifications.scheduled).toEqual([]);
  });

  it('starts once the permission is granted in the system settings', async () => {
    const device = await launchWithReminder('denied');
    const { notifications } = device.services;
    expect(notifications.scheduled).toEqual([]);
    notifications.permissionStatus = 'granted';
    await device.resumeAfter(0);
    expect(notifications.scheduled).toHaveLength(14);
  });

  it('ends on the latest setting when an earlier rebuild is slow', async () => {
    const { store, services } = await launchWithReminder();
    const { notifications } = services;
    jest.spyOn(notifications, 'replaceScheduled').mockImplementationOnce(async (scheduled) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      notifications.scheduled = scheduled;
    });
    store.dispatch(settingsChanged({ reminderTime: '21:00' }));
    await waitForListeners();
    store.dispatch(settingsChanged({ reminderTime: null }));
    await jest.advanceTimersByTimeAsync(1000);
    expect(notifications.scheduled).toEqual([]);
  });
});
