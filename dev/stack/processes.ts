import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_ROOT } from './paths';

type CleanupTask = () => unknown;

const cleanupTasks: CleanupTask[] = [];
let isExiting = false;

/** Registers work that `runScript` does before the process exits, in reverse order of registration. */
export function registerCleanup(task: CleanupTask): void {
  cleanupTasks.unshift(task);
}

async function exitAfterCleanup(): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (const runTask of cleanupTasks) await runTask();
  process.exit();
}

/** Runs a command's main function. An error becomes one line and exit code 1; Ctrl-C stops what it started. */
export function runScript(runMain: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, exitAfterCleanup);
  void runMain()
    .catch((error: Error) => {
      if (!isExiting) console.error(error.message);
      process.exitCode = 1;
    })
    .finally(exitAfterCleanup);
}

/** Starts a child process that is interrupted and awaited at exit. */
export function startProcess(command: string, commandArguments: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, commandArguments, { cwd: REPOSITORY_ROOT, stdio: 'inherit', ...options });
  registerCleanup(async () => {
    if (child.kill('SIGINT')) await once(child, 'exit');
  });
  return child;
}

/** Runs a child process to completion and throws when it fails. */
export async function runProcess(command: string, commandArguments: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, commandArguments, options), 'exit');
  if (exitCode !== 0) throw new Error(`"${command} ${commandArguments.join(' ')}" exited with code ${exitCode}`);
}
