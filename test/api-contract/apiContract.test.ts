import { randomUUID } from 'node:crypto';

import {
  createFailure,
  createSuccess,
  type ApiResult,
  type AuthSession,
  type BackupEvent,
  type BackupUpload,
} from '../../src/services/api/api';
import { startFakeBackend, startRealBackend, type Backend } from './backends';

const ACT_SCHEDULE = [{ act: 3, opensAt: Date.UTC(2030, 0, 15) }];
const UPLOAD: BackupUpload = {
  payload: { solvedDays: [0, 1], name: 'Ajaw ✦ Ден' },
  schemaVersion: 2,
  baseRevision: null,
};

function getValue<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new Error(`The request failed with ${result.failure.code}.`);
  return result.value;
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe.each([
  ['the fake API', startFakeBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  let api: Backend['api'];
  let email: string;
  const unsubscribeFunctions: (() => void)[] = [];

  beforeAll(async () => {
    backend = await startBackend(ACT_SCHEDULE);
    api = backend.api;
  });
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
  });
  afterEach(() => unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe()));
  afterAll(() => backend.stop());

  async function receiveCode(address = email): Promise<string> {
    getValue(await api.requestCode({ email: address, language: 'bg' }));
    return backend.readCode(address);
  }

  async function signIn(address = email): Promise<AuthSession> {
    return getValue(await api.verifyCode({ email: address, code: await receiveCode(address) }));
  }

  /** Subscribes, and returns a function that waits for the next event. */
  function subscribeToEvents(token: string): () => Promise<BackupEvent> {
    const events: BackupEvent[] = [];
    unsubscribeFunctions.push(api.subscribeToBackupEvents(token, (event) => events.push(event)));
    return async () => {
      while (events.length === 0) await new Promise((resolve) => setTimeout(resolve, 5));
      return events.splice(0, 1)[0];
    };
  }

  describe('sign-in by code', () => {
    test('ignores case and surrounding spaces in the address', async () => {
      const { account } = await signIn();

      expect((await signIn(`  ${email.toUpperCase()} `)).account).toEqual({ ...account, email });
    });

    test('accepts a code pasted with spaces', async () => {
      const code = [...(await receiveCode())].join(' ');

      expect((await api.verifyCode({ email, code })).ok).toBe(true);
    });

    test('rejects an invalid address', async () => {
      const result = await api.requestCode({ email: 'player', language: 'en' });

      expect(result).toEqual(createFailure('invalidEmail'));
    });

    test('rejects a wrong code', async () => {
      const code = getWrongCode(await receiveCode());

      expect(await api.verifyCode({ email, code })).toEqual(createFailure('wrongCode'));
    });

    test('rejects a used code', async () => {
      const code = await receiveCode();
      await api.verifyCode({ email, code });

      expect(await api.verifyCode({ email, code })).toEqual(createFailure('codeExpired'));
    });

    test('rejects the correct code after five wrong ones', async () => {
      const code = await receiveCode();
      for (let count = 0; count < 5; count++) {
        await api.verifyCode({ email, code: getWrongCode(code) });
      }

      expect(await api.verifyCode({ email, code })).toEqual(createFailure('codeExpired'));
    });

    test('rate-limits the sixth request for one address for an hour', async () => {
      for (let count = 0; count < 5; count++) await receiveCode();

      expect(await api.requestCode({ email, language: 'en' })).toEqual({
        ok: false,
        failure: { code: 'rateLimited', retryAfterSeconds: expect.closeTo(3600, -3) },
      });
    });
  });

  describe('platform sign-in', () => {
    test('joins an Apple identity to the account with its address', async () => {
      const { account } = await signIn();
      const credential = await backend.issueCredential({
        provider: 'apple',
        subject: email,
        email,
      });

      expect(getValue(await api.signInWithPlatform(credential)).account).toEqual(account);
    });

    test('gives a Google identity with a third-party address an account without one', async () => {
      const identity = { provider: 'google' as const, subject: email, email };
      const credential = await backend.issueCredential(identity);

      expect(getValue(await api.signInWithPlatform(credential)).account.email).toBeNull();
    });

    test('rejects a replayed credential', async () => {
      const credential = await backend.issueCredential({ provider: 'apple', subject: email });
      await api.signInWithPlatform(credential);

      expect(await api.signInWithPlatform(credential)).toEqual(createFailure('invalidIdToken'));
    });
  });

  describe('with a session', () => {
    let token: string;

    beforeEach(async () => {
      ({ token } = await signIn());
    });

    test('a second device reads the stored backup', async () => {
      const receipt = getValue(await api.putBackup(token, UPLOAD));

      expect(await api.getBackup((await signIn()).token)).toEqual(
        createSuccess({ ...receipt, payload: UPLOAD.payload, schemaVersion: 2 }),
      );
    });

    test('another user has no backup', async () => {
      await api.putBackup(token, UPLOAD);
      const other = await signIn(`other-${email}`);

      expect(await api.getBackup(other.token)).toEqual(createSuccess(null));
    });

    test('an upload based on the stored revision gets a new revision', async () => {
      const { revision } = getValue(await api.putBackup(token, UPLOAD));

      const receipt = getValue(await api.putBackup(token, { ...UPLOAD, baseRevision: revision }));

      expect(receipt.revision).not.toBe(revision);
    });

    test.each([null, 'stale'])(
      'an upload based on revision %s is rejected',
      async (baseRevision) => {
        await api.putBackup(token, UPLOAD);

        const result = await api.putBackup(token, { ...UPLOAD, baseRevision });

        expect(result).toEqual(createFailure('revisionMismatch'));
      },
    );

    test('an upload with a lower schema version is rejected', async () => {
      await api.putBackup(token, UPLOAD);

      const result = await api.putBackup(token, { ...UPLOAD, schemaVersion: 1 });

      expect(result).toEqual(createFailure('newerSchema'));
    });

    test('an upload over 5 MB is rejected', async () => {
      const payload = { text: 'x'.repeat(5 * 1024 * 1024) };

      const result = await api.putBackup(token, { ...UPLOAD, payload });

      expect(result).toEqual(createFailure('payloadTooLarge'));
    });

    test.each(['signOut', 'deleteAccount'] as const)('%s revokes the token', async (method) => {
      getValue(await api[method](token));

      expect(await api.getBackup(token)).toEqual(createFailure('sessionExpired'));
    });

    test('signing in after a deletion finds no backup', async () => {
      await api.putBackup(token, UPLOAD);
      await api.deleteAccount(token);

      expect(await api.getBackup((await signIn()).token)).toEqual(createSuccess(null));
    });

    test('a subscription starts with the stored revision', async () => {
      const { revision } = getValue(await api.putBackup(token, UPLOAD));

      expect(await subscribeToEvents(token)()).toEqual({ type: 'connected', revision });
    });

    test("a subscription reports another device's upload", async () => {
      const readEvent = subscribeToEvents((await signIn()).token);
      await readEvent();

      const { revision } = getValue(await api.putBackup(token, UPLOAD));

      expect(await readEvent()).toEqual({ type: 'backupChanged', revision });
    });

    test('a subscription reports a deletion on another device', async () => {
      const readEvent = subscribeToEvents((await signIn()).token);
      await readEvent();

      await api.deleteAccount(token);

      expect(await readEvent()).toEqual({ type: 'accountDeleted' });
    });

    test('a subscription reports a revoked token', async () => {
      await api.signOut(token);

      expect(await subscribeToEvents(token)()).toEqual({ type: 'sessionExpired' });
    });
  });

  test('returns the act schedule', async () => {
    expect(await api.getActSchedule()).toEqual(createSuccess(ACT_SCHEDULE));
  });

  test('accepts a monitoring event', async () => {
    expect(await api.reportEvent('variantReused')).toEqual(createSuccess(null));
  });
});
