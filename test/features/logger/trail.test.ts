import { EventEmitter } from 'eventemitter3';

import { SimulatedClock } from '../../../dev/standins/simulatedClock';
import { startTrailService } from '../../../src/features/logger/services/trailService';
import {
  appendTrailPoint,
  MAX_HISTORY_POINT_COUNT,
  MAX_RECENT_POINT_COUNT,
} from '../../../src/features/logger/utils/trail';
import {
  computeDestination,
  computeDistanceNm,
} from '../../../src/shared/utils/geodesy';
import { startTicker } from '../../../src/shared/utils/ticker';
import { EMPTY_TRAIL, useTrailStore } from '../../../src/store/trailStore';

const ORIGIN = { lat: 39, lon: -98 };
const SIX_HOUR_POINT_COUNT = 10_800;

/** A weaving track, which simplification cannot reduce to a line. */
function buildTrails() {
  const trails = [EMPTY_TRAIL];
  const positions = [];
  let position = ORIGIN;
  for (let index = 0; index < SIX_HOUR_POINT_COUNT; index++) {
    positions.push(position);
    trails.push(appendTrailPoint(trails.at(-1), position));
    position = computeDestination(
      position,
      90 + 60 * Math.sin(index / 40),
      0.06,
    );
  }
  return { trails, positions };
}

test('both parts stay bounded over six hours', () => {
  const { trails } = buildTrails();

  expect(
    Math.max(...trails.map(({ history }) => history.length)),
  ).toBeLessThanOrEqual(MAX_HISTORY_POINT_COUNT);
  expect(Math.max(...trails.map(({ recent }) => recent.length))).toBe(
    MAX_RECENT_POINT_COUNT,
  );
  expect(new Set(trails.map(({ history }) => history)).size).toBe(
    SIX_HOUR_POINT_COUNT / MAX_RECENT_POINT_COUNT,
  );
});

test('the trail runs without a gap from takeoff to the last point, at nearly its full length', () => {
  const { trails, positions } = buildTrails();
  const { history, recent } = trails.at(-1);
  const path = [...history, ...recent];
  const lengthNm = path
    .slice(1)
    .reduce(
      (sum, point, index) => sum + computeDistanceNm(path[index], point),
      0,
    );

  expect([history[0], history.at(-1), recent.at(-1)]).toEqual([
    ORIGIN,
    recent[0],
    positions.at(-1),
  ]);
  expect(lengthNm / (0.06 * SIX_HOUR_POINT_COUNT)).toBeGreaterThan(0.97);
});

test.each([
  ['is empty after a landing', null, 0],
  ['starts anew with another flight', 'second', 0],
  ['returns when the same flight continues', 'first', 1],
])('the published trail %s', (_name, nextFlightId, expectedCount) => {
  const events = new EventEmitter();
  const ticker = startTicker(new SimulatedClock());
  startTrailService({ ticker, logger: { events } });
  events.emit('flightStart', 'first');
  events.emit('point', ORIGIN);
  ticker.runTick();

  events.emit('flightEnd', 'first');
  if (nextFlightId) {
    events.emit('flightStart', nextFlightId);
  }
  ticker.runTick();

  expect(useTrailStore.getState().recent).toHaveLength(expectedCount);
});
