import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { listSceneNames } from '../../dev/screenshots/listScenes';
import { openScenePage, type ScenePage } from '../../dev/screenshots/scenePage';
import { startSceneServer } from '../../dev/screenshots/sceneServer';
import { TOUCH_SIZES } from '../../src/shared/theme/metrics';
import { SCENE_BUILD_DIRECTORY } from './environment';

/** 80% of full brightness. */
const MAX_NIGHT_CHANNEL = 0xcc;

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
];

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider], [role=link]';

async function findBrightestChannel(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot());
  return data.reduce(
    (brightest, value, index) =>
      index % 4 === 3 ? brightest : Math.max(brightest, value),
    0,
  );
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(-120)} ${node.failureSummary}`),
  );
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel}: ${offsetWidth} x ${offsetHeight}`,
          ),
      TOUCH_SIZES.standard,
    );
}

const test = base.extend<object, { scenePage: ScenePage }>({
  scenePage: [
    async ({ browser }, provideFixture) => {
      const { server, sceneUrl } = await startSceneServer(
        SCENE_BUILD_DIRECTORY,
      );
      await provideFixture(await openScenePage(browser, sceneUrl));
      await server.close();
    },
    { scope: 'worker' },
  ],
});

for (const sceneName of listSceneNames()) {
  test(`${sceneName} meets the brightness, contrast, label and touch size limits`, async ({
    scenePage,
  }) => {
    const { page } = scenePage;
    await scenePage.playScene(sceneName);

    await scenePage.applyVariant({
      device: 'phone',
      palette: 'day',
      fontScale: 1.25,
    });
    expect.soft(await listAccessibilityViolations(page)).toEqual([]);

    await scenePage.applyVariant({
      device: 'small',
      palette: 'night',
      fontScale: 1.5,
    });
    expect.soft(await listAccessibilityViolations(page)).toEqual([]);
    expect.soft(await listSmallControls(page)).toEqual([]);
    expect
      .soft(await findBrightestChannel(page))
      .toBeLessThanOrEqual(MAX_NIGHT_CHANNEL);

    expect(scenePage.takeFailures()).toEqual([]);
  });
}
