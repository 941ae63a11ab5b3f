import { normalizeDegrees } from '../../../src/shared/utils/angles';
import {
  FEET_PER_NM,
  KT_PER_METER_PER_SECOND,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  RADIANS_PER_DEGREE,
} from '../../../src/shared/utils/units';
import type { FlightState } from '../autopilot';
import {
  encodeForeFlightAttitude,
  encodeLevilAttitude,
  encodeStratuxHeartbeat,
  encodeStratuxStatus,
} from '../gdl90';
import type { Scenario } from '../scenario';
import { createTrafficScenario } from '../trafficScenario';
import { buildSampleUplinkFrames } from '../weather/sampleUplinks';
import { FIELD_PRESSURE_ALT_FT, getBayFlightState } from './bayRoute';
import { listBayTraffic } from './bayTraffic';

const GRAVITY_M_PER_SEC2 = 9.807;
const CRUISE_PITCH_DEG = 2;
const MIN_AIRBORNE_HEIGHT_FT = 20;
const FOREFLIGHT_ATTITUDE_INTERVAL_MS = 200;
const UPLINK_OFFSET_MS = 2500;

const OWN_IDENTITY = { address: 0xa05ed9, addressType: 0, callsign: 'N123AB' };

const STATUS_FRAMES = [
  encodeStratuxHeartbeat(),
  encodeStratuxStatus({
    uatTargetCount: 3,
    esTargetCount: 9,
    uatMessagesPerMinute: 264,
    esMessagesPerMinute: 2870,
    towers: [
      { lat: 37.687, lon: -122.435 },
      { lat: 37.488, lon: -121.865 },
    ],
  }),
];

function isAirborne(state: FlightState): boolean {
  return state.altFt - FIELD_PRESSURE_ALT_FT > MIN_AIRBORNE_HEIGHT_FT;
}

/** The attitude of a coordinated turn, with light turbulence. */
function computeAttitude(timeSec: number) {
  const state = getBayFlightState(Math.floor(timeSec));
  const nextState = getBayFlightState(Math.floor(timeSec) + 1);
  const fraction = timeSec % 1;
  const interpolateField = (field: keyof FlightState) =>
    state[field] + (nextState[field] - state[field]) * fraction;

  const turnRate = interpolateField('turnRateDegPerSec');
  const vsFpm = interpolateField('vsFpm');
  const lateralAcceleration =
    (state.gsKt / KT_PER_METER_PER_SECOND) * turnRate * RADIANS_PER_DEGREE;
  const bankRad = Math.atan(lateralAcceleration / GRAVITY_M_PER_SEC2);
  const climbRad = Math.atan2(vsFpm, (state.gsKt * FEET_PER_NM) / 60);
  const turbulenceDeg =
    0.6 * Math.sin(timeSec * 0.9) + 0.3 * Math.sin(timeSec * 2.3);
  const airborneFactor = Number(isAirborne(state));
  return {
    rollDeg: airborneFactor * (bankRad / RADIANS_PER_DEGREE + turbulenceDeg),
    pitchDeg:
      airborneFactor *
      (climbRad / RADIANS_PER_DEGREE + CRUISE_PITCH_DEG + turbulenceDeg / 4),
    headingDeg: normalizeDegrees(
      state.trackDeg + state.turnRateDegPerSec * fraction,
    ),
    slipDeg: (airborneFactor * turbulenceDeg) / 2,
    yawRateDegPerSec: turnRate,
    gLoad: 1 / Math.cos(airborneFactor * bankRad),
    pressureAltFt: interpolateField('altFt'),
    vsFpm,
  };
}

const reports = createTrafficScenario({
  description:
    'A Stratux on a flight over San Francisco Bay, with traffic, attitude and weather',
  getOwnShip(timeSec) {
    const state = getBayFlightState(timeSec);
    return { ...state, ...OWN_IDENTITY, isAirborne: isAirborne(state) };
  },
  listTraffic: listBayTraffic,
});

export const BAY_FLIGHT: Scenario = {
  description: reports.description,
  buildFrames(time) {
    const attitude = computeAttitude(time.t / MS_PER_SECOND);
    const frames = [
      ...reports.buildFrames(time),
      encodeLevilAttitude(attitude),
    ];
    if (time.t % FOREFLIGHT_ATTITUDE_INTERVAL_MS === 0) {
      // Stratux fills only these two fields of message 0x65.
      frames.push(
        encodeForeFlightAttitude({
          rollDeg: attitude.rollDeg,
          pitchDeg: attitude.pitchDeg,
        }),
      );
    }
    if (time.t % MS_PER_SECOND === 0) {
      frames.push(...STATUS_FRAMES);
    }
    if (time.t % MS_PER_MINUTE === UPLINK_OFFSET_MS) {
      frames.push(...buildSampleUplinkFrames(time.epochMs));
    }
    return frames;
  },
};
