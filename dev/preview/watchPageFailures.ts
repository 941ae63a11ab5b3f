import type { Page } from '@playwright/test';

import { LOOPBACK_HOST } from '../simulator/udp';

/** Returns a function that takes the page errors, console errors and external requests since its last call. */
export function watchPageFailures(page: Page): () => string[] {
  const failures: string[] = [];
  page.on('pageerror', error => failures.push(`Page error: ${error.message}`));
  page.on('console', message => {
    if (message.type() === 'error') {
      failures.push(`Console error: ${message.text()}`);
    }
  });
  page.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK_HOST) {
      failures.push(`External request: ${request.url()}`);
    }
  });
  return () => failures.splice(0);
}
