import type { LatLon } from '../../src/shared/types';
import {
  computeTurnDeg,
  normalizeDegrees,
} from '../../src/shared/utils/angles';
import {
  computeBearingDeg,
  computeDistanceNm,
} from '../../src/shared/utils/geodesy';
import { clampNumber } from '../../src/shared/utils/math';
import { RADIANS_PER_DEGREE } from '../../src/shared/utils/units';
import { projectMotion, SECONDS_PER_HOUR, type Motion } from './motion';

const MAX_TAXI_SPEED_KT = 30;
const STANDARD_TURN_RATE_DEG_PER_SEC = 3;
const TAXI_TURN_RATE_DEG_PER_SEC = 15;
const ROLL_IN_SEC = 4;
/** Degrees per second of turn rate for each degree of track error. */
const TURN_GAIN = 0.3;
const MAX_ACCELERATION_KT_PER_SEC = 3;
const MAX_VS_FPM = 800;
const MAX_VS_CHANGE_FPM_PER_SEC = 150;

/** `gsKt` applies on the leg to the waypoint, and `altFt` on arrival. */
export interface Waypoint extends LatLon {
  altFt: number;
  gsKt: number;
}

export interface FlightState extends Motion {
  /** Right is positive. */
  turnRateDegPerSec: number;
  waypointIndex: number;
}

function getMaxTurnRate(gsKt: number): number {
  return gsKt > MAX_TAXI_SPEED_KT
    ? STANDARD_TURN_RATE_DEG_PER_SEC
    : TAXI_TURN_RATE_DEG_PER_SEC;
}

function limitChange(current: number, desired: number, maxChange: number) {
  return clampNumber(desired, current - maxChange, current + maxChange);
}

function computeNextState(state: FlightState, route: Waypoint[]): FlightState {
  const nextIndex = (state.waypointIndex + 1) % route.length;
  const waypoint = route[state.waypointIndex];
  const bearingDeg = computeBearingDeg(state, waypoint);
  const remainingSec =
    (computeDistanceNm(state, waypoint) / state.gsKt) * SECONDS_PER_HOUR;
  const maxTurnRate = getMaxTurnRate(state.gsKt);

  // A turn starts early enough for its arc to be tangent to the next leg.
  const cornerDeg = computeTurnDeg(
    bearingDeg,
    computeBearingDeg(waypoint, route[nextIndex]),
  );
  const leadSec =
    Math.tan((Math.abs(cornerDeg) * RADIANS_PER_DEGREE) / 2) /
      (getMaxTurnRate(waypoint.gsKt) * RADIANS_PER_DEGREE) +
    ROLL_IN_SEC / 2;

  const desiredTurnRate = limitChange(
    0,
    computeTurnDeg(state.trackDeg, bearingDeg) * TURN_GAIN,
    maxTurnRate,
  );
  const desiredVsFpm = limitChange(
    0,
    ((waypoint.altFt - state.altFt) * 60) /
      Math.max(ROLL_IN_SEC, remainingSec - leadSec),
    MAX_VS_FPM,
  );
  return {
    ...projectMotion(state, 1),
    gsKt: limitChange(state.gsKt, waypoint.gsKt, MAX_ACCELERATION_KT_PER_SEC),
    trackDeg: normalizeDegrees(state.trackDeg + state.turnRateDegPerSec),
    vsFpm: limitChange(state.vsFpm, desiredVsFpm, MAX_VS_CHANGE_FPM_PER_SEC),
    turnRateDegPerSec: limitChange(
      state.turnRateDegPerSec,
      desiredTurnRate,
      maxTurnRate / ROLL_IN_SEC,
    ),
    waypointIndex: remainingSec <= leadSec ? nextIndex : state.waypointIndex,
  };
}

/**
 * Flies `route` from its first waypoint, repeating it without end. The result
 * gives the state at a whole second, and computes each state only once.
 */
export function createAutopilot(route: Waypoint[]) {
  const states: FlightState[] = [
    {
      ...route[0],
      trackDeg: computeBearingDeg(route[0], route[1]),
      vsFpm: 0,
      turnRateDegPerSec: 0,
      waypointIndex: 1,
    },
  ];
  return function getFlightState(timeSec: number): FlightState {
    while (states.length <= timeSec) {
      states.push(computeNextState(states[states.length - 1], route));
    }
    return states[timeSec];
  };
}
