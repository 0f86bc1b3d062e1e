import {
  createFailure,
  createSuccess,
  REQUEST_TIMEOUT_MS,
  type Api,
  type ApiFailure,
  type ApiResult,
} from '../../src/services/api/api';
import { FakeServer } from './fakeServer';

/** One device's network conditions. Assign to a field at any time. */
export interface FakeApiSwitches {
  /** A delay of 10,000 ms or more ends in a `timeout` failure. */
  delayMs: number;
  /** Requests fail with `offline`, and backup events are dropped. */
  isOffline: boolean;
  /** Requests fail with this failure, and change nothing on the server. */
  refusal: ApiFailure | null;
  /** The server applies each request, but the caller gets a `timeout` failure. */
  isReplyLost: boolean;
}

export interface FakeApi extends Api {
  readonly server: FakeServer;
  readonly switches: FakeApiSwitches;
}

/** Creates one device's client. For a second device, pass the first one's `server`. */
export function createFakeApi(server: FakeServer = new FakeServer()): FakeApi {
  const switches: FakeApiSwitches = {
    delayMs: 0,
    isOffline: false,
    refusal: null,
    isReplyLost: false,
  };

  async function sendRequest<Value>(handle: () => ApiResult<Value>): Promise<ApiResult<Value>> {
    const { delayMs, isOffline, refusal, isReplyLost } = switches;
    if (isOffline) return createFailure('offline');
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)));
    }
    if (delayMs >= REQUEST_TIMEOUT_MS) return createFailure('timeout');
    if (refusal) return { ok: false, failure: refusal };
    const result = handle();
    return isReplyLost ? createFailure('timeout') : result;
  }

  return {
    server,
    switches,
    requestCode: ({ email }) => sendRequest(() => server.requestCode(email)),
    verifyCode: ({ email, code }) => sendRequest(() => server.verifyCode(email, code)),
    signInWithPlatform: (credential) => sendRequest(() => server.signInWithPlatform(credential)),
    signOut: (token) => sendRequest(() => server.signOut(token)),
    getBackup: (token) => sendRequest(() => server.getBackup(token)),
    putBackup: (token, upload) => sendRequest(() => server.putBackup(token, upload)),
    subscribeToBackupEvents: (token, listener) =>
      server.subscribe(token, (event) => {
        if (!switches.isOffline) listener(event);
      }),
    deleteAccount: (token) => sendRequest(() => server.deleteAccount(token)),
    getActSchedule: () => sendRequest(() => createSuccess([...server.actSchedule])),
    reportEvent: (name) =>
      sendRequest(() => {
        server.reportedEvents.push(name);
        return createSuccess(null);
      }),
  };
}
