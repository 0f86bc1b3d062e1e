export const REQUEST_TIMEOUT_MS = 10_000;

/** The server as the app sees it. No method rejects: every failure is an `ApiFailure` result. */
export interface Api {
  /** Sends a sign-in code to `email`, written in `language` (en, de, es, fr or bg). */
  requestCode(request: { email: string; language: string }): Promise<ApiResult<null>>;
  verifyCode(request: { email: string; code: string }): Promise<ApiResult<AuthSession>>;
  signInWithPlatform(credential: PlatformCredential): Promise<ApiResult<AuthSession>>;
  /** Revokes the session that `token` names. */
  signOut(token: string): Promise<ApiResult<null>>;
  /** The value is null when the account has no backup. */
  getBackup(token: string): Promise<ApiResult<CloudBackup | null>>;
  putBackup(token: string, upload: BackupUpload): Promise<ApiResult<BackupReceipt>>;
  /**
   * Reports changes made through the account's other sessions until the returned function is
   * called. It reconnects by itself, and stops after `accountDeleted` or `sessionExpired`.
   */
  subscribeToBackupEvents(token: string, listener: (event: BackupEvent) => void): () => void;
  deleteAccount(token: string): Promise<ApiResult<null>>;
  /** Lists only the acts that have a date. */
  getActSchedule(): Promise<ApiResult<ActOpening[]>>;
  reportEvent(name: MonitoringEventName): Promise<ApiResult<null>>;
}

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export type ApiFailure =
  | { code: 'rateLimited'; retryAfterSeconds: number }
  | { code: Exclude<ApiFailureCode, 'rateLimited'> };

export type ApiFailureCode =
  /** No response arrived. The server may still have applied the request. */
  | 'offline'
  /** No response arrived within the timeout. The server may still have applied the request. */
  | 'timeout'
  | 'rateLimited'
  /** A 5xx status, or a response that is not from this API. */
  | 'serverError'
  | 'invalidRequest'
  | 'invalidEmail'
  /** The server could not send the e-mail. */
  | 'mailUnavailable'
  /** The code does not match. The player can try again. */
  | 'wrongCode'
  /** The address has no usable code: it expired, was used or had 5 attempts. Request a new one. */
  | 'codeExpired'
  | 'invalidIdToken'
  /** The server has no settings for this provider, or cannot reach it. */
  | 'providerUnavailable'
  /** The session token is expired, revoked or invalid. */
  | 'sessionExpired'
  /** The stored revision is not `baseRevision`. */
  | 'revisionMismatch'
  /** The stored backup has a higher `schemaVersion`. Takes precedence over `revisionMismatch`. */
  | 'newerSchema'
  | 'payloadTooLarge';

export type PlatformProvider = 'apple' | 'google';

export interface PlatformCredential {
  provider: PlatformProvider;
  idToken: string;
  /**
   * The random value whose SHA-256 digest, in lowercase hexadecimal, was given to the provider as
   * the nonce. Required for Apple. A Google token without a nonce is accepted once.
   */
  nonce?: string;
  /** Apple's authorization code, with which the server revokes access after a deletion. */
  authorizationCode?: string;
}

export interface AuthSession {
  token: string;
  account: AccountDetails;
}

export interface AccountDetails {
  id: string;
  /** Null for a platform account whose provider does not vouch for an address. */
  email: string | null;
}

/** A JSON object. The server stores it without reading its fields. */
export type BackupPayload = Record<string, unknown>;

export interface BackupUpload {
  payload: BackupPayload;
  schemaVersion: number;
  /** The last revision this device has seen, or null if it expects no backup to exist. */
  baseRevision: string | null;
}

export interface BackupReceipt {
  /** Opaque, and never reused. */
  revision: string;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export interface CloudBackup extends BackupReceipt {
  payload: BackupPayload;
  schemaVersion: number;
}

export type BackupEvent =
  /** Sent on each connection with the stored revision, so a change while offline is not missed. */
  | { type: 'connected'; revision: string | null }
  | { type: 'backupChanged'; revision: string }
  | { type: 'accountDeleted' }
  | { type: 'sessionExpired' };

export interface ActOpening {
  act: number;
  /** Epoch milliseconds. */
  opensAt: number;
}

export type MonitoringEventName =
  'variantReused' | 'recordUnreadable' | 'recordWriteFailed' | 'renderError';

export function createSuccess<Value>(value: Value): ApiResult<Value> {
  return { ok: true, value };
}

export function createFailure(code: Exclude<ApiFailureCode, 'rateLimited'>): ApiResult<never> {
  return { ok: false, failure: { code } };
}

export function createRateLimitFailure(retryAfterSeconds: number): ApiResult<never> {
  return { ok: false, failure: { code: 'rateLimited', retryAfterSeconds } };
}
