import { FakeServer } from '../../dev/api/fakeServer';
import {
  disconnectDevice,
  reconnectDevice,
  startDevice,
  waitUntilIdle,
} from '../../test/backupDevices';
import { loadTestStore } from '../../test/createTestStore';
import { appStarted } from '../state/clockSlice';
import { selectActOpensAt } from './actScheduleSlice';

const OPENS_AT = Date.UTC(2027, 2, 1);

function createServer(): FakeServer {
  return new FakeServer({ actSchedule: [{ act: 3, opensAt: OPENS_AT }] });
}

it('fetches the schedule on launch', async () => {
  const { store } = await startDevice(createServer());
  expect(selectActOpensAt(store.getState(), 3)).toBe(OPENS_AT);
});

it('has no date for an act that the schedule omits', async () => {
  const { store } = await startDevice(createServer());
  expect(selectActOpensAt(store.getState(), 4)).toBeUndefined();
});

it('fetches a changed date on resume', async () => {
  const server = createServer();
  const device = await startDevice(server);
  server.actSchedule = [{ act: 3, opensAt: OPENS_AT + 1 }];
  await reconnectDevice(device);
  expect(selectActOpensAt(device.store.getState(), 3)).toBe(OPENS_AT + 1);
});

it('uses the cached schedule on an offline launch', async () => {
  const device = await startDevice(createServer());
  disconnectDevice(device);
  const store = await loadTestStore(device.services);
  store.dispatch(appStarted({ now: device.services.clock.getNow() }));
  await waitUntilIdle();
  expect(selectActOpensAt(store.getState(), 3)).toBe(OPENS_AT);
});
