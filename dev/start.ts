/** `npm run dev`: starts the server, its worker, their stand-ins and Expo. Arguments go to Expo. */
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import type { ActOpening } from '../src/services/api/api';
import { DAY_MS } from '../src/services/timeUnits';
import { LOOPBACK_HOST } from './server/listen';
import { startLocalBackend } from './server/localBackend';
import { selectNetworkAddress } from './server/networkAddress';
import { stopProcess } from './server/serverCli';

const DATA_DIRECTORY = path.join(__dirname, '.data');
const DEFAULT_API_PORT = 8000;

/** The key is stored so that sessions survive a restart. */
function loadSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(keyPath)) writeFileSync(keyPath, randomBytes(32).toString('hex'));
  return readFileSync(keyPath, 'utf8');
}

/** Only a new database is seeded, so that dates set with `set-act` survive a restart. */
function getSeedActSchedule(): ActOpening[] {
  if (existsSync(path.join(DATA_DIRECTORY, 'daystone.sqlite3'))) return [];
  return [
    { act: 3, opensAt: Date.now() + 12 * DAY_MS },
    { act: 4, opensAt: Date.now() + 40 * DAY_MS },
  ];
}

/** Expo inherits the terminal, which its keys and its QR code need. */
function spawnExpo(apiUrl: string, issuerUrl: string): ChildProcess {
  const args = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
  return spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_DEV_ISSUER_URL: issuerUrl },
  });
}

async function waitForExitCode(child: ChildProcess): Promise<number> {
  await once(child, 'exit');
  return child.exitCode ?? 0;
}

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
  });
}

async function runDevEnvironment(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const address = process.env.DEV_HOST ?? selectNetworkAddress(networkInterfaces());
  const backend = await startLocalBackend({
    host: address === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
    apiPort: Number(process.env.DEV_API_PORT ?? DEFAULT_API_PORT),
    smtpPort: 0,
    issuerPort: 0,
    dataDirectory: DATA_DIRECTORY,
    secretKey: loadSecretKey(),
    actSchedule: getSeedActSchedule(),
    onCode: (recipient, code) => console.log(`\nSign-in code for ${recipient}: ${code}\n`),
  });
  const apiUrl = `http://${address}:${backend.apiPort}`;
  console.log(`The server is at ${apiUrl}. Sign-in codes are printed here.`);

  const worker = backend.serverCli.spawnCommand('worker');
  const expo = spawnExpo(apiUrl, `http://${address}:${backend.issuerPort}`);

  // Expo reads Ctrl-C as a key and exits, so the exit of any process stops the others.
  const exitCodes = [backend.serverProcess, worker, expo].map(waitForExitCode);
  process.exitCode = await Promise.race([stopSignal, ...exitCodes]);
  await Promise.all([stopProcess(expo), stopProcess(worker), backend.stop()]);
}

runDevEnvironment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
