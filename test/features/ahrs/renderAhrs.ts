import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  encodeDeviceId,
  encodeGeometricAltitude,
  encodeLevilAttitude,
} from '../../../dev/simulator/gdl90';
import { storeReadyRegion } from '../../../dev/standins/map/storeReadyRegion';
import { fireLayoutEvents, pressControl } from '../../support/renderApp';
import { renderFlight } from '../../support/renderFlight';

export const LEVEL_FLIGHT = {
  pitchDeg: 0,
  rollDeg: 0,
  headingDeg: 42,
  slipDeg: 0,
  gLoad: 1,
  pressureAltFt: 3000,
};

/** `renderFlight` on the AHRS tab. With `getElevationFt`, a ready region covers own-ship and serves that terrain. */
export async function renderAhrs({
  getElevationFt = null,
  mslAltFt = 3000,
  ...options
} = {}) {
  const flight = await renderFlight(options);
  const getElevations = jest
    .spyOn(flight.platform.offlineMaps, 'getElevations')
    .mockImplementation(async points => points.map(getElevationFt));
  if (getElevationFt) {
    await act(() => storeReadyRegion(flight, [-98.5, 38.5, -97.5, 39.5]));
  }
  await pressControl('AHRS');

  /** Sends own-ship and `frames` before each tick, then lets the animations end. */
  async function flyWithFrames(secondCount, frames, ...targets) {
    const altitudeFrames =
      mslAltFt === null
        ? []
        : [
            encodeDeviceId({ isAltitudeMsl: true }),
            encodeGeometricAltitude({ altFt: mslAltFt }),
          ];
    for (let tickIndex = 0; tickIndex < 2 * secondCount; tickIndex++) {
      act(() => flight.sendReports(...targets));
      flight.sendFrames(...altitudeFrames, ...frames);
      await flight.advanceClock(500);
    }
    fireLayoutEvents();
    advanceAnimations(600);
  }

  function flyAttitude(fields = {}, secondCount = 1, ...targets) {
    return flyWithFrames(
      secondCount,
      [encodeLevilAttitude({ ...LEVEL_FLIGHT, ...fields })],
      ...targets,
    );
  }

  return { ...flight, getElevations, flyWithFrames, flyAttitude };
}

export function advanceAnimations(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function getMotionStyle(testId) {
  return getAnimatedStyle(
    screen.getByTestId(testId, { includeHiddenElements: true }),
  );
}

/** The value of the view's single transform, in dp or degrees. */
export function getTransformValue(testId) {
  return parseFloat(Object.values(getMotionStyle(testId).transform[0])[0]);
}
