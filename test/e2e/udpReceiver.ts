import { createSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { startPlayback } from '../../dev/capture/startPlayback';
import { concatFrames } from '../../dev/simulator/gdl90';
import { generateEvents, type Scenario } from '../../dev/simulator/scenario';
import { LOOPBACK_HOST } from '../../dev/simulator/udp';
import { systemClock } from '../../src/platform/native/systemClock';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/shared/utils/units';
import { E2E_UDP_PORT } from './environment';

/** The logger's interval between track points. */
const STEP_SEC = 2;

/** A simulated ADS-B receiver that sends to the preview's UDP port. Create it before the page loads. */
export function createUdpReceiver(page: Page) {
  const socket = createSocket('udp4');
  const relayEvents = new EventEmitter();
  let stopPlayback = () => {};

  page.on('websocket', webSocket =>
    webSocket.on('framereceived', ({ payload }) => {
      if (payload.includes('relay:datagram')) {
        relayEvents.emit('datagram');
      }
    }),
  );

  function sendDatagram(datagram: Uint8Array) {
    socket.send(datagram, E2E_UDP_PORT, LOOPBACK_HOST);
  }

  return {
    /** Sends `scenario` in real time until the end of the test. */
    playScenario(scenario: Scenario) {
      stopPlayback = startPlayback(
        systemClock,
        generateEvents(scenario, Date.now()),
        ({ datagram }) => sendDatagram(datagram),
      );
    },

    /**
     * Sends a part of `scenario` while stepping the page's clock, so that the
     * result does not depend on the machine's speed. Call `page.clock.install()`
     * before the page loads. The clock stays paused afterwards.
     */
    async stepScenario(scenario: Scenario, startSec: number, endSec: number) {
      // `pauseAt` rejects a time that the running clock has already passed.
      let epochMs = (await page.evaluate(() => Date.now())) + MS_PER_MINUTE;
      await page.clock.pauseAt(epochMs);
      for (let timeSec = startSec; timeSec <= endSec; timeSec += STEP_SEC) {
        const arrival = once(relayEvents, 'datagram');
        sendDatagram(
          concatFrames(
            scenario.buildFrames({ t: timeSec * MS_PER_SECOND, epochMs }),
          ),
        );
        await arrival;
        await page.clock.fastForward(STEP_SEC * MS_PER_SECOND);
        epochMs += STEP_SEC * MS_PER_SECOND;
      }
    },

    closeSocket() {
      stopPlayback();
      socket.close();
    },
  };
}

export type UdpReceiver = ReturnType<typeof createUdpReceiver>;
