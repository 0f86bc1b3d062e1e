import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/server/listen';
import { startLocalBackend } from '../../dev/server/localBackend';
import type { ActOpening } from '../../src/services/api/api';

const CODE_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

export interface TestServerOptions {
  /** Each port defaults to a free one. */
  apiPort?: number;
  smtpPort?: number;
  issuerPort?: number;
  actSchedule?: ActOpening[];
}

export interface TestServer {
  apiUrl: string;
  issuerUrl: string;
  /** Waits for a code sent to `email` that has not been read yet, and returns the latest. */
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** Starts the real server, a mail catcher and a token issuer on loopback, with no data. */
export async function startServer(options: TestServerOptions = {}): Promise<TestServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'daystone-'));
  const unreadCodes = new Map<string, string>();
  const backend = await startLocalBackend({
    host: LOOPBACK_HOST,
    apiPort: options.apiPort ?? 0,
    smtpPort: options.smtpPort ?? 0,
    issuerPort: options.issuerPort ?? 0,
    dataDirectory,
    secretKey: randomBytes(32).toString('hex'),
    actSchedule: options.actSchedule ?? [],
    onCode: (recipient, code) => unreadCodes.set(recipient, code),
  });

  async function readCode(email: string): Promise<string> {
    const recipient = email.trim().toLowerCase();
    const deadline = Date.now() + CODE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const code = unreadCodes.get(recipient);
      if (code !== undefined) {
        unreadCodes.delete(recipient);
        return code;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    throw new Error(`No code was sent to ${recipient} within ${CODE_TIMEOUT_MS} ms.`);
  }

  return {
    apiUrl: `http://${LOOPBACK_HOST}:${backend.apiPort}`,
    issuerUrl: `http://${LOOPBACK_HOST}:${backend.issuerPort}`,
    readCode,
    stop: async () => {
      await backend.stop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
