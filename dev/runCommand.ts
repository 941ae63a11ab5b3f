import { getErrorMessage } from '../src/shared/utils/getErrorMessage';

/** Runs a command-line tool. A rejection becomes a message on stderr and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch(error => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
