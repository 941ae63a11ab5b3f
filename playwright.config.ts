import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/preview/findChromium';
import {
  E2E_BASE_URL,
  E2E_HTTP_PORT,
  E2E_UDP_PORT,
} from './test/e2e/environment';

export default defineConfig({
  testDir: 'test/e2e',
  projects: [
    // Every preview page receives every datagram, so these cannot run in parallel.
    { name: 'preview', testIgnore: 'scenes.spec.ts', workers: 1 },
    { name: 'scene-build', testMatch: 'scenes.setup.ts' },
    {
      name: 'scenes',
      testMatch: 'scenes.spec.ts',
      dependencies: ['scene-build'],
      fullyParallel: true,
    },
  ],
  // The first page load waits for Vite to fill its cache.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: E2E_BASE_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run -s dev -- --listen --port ${E2E_HTTP_PORT} --udp-port ${E2E_UDP_PORT}`,
    url: E2E_BASE_URL,
    timeout: 120_000,
  },
});
