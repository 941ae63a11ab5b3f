import {
  advancePhase,
  applyTimeouts,
  type PhaseEvent,
  IDLE_PHASE,
  isWindowStart,
  type Phase,
  resetWindows,
} from './flightPhases';
import {
  buildPoint,
  isPointDue,
  isPositionJump,
  type LoggerFix,
  type RecordedPoint,
} from './trackSampler';

const MAX_FIX_GAP_MS = 5000;
/** A jump that lasts this long means that the earlier position was the wrong one. */
const JUMP_TIMEOUT_MS = 30_000;

export interface LoggerMachine {
  phase: Phase;
  /**
   * Wall time minus monotonic time. It is held from the takeoff window on, so
   * that a change of the wall clock moves no stored time and no window.
   */
  epochOffsetMs: number;
  lastFix: LoggerFix | null;
  lastPoint: RecordedPoint | null;
  /** Monotonic time of the first of the consecutive fixes that were ignored as jumps. */
  jumpStartMs: number | null;
}

export interface LoggerStep {
  machine: LoggerMachine;
  event?: PhaseEvent;
}

export const INITIAL_MACHINE: LoggerMachine = {
  phase: IDLE_PHASE,
  epochOffsetMs: 0,
  lastFix: null,
  lastPoint: null,
  jumpStartMs: null,
};

/** True while a flight is airborne or can be continued. */
export function hasOpenFlight({ phase }: LoggerMachine): boolean {
  return phase.name === 'airborne' || phase.landing !== null;
}

/** The time to store for an instant of the monotonic clock. */
export function computeStoredTime(
  { epochOffsetMs }: LoggerMachine,
  monotonicMs: number,
): number {
  return Math.round(monotonicMs + epochOffsetMs);
}

function acceptFix(machine: LoggerMachine, fix: LoggerFix): LoggerStep {
  const { phase, lastFix, lastPoint } = machine;
  const isIdle =
    phase.name === 'ground' && !phase.landing && !phase.takeoffPoints.length;
  const epochOffsetMs = isIdle
    ? Math.round(fix.epochMs - fix.monotonicMs)
    : machine.epochOffsetMs;
  const point = buildPoint(
    fix,
    computeStoredTime({ ...machine, epochOffsetMs }, fix.monotonicMs),
    lastPoint,
  );
  const isRecorded =
    !lastFix ||
    !lastPoint ||
    isWindowStart(phase, point) ||
    isPointDue(lastPoint, point, fix.monotonicMs - lastFix.monotonicMs);
  const step = advancePhase(phase, point, isRecorded);
  return {
    machine: {
      phase: step.phase,
      epochOffsetMs,
      lastFix: fix,
      lastPoint: isRecorded ? point : lastPoint,
      jumpStartMs: null,
    },
    event: step.event,
  };
}

/** Call `applyTime` with the time of the fix first. */
export function applyFix(machine: LoggerMachine, fix: LoggerFix): LoggerStep {
  const { lastFix } = machine;
  if (!lastFix) {
    return acceptFix(machine, fix);
  }
  const elapsedMs = fix.monotonicMs - lastFix.monotonicMs;
  if (isPositionJump(lastFix, fix, elapsedMs)) {
    const jumpStartMs = machine.jumpStartMs ?? fix.monotonicMs;
    // Without a flight there is no track to protect, and a takeoff to catch.
    const timeoutMs = hasOpenFlight(machine) ? JUMP_TIMEOUT_MS : MAX_FIX_GAP_MS;
    if (fix.monotonicMs - jumpStartMs < timeoutMs) {
      return { machine: { ...machine, jumpStartMs } };
    }
  }
  return acceptFix(machine, fix);
}

export function applyTime(
  machine: LoggerMachine,
  monotonicMs: number,
): LoggerStep {
  const hasGap =
    machine.lastFix !== null &&
    monotonicMs - machine.lastFix.monotonicMs > MAX_FIX_GAP_MS;
  const { phase, event } = applyTimeouts(
    hasGap ? resetWindows(machine.phase) : machine.phase,
    computeStoredTime(machine, monotonicMs),
  );
  return { machine: { ...machine, phase }, event };
}

/** Makes the last landing final, so that the next takeoff starts a new flight. */
export function cancelContinuation(machine: LoggerMachine): LoggerMachine {
  const { phase } = machine;
  return phase.name === 'ground'
    ? { ...machine, phase: { ...phase, landing: null } }
    : machine;
}
