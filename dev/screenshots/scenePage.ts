import type { Page } from '@playwright/test';

import { DEVICES, type Variant } from './variants';

/** Time for layout, transitions and map tiles after a change. */
const SETTLE_DELAY_MS = 700;

export async function openScenePage(page: Page, baseUrl: string): Promise<void> {
  await page.goto(`${baseUrl}scene.html`, { timeout: 180_000 });
  await page.waitForFunction(() => 'scenePage' in window);
}

export async function applyVariant(page: Page, { device, ...appearance }: Variant): Promise<void> {
  const { width, height, insets } = DEVICES[device];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate(value => window.scenePage.setAppearance(value), appearance);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(() => !document.querySelector('[data-map-loading]'));
}
