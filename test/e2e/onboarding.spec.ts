import { expect, type Page } from '@playwright/test';

import { SCENARIOS } from '../../dev/simulator/scenarios';
import { getButton, pressButton } from './appActions';
import { test } from './fixtures';

async function completeOnboarding(page: Page, tailNumber: string) {
  await page.goto('/');
  await pressButton(page, 'I understand and accept');
  await page.getByRole('textbox', { name: 'Tail number' }).fill(tailNumber);
  await pressButton(page, 'Continue');
  await page.getByText('Location is allowed').waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Open the radar');
}

test('onboarding in a desktop window ends on a radar that shows traffic', async ({
  page,
  receiver,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await completeOnboarding(page, 'N123AB');

  receiver.playScenario(SCENARIOS['altitude-separation']);

  await expect(getButton(page, /^On the radar: N857BE/)).toBeVisible();
});

test('a reload skips onboarding and keeps the normalized tail number', async ({
  page,
}) => {
  await completeOnboarding(page, ' n-456cd ');
  await getButton(page, /^Your aircraft/).waitFor();

  await page.reload();

  await expect(getButton(page, /^Your aircraft, N456CD/)).toBeVisible();
});
