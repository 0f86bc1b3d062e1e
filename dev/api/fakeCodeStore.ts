import {
  createFailure,
  createRateLimitFailure,
  createSuccess,
  type ApiResult,
} from '../../src/services/api/api';
import { HOUR_MS, MINUTE_MS } from '../../src/services/timeUnits';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LIMIT_WINDOW_MS = HOUR_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_ADDRESS = 5;
const MAX_FAILURES_PER_ADDRESS = 10;

interface SignInCode {
  code: string;
  expiresAt: number;
  remainingAttempts: number;
}

/** Counts occurrences per address in a fixed window. */
class WindowCounter {
  private readonly windows = new Map<string, { count: number; expiresAt: number }>();

  constructor(private readonly limit: number) {}

  increment(email: string, now: number): void {
    const window = this.windows.get(email);
    if (window && window.expiresAt > now) window.count += 1;
    else this.windows.set(email, { count: 1, expiresAt: now + LIMIT_WINDOW_MS });
  }

  /** Returns 0 while the count is below the limit. */
  getRetryAfterSeconds(email: string, now: number): number {
    const window = this.windows.get(email);
    if (!window || window.count < this.limit) return 0;
    return Math.max(0, Math.ceil((window.expiresAt - now) / 1000));
  }
}

/** Sign-in codes, with the real server's lifetime and per-address limits. */
export class FakeCodeStore {
  private readonly codes = new Map<string, SignInCode>();
  private readonly requests = new WindowCounter(MAX_REQUESTS_PER_ADDRESS);
  private readonly failures = new WindowCounter(MAX_FAILURES_PER_ADDRESS);

  issueCode(email: string, now: number): ApiResult<string> {
    const retryAfterSeconds = this.requests.getRetryAfterSeconds(email, now);
    if (retryAfterSeconds > 0) return createRateLimitFailure(retryAfterSeconds);
    this.requests.increment(email, now);
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    const expiresAt = now + CODE_LIFETIME_MS;
    this.codes.set(email, { code, expiresAt, remainingAttempts: MAX_ATTEMPTS_PER_CODE });
    return createSuccess(code);
  }

  consumeCode(email: string, code: string, now: number): ApiResult<null> {
    const retryAfterSeconds = this.failures.getRetryAfterSeconds(email, now);
    if (retryAfterSeconds > 0) return createRateLimitFailure(retryAfterSeconds);
    const stored = this.codes.get(email);
    if (!stored || stored.expiresAt <= now || stored.remainingAttempts === 0) {
      return createFailure('codeExpired');
    }
    if (stored.code !== code) {
      stored.remainingAttempts -= 1;
      this.failures.increment(email, now);
      return createFailure('wrongCode');
    }
    this.codes.delete(email);
    return createSuccess(null);
  }

  deleteCode(email: string): void {
    this.codes.delete(email);
  }
}
