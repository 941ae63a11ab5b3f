import { expect } from '@playwright/test';

import { SCENARIOS } from '../../dev/simulator/scenarios';
import { openOnboardedApp, test } from './fixtures';

test('UDP datagrams reach the page and sound the caution and warning tones', async ({ page, playedSounds, sendScenario }) => {
  await openOnboardedApp(page);

  sendScenario(SCENARIOS.warning);

  await expect.poll(() => [...new Set(playedSounds)]).toEqual(['tone_caution.wav', 'tone_warning.wav']);
});
