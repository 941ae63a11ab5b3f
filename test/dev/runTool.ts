import { execFile } from 'node:child_process';

/** Runs a command-line tool in dev/ to its end. */
export function runTool(scriptPath, ...args) {
  return new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      { maxBuffer: Infinity },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );
}
