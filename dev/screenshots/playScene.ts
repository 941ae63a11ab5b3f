import { configure, screen, waitFor } from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';

import { startServices } from '../../src/app/startServices';
import { createBrowserStandIns, mountApp } from '../preview/mountApp';
import { storeOnboardedSettings } from '../standins/onboardedSettings';
import { SimulatedClock } from '../standins/simulatedClock';
import type { Scene } from './scene';

configure({
  asyncUtilTimeout: 20_000,
  getElementError: message => new Error(message ?? ''),
});

/** Screens that the navigator has covered stay in the document, under `aria-hidden`. */
function findExposedElement(
  listElements: () => HTMLElement[],
  description: string | RegExp,
) {
  return waitFor(() => {
    const element = listElements().findLast(
      candidate => !candidate.closest('[aria-hidden="true"]'),
    );
    if (!element) {
      throw new Error(`No exposed element matches ${description}`);
    }
    return element;
  });
}

function findControl(label: string | RegExp) {
  return findExposedElement(() => screen.queryAllByLabelText(label), label);
}

function findText(text: string | RegExp) {
  return findExposedElement(() => screen.queryAllByText(text), text);
}

export async function playScene(scene: Scene): Promise<void> {
  const platform = createBrowserStandIns(new SimulatedClock());
  if (scene.settings !== null) {
    await storeOnboardedSettings(platform.storage, scene.settings);
  }
  await scene.preparePlatform?.(platform);
  const services = startServices(platform);
  await services.settings.loaded;
  mountApp(platform, services);

  await scene.runSteps?.({
    platform,
    services,
    async advanceClock(durationMs) {
      platform.clock.advanceBy(durationMs);
      await new Promise(resolve => setTimeout(resolve));
    },
    async pressControl(label) {
      await userEvent.click(await findControl(label));
    },
    async fillField(label, text) {
      await userEvent.clear(await findControl(label));
      await userEvent.paste(text);
    },
    async waitForText(text) {
      await findText(text);
    },
    async scrollToText(text) {
      (await findText(text)).scrollIntoView();
    },
  });
}
