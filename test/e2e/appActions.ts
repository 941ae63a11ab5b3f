import type { Page } from '@playwright/test';

import { storeOnboardedSettings } from '../../dev/standins/onboardedSettings';

/** Role queries skip the screens that the navigator has covered. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the app as a pilot who has finished onboarding with N123AB. */
export async function openOnboardedApp(page: Page) {
  await storeOnboardedSettings({
    getItem: async () => null,
    async setItem(key, value) {
      // A reload keeps the settings that the test has saved since.
      await page.addInitScript(
        item => {
          window.localStorage[item.key] ??= item.value;
        },
        { key, value },
      );
    },
  });
  await page.goto('/');
  // The click lets the browser play sound.
  await openTab(page, 'Radar');
}

/** Presses a button that starts a download, and returns the path of the file. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download.path();
}
