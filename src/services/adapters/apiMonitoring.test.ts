import { createFakeApi } from '../../../dev/api/fakeApi';
import { createApiMonitoring } from './apiMonitoring';

afterEach(() => jest.restoreAllMocks());

it('sends each event name once', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const api = createFakeApi();
  const monitoring = createApiMonitoring(api);

  monitoring.reportEvent('recordUnreadable', { storageKey: 'save/0/wallet' });
  monitoring.reportEvent('recordUnreadable', { storageKey: 'save/0/settings' });
  monitoring.reportEvent('renderError');

  expect(api.server.reportedEvents).toEqual(['recordUnreadable', 'renderError']);
});
