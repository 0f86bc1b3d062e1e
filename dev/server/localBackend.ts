import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ActOpening } from '../../src/services/api/api';
import { findFreePort, LOOPBACK_HOST } from './listen';
import { startMailCatcher } from './mailCatcher';
import { createServerCli, hasExited, stopProcess, type ServerCli } from './serverCli';
import { startTokenIssuer } from './tokenIssuer';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export interface LocalBackendOptions {
  /** The interface of the API and the token issuer: 127.0.0.1 or 0.0.0.0. */
  host: string;
  /** A port of 0 selects a free one. */
  apiPort: number;
  smtpPort: number;
  issuerPort: number;
  dataDirectory: string;
  secretKey: string;
  /** The act dates to store before the server starts. */
  actSchedule: ActOpening[];
  onCode: (recipient: string, code: string) => void;
}

export interface LocalBackend {
  apiPort: number;
  issuerPort: number;
  serverCli: ServerCli;
  serverProcess: ChildProcess;
  stop(): Promise<void>;
}

/** Migrates and starts the real server, with its settings pointed at local stand-ins. */
export async function startLocalBackend(options: LocalBackendOptions): Promise<LocalBackend> {
  const stopFunctions: (() => Promise<void>)[] = [];
  async function stopServices(): Promise<void> {
    for (const stopOne of stopFunctions.splice(0).reverse()) await stopOne();
  }

  try {
    const mailCatcher = await startMailCatcher(options.smtpPort, options.onCode);
    stopFunctions.push(mailCatcher.stop);
    const issuer = await startTokenIssuer(options.host, options.issuerPort);
    stopFunctions.push(issuer.stop);

    const serverCli = await createServerCli({
      ...issuer.serverEnvironment,
      DAYSTONE_DATA_DIRECTORY: options.dataDirectory,
      DAYSTONE_SECRET_KEY: options.secretKey,
      DAYSTONE_MAIL_SENDER: 'Daystone <daystone@example.com>',
      DAYSTONE_SMTP_HOST: LOOPBACK_HOST,
      DAYSTONE_SMTP_PORT: String(mailCatcher.port),
      DAYSTONE_SMTP_SECURITY: 'none',
      // The browser preview has another origin, and all local requests share one IP address.
      DAYSTONE_CORS_ORIGINS: '["*"]',
      DAYSTONE_CLIENT_REQUESTS_PER_HOUR: '10000',
    });
    await serverCli.runCommand('migrate');
    for (const { act, opensAt } of options.actSchedule) {
      await serverCli.runCommand('set-act', String(act), new Date(opensAt).toISOString());
    }

    const apiPort = await findFreePort(options.host, options.apiPort);
    const serverArgs = ['--host', options.host, '--port', String(apiPort)];
    const serverProcess = serverCli.spawnCommand('serve', ...serverArgs);
    stopFunctions.push(() => stopProcess(serverProcess));
    await waitUntilHealthy(serverProcess, apiPort);
    return { apiPort, issuerPort: issuer.port, serverCli, serverProcess, stop: stopServices };
  } catch (error) {
    await stopServices();
    throw error;
  }
}

async function waitUntilHealthy(serverProcess: ChildProcess, port: number): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited(serverProcess)) throw new Error('The server exited during start-up.');
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server did not answer on port ${port} within ${STARTUP_TIMEOUT_MS} ms.`);
}
