import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { createRange } from '../src/engine/arrays';

/** Runs `scriptPath` once per argument, one process per core. Resolves to whether all succeeded. */
export async function runInProcesses(
  scriptPath: string,
  scriptArguments: readonly string[],
): Promise<boolean> {
  const pendingArguments = [...scriptArguments];
  let hasSucceeded = true;
  const runPendingProcesses = async (): Promise<void> => {
    for (let argument = pendingArguments.shift(); argument; argument = pendingArguments.shift()) {
      const [exitCode] = await once(fork(scriptPath, [argument]), 'exit');
      if (exitCode !== 0) hasSucceeded = false;
    }
  };
  await Promise.all(createRange(availableParallelism()).map(runPendingProcesses));
  return hasSucceeded;
}
