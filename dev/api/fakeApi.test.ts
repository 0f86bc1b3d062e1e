import { createFailure, REQUEST_TIMEOUT_MS } from '../../src/services/api/api';
import { createFakeApi, type FakeApi } from './fakeApi';

const EMAIL = 'player@example.com';
const UPLOAD = { payload: { solvedDays: [0] }, schemaVersion: 1, baseRevision: null };

let api: FakeApi;
let token: string;

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi();
  ({ token } = api.server.createSession(EMAIL));
});
afterEach(() => jest.useRealTimers());

test('an offline upload does not reach the server', async () => {
  api.switches.isOffline = true;

  expect(await api.putBackup(token, UPLOAD)).toEqual(createFailure('offline'));
  expect(api.server.getStoredBackup(EMAIL)).toBeNull();
});

test('a refused upload changes nothing', async () => {
  api.switches.refusal = { code: 'serverError' };

  expect(await api.putBackup(token, UPLOAD)).toEqual(createFailure('serverError'));
  expect(api.server.getStoredBackup(EMAIL)).toBeNull();
});

test('an upload whose reply is lost is stored', async () => {
  api.switches.isReplyLost = true;

  expect(await api.putBackup(token, UPLOAD)).toEqual(createFailure('timeout'));
  expect(api.server.getStoredBackup(EMAIL)?.payload).toEqual(UPLOAD.payload);
});

test('a delay longer than the timeout fails at the timeout', async () => {
  api.switches.delayMs = 60_000;

  const result = api.getActSchedule();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toEqual(createFailure('timeout'));
});

test("one device's switches do not affect another", async () => {
  api.switches.isOffline = true;

  expect((await createFakeApi(api.server).getBackup(token)).ok).toBe(true);
});
