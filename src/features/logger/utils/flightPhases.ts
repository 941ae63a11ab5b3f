import { MS_PER_MINUTE } from '../../../shared/utils/units';
import {
  advanceProgress,
  createProgress,
  type FlightProgress,
} from './flightProgress';
import {
  extendLanding,
  isContinuation,
  isContinuationExpired,
  isStopped,
  type ProvisionalLanding,
} from './provisionalLanding';
import type { RecordedPoint } from './trackSampler';

const TAKEOFF_SPEED_KT = 35;
const TAKEOFF_WINDOW_MS = 3000;
const LANDING_SPEED_KT = 25;
const LANDING_WINDOW_MS = 15_000;
const SPEED_TIMEOUT_MS = 10 * MS_PER_MINUTE;

export const MIN_FLIGHT_DURATION_MS = MS_PER_MINUTE;

interface GroundPhase {
  name: 'ground';
  /** The points of the open takeoff window. */
  takeoffPoints: RecordedPoint[];
  /** The last landing, while its flight can be continued. */
  landing: ProvisionalLanding | null;
}

interface AirbornePhase {
  name: 'airborne';
  progress: FlightProgress;
  lastSpeedAt: number;
  /** Set while the landing window is open. */
  landing: ProvisionalLanding | null;
}

export type Phase = GroundPhase | AirbornePhase;

export interface PhaseEvent {
  type:
    | 'takeoff'
    | 'continuation'
    | 'track'
    | 'landing'
    | 'interruption'
    | 'discard';
  progress: FlightProgress;
  /** The points to append to the flight. */
  points: RecordedPoint[];
}

interface PhaseStep {
  phase: Phase;
  event?: PhaseEvent;
}

export const IDLE_PHASE: GroundPhase = {
  name: 'ground',
  takeoffPoints: [],
  landing: null,
};

function startFlight(
  { takeoffPoints, landing }: GroundPhase,
  confirmedAt: number,
): PhaseStep {
  const [takeoff, ...laterPoints] = takeoffPoints;
  const event: PhaseEvent =
    landing && isContinuation(landing, takeoff)
      ? {
          type: 'continuation',
          progress: landing.laterPoints.reduce(
            advanceProgress,
            landing.progress,
          ),
          points: landing.laterPoints,
        }
      : {
          type: 'takeoff',
          progress: laterPoints.reduce(
            advanceProgress,
            createProgress(takeoff),
          ),
          points: takeoffPoints,
        };
  return {
    phase: {
      name: 'airborne',
      progress: event.progress,
      lastSpeedAt: confirmedAt,
      landing: null,
    },
    event,
  };
}

function endFlight(
  type: 'landing' | 'interruption',
  progress: FlightProgress,
  landing: ProvisionalLanding | null,
): PhaseStep {
  if (progress.lastPoint.t - progress.firstPoint.t < MIN_FLIGHT_DURATION_MS) {
    return {
      phase: IDLE_PHASE,
      event: { type: 'discard', progress, points: [] },
    };
  }
  return {
    phase: { ...IDLE_PHASE, landing: landing?.hasStopped ? null : landing },
    event: { type, progress, points: [] },
  };
}

/** True if `point` opens a window that has no point of its time yet: a flight starts and ends on a point. */
export function isWindowStart(phase: Phase, point: RecordedPoint): boolean {
  return phase.name === 'ground'
    ? phase.takeoffPoints.length === 0 && hasTakeoffSpeed(point)
    : phase.landing === null &&
        hasLandingSpeed(point) &&
        point.t > phase.progress.lastPoint.t;
}

function hasTakeoffSpeed({ gsKt }: RecordedPoint): boolean {
  return gsKt !== null && gsKt > TAKEOFF_SPEED_KT;
}

function hasLandingSpeed({ gsKt }: RecordedPoint): boolean {
  return gsKt !== null && gsKt < LANDING_SPEED_KT;
}

function advanceGroundPhase(
  phase: GroundPhase,
  point: RecordedPoint,
  isRecorded: boolean,
): PhaseStep {
  const windowPoints = isRecorded
    ? [...phase.takeoffPoints, point]
    : phase.takeoffPoints;
  const next: GroundPhase = {
    name: 'ground',
    takeoffPoints: hasTakeoffSpeed(point) ? windowPoints : [],
    landing:
      phase.landing && !isStopped(point)
        ? extendLanding(phase.landing, point, isRecorded)
        : null,
  };
  const [windowStart] = next.takeoffPoints;
  return windowStart && point.t - windowStart.t >= TAKEOFF_WINDOW_MS
    ? startFlight(next, point.t)
    : { phase: next };
}

function advanceAirbornePhase(
  phase: AirbornePhase,
  point: RecordedPoint,
  isRecorded: boolean,
): PhaseStep {
  const progress = isRecorded
    ? advanceProgress(phase.progress, point)
    : phase.progress;
  let landing: ProvisionalLanding | null = null;
  if (hasLandingSpeed(point)) {
    landing = phase.landing
      ? extendLanding(phase.landing, point, isRecorded)
      : { progress, laterPoints: [], hasStopped: isStopped(point) };
  }
  if (landing && point.t - landing.progress.lastPoint.t >= LANDING_WINDOW_MS) {
    return endFlight('landing', landing.progress, landing);
  }
  const lastSpeedAt = point.gsKt === null ? phase.lastSpeedAt : point.t;
  return {
    phase: { name: 'airborne', progress, lastSpeedAt, landing },
    event: isRecorded
      ? { type: 'track', progress, points: [point] }
      : undefined,
  };
}

/** Every fix drives the windows; only one with `isRecorded` becomes part of the track. */
export function advancePhase(
  phase: Phase,
  point: RecordedPoint,
  isRecorded: boolean,
): PhaseStep {
  return phase.name === 'ground'
    ? advanceGroundPhase(phase, point, isRecorded)
    : advanceAirbornePhase(phase, point, isRecorded);
}

export function resetWindows(phase: Phase): Phase {
  return phase.name === 'ground'
    ? { ...phase, takeoffPoints: [] }
    : { ...phase, landing: null };
}

export function applyTimeouts(phase: Phase, t: number): PhaseStep {
  if (phase.name === 'airborne') {
    return t - phase.lastSpeedAt >= SPEED_TIMEOUT_MS
      ? endFlight('interruption', phase.progress, null)
      : { phase };
  }
  // A takeoff window that opened in time may still be confirmed.
  const takeoffAt = phase.takeoffPoints[0]?.t ?? t;
  return phase.landing && isContinuationExpired(phase.landing, takeoffAt)
    ? { phase: { ...phase, landing: null } }
    : { phase };
}
