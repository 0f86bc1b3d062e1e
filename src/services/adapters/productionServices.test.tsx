import { createProductionServices } from './productionServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));

describe.each([undefined, ''])('with apiUrl %p', (apiUrl) => {
  const { api } = createProductionServices({ apiUrl, googleWebClientId: undefined });

  it('a request fails as offline', async () => {
    expect(await api.getActSchedule()).toEqual({ ok: false, failure: { code: 'offline' } });
  });

  it('a subscription opens no socket', () => {
    const createSocket = jest.fn();
    Object.assign(globalThis, { WebSocket: createSocket });
    api.subscribeToBackupEvents('token', jest.fn());
    expect(createSocket).not.toHaveBeenCalled();
  });
});
