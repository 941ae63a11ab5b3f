import { readFileSync, writeFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { buildBayTour } from '../../dev/standins/sampleFlights';
import { buildBackup } from '../support/backupFiles';
import {
  downloadFile,
  getButton,
  openOnboardedApp,
  openTab,
  pressButton,
} from './appActions';
import { test } from './fixtures';

const FLIGHT = buildBayTour();
const FLIGHT_ROW_NAME = /^KHAF to KAPC/;

async function mergeBackup(page: Page, filePath: string) {
  await pressButton(page, 'Settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import backup'),
  ]);
  await chooser.setFiles(filePath);
  await pressButton(page, 'Merge');
  await page.getByText('Backup imported').waitFor();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
}

test.beforeEach(async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('backup.json');
  writeFileSync(filePath, JSON.stringify(buildBackup([FLIGHT])));
  await openOnboardedApp(page);
  await openTab(page, 'Logbook');
  await mergeBackup(page, filePath);
});

test('the logbook survives a reload', async ({ page }) => {
  await page.reload();
  await openTab(page, 'Logbook');

  await expect(getButton(page, FLIGHT_ROW_NAME)).toBeVisible();
});

test('a shared GPX file has each track point of the flight', async ({
  page,
}) => {
  await pressButton(page, FLIGHT_ROW_NAME);
  await pressButton(page, 'Share flight');

  const gpx = readFileSync(await downloadFile(page, /^GPX/), 'utf8');

  expect(gpx.match(/<trkpt /g)).toHaveLength(FLIGHT.points.length);
});

test('an exported backup restores a deleted flight', async ({ page }) => {
  await pressButton(page, 'Settings');
  const backupPath = await downloadFile(page, 'Export backup');
  await pressButton(page, 'Back');
  await pressButton(page, FLIGHT_ROW_NAME);
  await pressButton(page, 'Delete flight');
  await pressButton(page, 'Delete');
  await page.getByText('No flights yet').waitFor();

  await mergeBackup(page, backupPath);

  await expect(getButton(page, FLIGHT_ROW_NAME)).toBeVisible();
});
