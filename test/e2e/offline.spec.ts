import { expect, type Page } from '@playwright/test';

import { SCENARIOS } from '../../dev/simulator/scenarios';
import { openOnboardedApp, openTab, pressButton } from './appActions';
import { test } from './fixtures';

const TERRAIN_CLEARANCE_TEXT = /ft below (in [\d.]+ NM|now)/;
const READY_REGION_TEXT = /^Ready · /;

async function downloadRegion(page: Page) {
  await openTab(page, 'AHRS');
  await pressButton(page, 'Download an offline map');
  await pressButton(page, 'Download this area');
  await pressButton(page, 'Download');
  await page.getByText(READY_REGION_TEXT).waitFor();
}

test.beforeEach(async ({ page, receiver }) => {
  await openOnboardedApp(page);
  receiver.playScenario(SCENARIOS.default);
  await downloadRegion(page);
});

test('a downloaded region supplies terrain to the AHRS tab', async ({
  page,
}) => {
  await pressButton(page, 'Back');

  await expect(page.getByText(TERRAIN_CLEARANCE_TEXT)).toBeVisible();
});

test('a downloaded region still supplies terrain after a reload', async ({
  page,
}) => {
  await page.reload();
  await openTab(page, 'AHRS');

  await expect(page.getByText(TERRAIN_CLEARANCE_TEXT)).toBeVisible();
});
