import { openBackupEventSocket } from './backupEventSocket';

const EVENTS_URL = 'wss://api.example.com/backup/events';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onerror?: () => void;
  onclose?: () => void;
  readonly send = jest.fn();
  readonly close = jest.fn(() => this.onclose?.());
  readonly url: string;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }
}

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  unsubscribe = openBackupEventSocket(EVENTS_URL, 'token-1', listener);
});
afterEach(() => jest.useRealTimers());

test('sends the token in the first message, not in the URL', () => {
  sockets[0].onopen?.();

  expect(sockets[0].url).toBe(EVENTS_URL);
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('reconnects once after an error followed by a close', () => {
  sockets[0].onerror?.();
  sockets[0].onclose?.();
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

test('doubles the delay after each failed connection', () => {
  sockets[0].onclose?.();
  jest.advanceTimersByTime(1_000);
  sockets[1].onclose?.();

  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('cancels a pending reconnection when unsubscribed', () => {
  sockets[0].onclose?.();
  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test.each(['accountDeleted', 'sessionExpired'])('does not reconnect after %s', (type) => {
  sockets[0].onmessage?.({ data: JSON.stringify({ type }) });
  sockets[0].onclose?.();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test.each(['{', '{"type":"addedLater"}'])('ignores the message %s', (data) => {
  sockets[0].onmessage?.({ data });

  expect(listener).not.toHaveBeenCalled();
});
