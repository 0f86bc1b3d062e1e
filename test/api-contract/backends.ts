import { WebSocket } from 'ws';

import { createFakeApi } from '../../dev/api/fakeApi';
import { FakeServer, type PlatformIdentity } from '../../dev/api/fakeServer';
import { requestCredential } from '../../dev/server/issuerClient';
import { startServer } from '../../e2e/support/startServer';
import type { ActOpening, Api, PlatformCredential } from '../../src/services/api/api';
import { createHttpApi } from '../../src/services/api/httpApi';

/** An `Api` with the parts around it that a test operates: the mailbox and the provider. */
export interface Backend {
  api: Api;
  readCode(email: string): Promise<string>;
  issueCredential(identity: PlatformIdentity): Promise<PlatformCredential>;
  stop(): Promise<void>;
}

export async function startFakeBackend(actSchedule: ActOpening[]): Promise<Backend> {
  const server = new FakeServer({ actSchedule });
  return {
    api: createFakeApi(server),
    readCode: async (email) => server.getSentCode(email),
    issueCredential: async (identity) => server.issueCredential(identity),
    stop: async () => server.expireSessions(),
  };
}

export async function startRealBackend(actSchedule: ActOpening[]): Promise<Backend> {
  // React Native has a global WebSocket; Node 20 does not.
  Object.assign(globalThis, { WebSocket });
  const server = await startServer({ actSchedule });
  return {
    api: createHttpApi(server.apiUrl),
    readCode: server.readCode,
    issueCredential: (identity) => requestCredential(server.issuerUrl, identity),
    stop: server.stop,
  };
}
