import type { Capture, CaptureEvent } from '../capture/capture';
import { DEFAULT_START_EPOCH_MS } from '../standins/simulatedClock';
import { concatFrames } from './gdl90';

/** The period of attitude messages, which are the most frequent ones. */
export const STEP_MS = 50;

export interface ScenarioTime {
  /** Milliseconds since the start; a multiple of `STEP_MS`. */
  t: number;
  epochMs: number;
}

/** A simulated receiver. It never ends, and its output depends on the time alone. */
export interface Scenario {
  description: string;
  /** The frames of the datagram that is sent at `time`, if any. */
  buildFrames(time: ScenarioTime): Uint8Array[];
}

export function* generateEvents(
  scenario: Scenario,
  startEpochMs: number,
  durationMs = Infinity,
): Generator<CaptureEvent> {
  for (let t = 0; t <= durationMs; t += STEP_MS) {
    const frames = scenario.buildFrames({ t, epochMs: startEpochMs + t });
    if (frames.length > 0) {
      yield { t, datagram: concatFrames(frames) };
    }
  }
  yield { t: durationMs };
}

/** The first `durationMs` of `scenario`, as input for `runCapture`. */
export function recordScenario(
  scenario: Scenario,
  durationMs: number,
): Capture {
  const startEpochMs = DEFAULT_START_EPOCH_MS;
  return {
    startEpochMs,
    events: [...generateEvents(scenario, startEpochMs, durationMs)],
  };
}
