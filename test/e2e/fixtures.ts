import { test as base, expect } from '@playwright/test';

import { watchPageFailures } from '../../dev/preview/watchPageFailures';
import { createUdpReceiver, type UdpReceiver } from './udpReceiver';

interface Fixtures {
  /** The file name of each sound that has started to play, in order. */
  playedSounds: string[];
  receiver: UdpReceiver;
}

export const test = base.extend<Fixtures>({
  /** Fails the test on a page error, a console error or a request to another host. */
  async page({ page }, provideFixture) {
    const takeFailures = watchPageFailures(page);
    await provideFixture(page);
    expect(takeFailures()).toEqual([]);
  },

  async playedSounds({ page }, provideFixture) {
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
    await provideFixture(fileNames);
  },

  async receiver({ page }, provideFixture) {
    const receiver = createUdpReceiver(page);
    await provideFixture(receiver);
    receiver.closeSocket();
  },
});
