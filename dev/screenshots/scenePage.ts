import type { Browser } from '@playwright/test';

import { watchPageFailures } from '../preview/watchPageFailures';
import { DEVICES, type Variant } from './variants';

/** Time for layout, transitions and map tiles after a change. */
const SETTLE_DELAY_MS = 700;
const PAGE_TIMEOUT_MS = 120_000;

/** One page plays many scenes: a reload resets all state and reuses the compiled bundle. */
export async function openScenePage(
  browser: Browser,
  sceneUrl: string,
  deviceScaleFactor = 1,
) {
  const context = await browser.newContext({
    deviceScaleFactor,
    timezoneId: 'America/Los_Angeles',
  });
  context.setDefaultTimeout(PAGE_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);

  async function applyDevice(device: Variant['device']) {
    const { width, height, insets } = DEVICES[device];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  return {
    page,
    takeFailures: watchPageFailures(page),
    async playScene(sceneName: string) {
      await page.goto(sceneUrl);
      await applyDevice('phone');
      await page.evaluate(name => window.scenePage.playScene(name), sceneName);
    },
    async applyVariant({ device, ...appearance }: Variant) {
      await applyDevice(device);
      await page.evaluate(
        value => window.scenePage.setAppearance(value),
        appearance,
      );
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.waitForFunction(
        () => !document.querySelector('[data-map-loading]'),
      );
    },
  };
}

export type ScenePage = Awaited<ReturnType<typeof openScenePage>>;
