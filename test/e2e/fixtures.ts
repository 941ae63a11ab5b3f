import { createSocket } from 'node:dgram';

import { test as base, expect, type Page } from '@playwright/test';

import { startPlayback } from '../../dev/capture/startPlayback';
import { watchPageFailures } from '../../dev/preview/watchPageFailures';
import { generateEvents, type Scenario } from '../../dev/simulator/scenario';
import { LOOPBACK_HOST } from '../../dev/simulator/udp';
import { storeOnboardedSettings } from '../../dev/standins/onboardedSettings';
import { systemClock } from '../../src/platform/native/systemClock';
import { E2E_UDP_PORT } from './environment';

interface Fixtures {
  /** The file name of each sound that has started to play, in order. */
  playedSounds: string[];
  /** Sends a scenario over UDP until the next call or the end of the test. */
  sendScenario(scenario: Scenario): void;
}

export const test = base.extend<Fixtures>({
  /** Fails the test on a page error, a console error or a request to another host. */
  async page({ page }, use) {
    const takeFailures = watchPageFailures(page);
    await use(page);
    expect(takeFailures()).toEqual([]);
  },

  async playedSounds({ page }, use) {
    const fileNames: string[] = [];
    await page.exposeFunction('reportSound', url =>
      fileNames.push(new URL(url).pathname.split('/').at(-1)),
    );
    await page.addInitScript(() => {
      const { play } = window.HTMLMediaElement.prototype;
      window.HTMLMediaElement.prototype.play = async function () {
        await play.call(this);
        window.reportSound(this.src);
      };
    });
    await use(fileNames);
  },

  async sendScenario({ page: _page }, use) {
    const socket = createSocket('udp4');
    let stopPlayback = () => {};
    await use(scenario => {
      stopPlayback();
      stopPlayback = startPlayback(
        systemClock,
        generateEvents(scenario, Date.now()),
        ({ datagram }) => socket.send(datagram, E2E_UDP_PORT, LOOPBACK_HOST),
      );
    });
    stopPlayback();
    socket.close();
  },
});

/** Opens the app as a pilot who has finished onboarding with N123AB. */
export async function openOnboardedApp(page: Page, settings?) {
  await storeOnboardedSettings(
    {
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
    },
    settings,
  );
  await page.goto('/');
  // The click lets the browser play sound.
  await page.getByLabel('Radar', { exact: true }).first().click();
}
