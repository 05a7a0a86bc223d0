import { getErrorMessage } from '@/domain/common/error-message';

/** Runs a command's main function. An error becomes its message on stderr and exit code 1. */
export function runCommand(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
