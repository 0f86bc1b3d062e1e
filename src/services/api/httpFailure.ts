import { AxiosError, isAxiosError } from 'axios';

import { createFailure, createRateLimitFailure, type ApiResult } from './api';
import type { components } from './schema.generated';

type ErrorCode = components['schemas']['ErrorCode'];

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The server's error codes that are also the app's failure codes. */
const SHARED_CODES = [
  'invalidRequest',
  'invalidEmail',
  'mailUnavailable',
  'wrongCode',
  'codeExpired',
  'invalidIdToken',
  'providerUnavailable',
  'sessionExpired',
  'revisionMismatch',
  'newerSchema',
  'payloadTooLarge',
] as const satisfies readonly ErrorCode[];

/** Returns undefined unless `error` is an error response of this API. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  if (!isAxiosError<Partial<components['schemas']['ErrorResponse']> | null>(error)) return;
  return error.response?.data?.code;
}

export function convertErrorToFailure(error: unknown): ApiResult<never> {
  if (!isAxiosError(error)) return createFailure('serverError');

  const { response } = error;
  if (!response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return createFailure(isTimeout ? 'timeout' : 'offline');
  }
  // A reverse proxy can send these two statuses itself, without a code in the body.
  if (response.status === 413) return createFailure('payloadTooLarge');
  if (response.status === 429) {
    const seconds = Number(response.headers['retry-after']);
    return createRateLimitFailure(seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS);
  }
  const errorCode = getErrorCode(error);
  return createFailure(SHARED_CODES.find((code) => code === errorCode) ?? 'serverError');
}
