import { create as createAxios, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { createFailure, createSuccess, REQUEST_TIMEOUT_MS, type Api, type ApiResult } from './api';
import { openBackupEventSocket } from './backupEventSocket';
import { convertErrorToFailure, getErrorCode } from './httpFailure';
import {
  actScheduleSchema,
  authSessionSchema,
  backupReceiptSchema,
  cloudBackupSchema,
} from './responseSchemas';
import type { operations, paths } from './schema.generated';

type RequestBody<Name extends keyof operations> = operations[Name] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

interface ApiRequest extends AxiosRequestConfig {
  url: keyof paths;
}

/** Creates the client of the server at `baseUrl`, such as `https://api.example.com`. */
export function createHttpApi(baseUrl: string, timeoutMs: number = REQUEST_TIMEOUT_MS): Api {
  const client = createAxios({ baseURL: baseUrl, timeout: timeoutMs });
  const eventsUrl = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/backup/events`;

  async function requestValue<Value>(
    schema: z.ZodType<Value>,
    request: ApiRequest,
    handleError: (error: unknown) => ApiResult<Value> = convertErrorToFailure,
  ): Promise<ApiResult<Value>> {
    try {
      const response = await client.request(request);
      return createSuccess(schema.parse(response.data));
    } catch (error) {
      return handleError(error);
    }
  }

  async function requestNoContent(request: ApiRequest): Promise<ApiResult<null>> {
    try {
      const response = await client.request(request);
      // A captive portal's 200 must not count as, for example, a confirmed deletion.
      return response.status === 204 ? createSuccess(null) : createFailure('serverError');
    } catch (error) {
      return convertErrorToFailure(error);
    }
  }

  return {
    requestCode: ({ email, language }) =>
      requestNoContent({
        method: 'POST',
        url: '/auth/code/request',
        headers: { 'Accept-Language': language },
        data: { email } satisfies RequestBody<'requestCode'>,
      }),
    verifyCode: ({ email, code }) =>
      requestValue(authSessionSchema, {
        method: 'POST',
        url: '/auth/code/verify',
        data: { email, code } satisfies RequestBody<'verifyCode'>,
      }),
    signInWithPlatform: (credential) =>
      requestValue(authSessionSchema, {
        method: 'POST',
        url: '/auth/platform',
        data: credential satisfies RequestBody<'signInWithPlatform'>,
      }),
    signOut: (token) =>
      requestNoContent({ method: 'DELETE', url: '/auth/session', headers: getAuthHeader(token) }),
    getBackup: (token) =>
      requestValue(
        cloudBackupSchema.nullable(),
        { method: 'GET', url: '/backup', headers: getAuthHeader(token) },
        (error) =>
          getErrorCode(error) === 'backupNotFound'
            ? createSuccess(null)
            : convertErrorToFailure(error),
      ),
    putBackup: (token, { payload, schemaVersion, baseRevision }) =>
      requestValue(backupReceiptSchema, {
        method: 'PUT',
        url: '/backup',
        headers: { ...getAuthHeader(token), ...getPreconditionHeader(baseRevision) },
        data: { payload, schemaVersion } satisfies RequestBody<'putBackup'>,
      }),
    subscribeToBackupEvents: (token, listener) => openBackupEventSocket(eventsUrl, token, listener),
    deleteAccount: (token) =>
      requestNoContent({ method: 'DELETE', url: '/account', headers: getAuthHeader(token) }),
    getActSchedule: () => requestValue(actScheduleSchema, { method: 'GET', url: '/config/acts' }),
    reportEvent: (name) =>
      requestNoContent({
        method: 'POST',
        url: '/events',
        data: { name } satisfies RequestBody<'reportEvent'>,
      }),
  };
}

function getAuthHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function getPreconditionHeader(baseRevision: string | null): Record<string, string> {
  return baseRevision === null ? { 'If-None-Match': '*' } : { 'If-Match': `"${baseRevision}"` };
}
