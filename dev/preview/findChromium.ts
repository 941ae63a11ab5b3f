import which from 'which';

import { LOOPBACK_HOST } from '../simulator/udp';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutablePath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH or put one of ${COMMAND_NAMES.join(
        ', ',
      )} on PATH`,
    );
  }
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findExecutablePath(),
    args: [
      // The map stand-in needs WebGL, also on a machine without a GPU.
      '--enable-unsafe-swiftshader',
      // Blocks external requests. Playwright's request routing would disable the HTTP cache.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}
