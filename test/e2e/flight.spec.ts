import { expect } from '@playwright/test';

import { SCENARIOS } from '../../dev/simulator/scenarios';
import {
  getButton,
  openOnboardedApp,
  openTab,
  pressButton,
} from './appActions';
import { test } from './fixtures';

const TAB_NAMES = ['Radar', 'Map', 'AHRS', 'Weather', 'Calc', 'Logbook'];

/** Times in the default flight, before and after its landing at Palo Alto. */
const FINAL_APPROACH_SEC = 570;
const TAXI_SEC = 680;

test('the default flight sounds a caution and then a warning within 50 s', async ({
  page,
  playedSounds,
  receiver,
}) => {
  await page.clock.install();
  await openOnboardedApp(page);

  await receiver.stepScenario(SCENARIOS.default, 0, 50);

  await expect(getButton(page, /^Warning · N172SP/)).toBeVisible();
  await expect
    .poll(() => [...new Set(playedSounds)])
    .toEqual(['tone_caution.wav', 'tone_warning.wav']);
});

test('the default flight supplies traffic, weather, attitude and a logbook entry', async ({
  page,
  receiver,
}) => {
  await openOnboardedApp(page);

  receiver.playScenario(SCENARIOS.default);

  await expect(getButton(page, /^On the radar/).first()).toBeVisible();
  await openTab(page, 'Weather');
  await expect(getButton(page, /^KPAO METAR/)).toBeVisible();
  await openTab(page, 'AHRS');
  await expect(page.getByText(/^1\.\d\s*G$/)).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(getButton(page, /Airborne$/)).toBeVisible();
});

test('the caution banner is on each tab', async ({ page, receiver }) => {
  await openOnboardedApp(page);

  receiver.playScenario(SCENARIOS.caution);

  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await expect(getButton(page, /^Caution · N857BE/), tabName).toBeVisible();
  }
});

test('a landing completes the flight, which opens in the debrief', async ({
  page,
  receiver,
}) => {
  await page.clock.install();
  await openOnboardedApp(page);
  await openTab(page, 'Logbook');

  await receiver.stepScenario(SCENARIOS.default, FINAL_APPROACH_SEC, TAXI_SEC);
  await page.clock.resume();
  await pressButton(page, / to KPAO /);

  await expect(getButton(page, /^Landing 1/)).toBeVisible();
});
