import { Profiler } from 'react';

import { recordScenario, STEP_MS } from '../../dev/simulator/scenario';
import { SCENARIOS } from '../../dev/simulator/scenarios';
import { pressControl, renderApp } from '../support/renderApp';

const MAX_COMMITS_PER_SECOND = 5;
const WARM_UP_SEC = 4;
const MEASURED_SEC = 3;

/** Plays 300 targets with 20 Hz attitude, and returns the React commits of each second after the warm-up. */
async function countCommits(tabNames, settings = {}) {
  const onRender = jest.fn();
  const app = await renderApp({
    settings,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  for (const tabName of tabNames) {
    await pressControl(tabName);
  }
  const { events } = recordScenario(
    SCENARIOS.crowded,
    (WARM_UP_SEC + MEASURED_SEC) * 1000,
  );
  const datagramsByTime = new Map(
    events
      .filter(event => event.datagram)
      .map(({ t, datagram }) => [t, datagram]),
  );
  const commitCounts = [];
  for (let second = 0; second < WARM_UP_SEC + MEASURED_SEC; second++) {
    onRender.mockClear();
    for (let t = second * 1000; t < (second + 1) * 1000; t += STEP_MS) {
      app.sendFrames(datagramsByTime.get(t) ?? new Uint8Array());
      await app.advanceClock(STEP_MS);
    }
    commitCounts.push(onRender.mock.calls.length);
  }
  return commitCounts.slice(WARM_UP_SEC);
}

test.each(['Radar', 'Map', 'AHRS'])(
  '%s commits at most 5 times a second with 300 targets',
  async tabName => {
    const commitCounts = await countCommits([tabName]);

    expect(Math.min(...commitCounts)).toBeGreaterThan(0);
    expect(Math.max(...commitCounts)).toBeLessThanOrEqual(
      MAX_COMMITS_PER_SECOND,
    );
  },
);

test('hidden tabs commit nothing', async () => {
  // With these rings no target alerts, so the calculator shows no banner.
  const quietSettings = {
    cautionNm: 0.2,
    warningNm: 0.2,
    earlyWarningOn: false,
  };

  const commitCounts = await countCommits(
    ['Map', 'AHRS', 'Weather', 'Logbook', 'Calc'],
    quietSettings,
  );

  expect(commitCounts).toEqual(Array(MEASURED_SEC).fill(0));
});
