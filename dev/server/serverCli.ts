import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STOP_TIMEOUT_MS = 8_000;

const runFile = promisify(execFile);

/** The server's command line, in the virtual environment that Poetry installed. */
export interface ServerCli {
  runCommand(...args: string[]): Promise<void>;
  spawnCommand(...args: string[]): ChildProcess;
}

export async function createServerCli(environment: Record<string, string>): Promise<ServerCli> {
  const python = await findPython();
  // A developer's own DAYSTONE_ settings, such as a production broker, must not apply here.
  const env = { ...process.env };
  for (const name of Object.keys(env)) {
    if (name.startsWith('DAYSTONE_')) delete env[name];
  }
  const options = { cwd: SERVER_DIRECTORY, env: { ...env, ...environment } };

  return {
    runCommand: async (...args) => {
      await runFile(python, ['-m', 'daystone_server', ...args], options);
    },
    spawnCommand: (...args) =>
      spawn(python, ['-m', 'daystone_server', ...args], {
        ...options,
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
  };
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Sends SIGTERM, then SIGKILL if `child` has not exited within the timeout. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

async function findPython(): Promise<string> {
  try {
    const args = ['env', 'info', '--executable'];
    const { stdout } = await runFile('poetry', args, { cwd: SERVER_DIRECTORY });
    return stdout.trim();
  } catch (cause) {
    const message = 'The server has no Python environment. Run `poetry -C server install`.';
    throw new Error(message, { cause });
  }
}
