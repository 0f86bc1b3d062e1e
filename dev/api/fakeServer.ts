import {
  createFailure,
  createSuccess,
  type AccountDetails,
  type ActOpening,
  type ApiResult,
  type AuthSession,
  type BackupEvent,
  type BackupReceipt,
  type BackupUpload,
  type CloudBackup,
  type MonitoringEventName,
  type PlatformCredential,
  type PlatformProvider,
} from '../../src/services/api/api';
import { FakeCodeStore } from './fakeCodeStore';

const MAX_BACKUP_BYTES = 5 * 1024 * 1024;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export interface PlatformIdentity {
  provider: PlatformProvider;
  subject: string;
  email?: string;
}

export interface FakeServerOptions {
  getNow?: () => number;
  actSchedule?: ActOpening[];
  /** Called with each sign-in code, in place of the e-mail. */
  onCodeSent?: (email: string, code: string) => void;
}

interface Account extends AccountDetails {
  identityKeys: string[];
  backup: CloudBackup | null;
}

interface Subscription {
  token: string;
  listener: (event: BackupEvent) => void;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** The server's state and rules, in memory. Simulated devices share one through `createFakeApi`. */
export class FakeServer {
  actSchedule: ActOpening[];
  readonly reportedEvents: MonitoringEventName[] = [];

  private readonly getNow: () => number;
  private readonly codeStore = new FakeCodeStore();
  private readonly sentCodes = new Map<string, string>();
  private readonly identitiesByIdToken = new Map<string, PlatformIdentity>();
  private readonly accountsByToken = new Map<string, Account>();
  private readonly subscriptions = new Set<Subscription>();
  private accounts: Account[] = [];
  private idCount = 0;

  constructor(private readonly options: FakeServerOptions = {}) {
    this.getNow = options.getNow ?? Date.now;
    this.actSchedule = options.actSchedule ?? [];
  }

  /** Returns the last code sent to `email`. */
  getSentCode(email: string): string {
    const code = this.sentCodes.get(normalizeEmail(email));
    if (code === undefined) throw new Error(`No sign-in code was sent to ${email}.`);
    return code;
  }

  getStoredBackup(email: string): CloudBackup | null {
    return cloneJson(this.findAccount(normalizeEmail(email))?.backup ?? null);
  }

  /** Acts as the provider: returns a credential that `signInWithPlatform` accepts once. */
  issueCredential(identity: PlatformIdentity): PlatformCredential {
    const idToken = this.createId('id-token');
    this.identitiesByIdToken.set(idToken, identity);
    return { provider: identity.provider, idToken, nonce: this.createId('nonce') };
  }

  /** Signs `email` in without a code, to arrange a test. */
  createSession(email: string): AuthSession {
    const address = normalizeEmail(email);
    return this.startSession(this.findAccount(address) ?? this.createAccount(address));
  }

  expireSessions(): void {
    for (const token of [...this.accountsByToken.keys()]) this.signOut(token);
  }

  requestCode(email: string): ApiResult<null> {
    const address = normalizeEmail(email);
    if (!EMAIL_PATTERN.test(address)) return createFailure('invalidEmail');
    const result = this.codeStore.issueCode(address, this.getNow());
    if (!result.ok) return result;
    this.sentCodes.set(address, result.value);
    this.options.onCodeSent?.(address, result.value);
    return createSuccess(null);
  }

  verifyCode(email: string, code: string): ApiResult<AuthSession> {
    const address = normalizeEmail(email);
    const digits = code.replace(/\s/g, '');
    if (!EMAIL_PATTERN.test(address)) return createFailure('invalidEmail');
    if (!/^\d{6}$/.test(digits)) return createFailure('invalidRequest');
    const result = this.codeStore.consumeCode(address, digits, this.getNow());
    return result.ok ? createSuccess(this.createSession(address)) : result;
  }

  signInWithPlatform({ provider, idToken }: PlatformCredential): ApiResult<AuthSession> {
    const identity = this.identitiesByIdToken.get(idToken);
    if (identity?.provider !== provider) return createFailure('invalidIdToken');
    this.identitiesByIdToken.delete(idToken);

    const identityKey = `${provider}:${identity.subject}`;
    let account = this.accounts.find(({ identityKeys }) => identityKeys.includes(identityKey));
    if (!account) {
      const address = normalizeEmail(identity.email ?? '');
      const isAuthoritative = provider === 'apple' ? !!address : address.endsWith('@gmail.com');
      account = isAuthoritative
        ? (this.findAccount(address) ?? this.createAccount(address))
        : this.createAccount(null);
      account.identityKeys.push(identityKey);
    }
    return createSuccess(this.startSession(account));
  }

  signOut(token: string): ApiResult<null> {
    if (!this.accountsByToken.has(token)) return createFailure('sessionExpired');
    this.publish({ type: 'sessionExpired' }, [token]);
    this.accountsByToken.delete(token);
    return createSuccess(null);
  }

  getBackup(token: string): ApiResult<CloudBackup | null> {
    const account = this.accountsByToken.get(token);
    return account ? createSuccess(cloneJson(account.backup)) : createFailure('sessionExpired');
  }

  putBackup(token: string, upload: BackupUpload): ApiResult<BackupReceipt> {
    const { payload, schemaVersion, baseRevision } = upload;
    const account = this.accountsByToken.get(token);
    if (!account) return createFailure('sessionExpired');
    if (JSON.stringify(payload).length > MAX_BACKUP_BYTES) return createFailure('payloadTooLarge');
    if (schemaVersion < (account.backup?.schemaVersion ?? 0)) return createFailure('newerSchema');
    if (baseRevision !== (account.backup?.revision ?? null)) {
      return createFailure('revisionMismatch');
    }
    const receipt = { revision: this.createId('revision'), updatedAt: this.getNow() };
    account.backup = { ...receipt, payload: cloneJson(payload), schemaVersion };
    const otherTokens = this.getTokens(account).filter((other) => other !== token);
    this.publish({ type: 'backupChanged', revision: receipt.revision }, otherTokens);
    return createSuccess(receipt);
  }

  deleteAccount(token: string): ApiResult<null> {
    const account = this.accountsByToken.get(token);
    if (!account) return createFailure('sessionExpired');
    const tokens = this.getTokens(account);
    const otherTokens = tokens.filter((other) => other !== token);
    this.publish({ type: 'accountDeleted' }, otherTokens);
    for (const accountToken of tokens) this.accountsByToken.delete(accountToken);
    this.accounts = this.accounts.filter((other) => other !== account);
    if (account.email !== null) this.codeStore.deleteCode(account.email);
    return createSuccess(null);
  }

  subscribe(token: string, listener: (event: BackupEvent) => void): () => void {
    const subscription = { token, listener };
    const account = this.accountsByToken.get(token);
    this.subscriptions.add(subscription);
    this.deliver(
      subscription,
      account
        ? { type: 'connected', revision: account.backup?.revision ?? null }
        : { type: 'sessionExpired' },
    );
    return () => void this.subscriptions.delete(subscription);
  }

  private publish(event: BackupEvent, tokens: string[]): void {
    for (const subscription of this.subscriptions) {
      if (tokens.includes(subscription.token)) this.deliver(subscription, event);
    }
  }

  /** Delivers asynchronously, as a socket does. */
  private deliver(subscription: Subscription, event: BackupEvent): void {
    void Promise.resolve().then(() => {
      if (this.subscriptions.has(subscription)) subscription.listener(event);
    });
  }

  private getTokens(account: Account): string[] {
    return [...this.accountsByToken.keys()].filter(
      (token) => this.accountsByToken.get(token) === account,
    );
  }

  private findAccount(email: string): Account | undefined {
    return this.accounts.find((account) => account.email === email);
  }

  private createAccount(email: string | null): Account {
    const account = { id: this.createId('account'), email, identityKeys: [], backup: null };
    this.accounts.push(account);
    return account;
  }

  private startSession(account: Account): AuthSession {
    const token = this.createId('session');
    this.accountsByToken.set(token, account);
    return { token, account: { id: account.id, email: account.email } };
  }

  private createId(prefix: string): string {
    this.idCount += 1;
    return `${prefix}-${this.idCount}`;
  }
}
