import type { Reading } from '../../../shared/utils/reading';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import type { AltitudeBasis, Altitudes } from './altitudes';

const WINDOW_MS = 10_000;
/** Over a shorter span, one 25 ft step of the altitude field reads as more than 500 ft/min. */
const MIN_SPAN_MS = 3000;

/** The least-squares slope, which averages out the steps of the altitude field. */
function computeSlopeFpm(samples: Reading<number>[]): number {
  const meanMs =
    samples.reduce((sum, sample) => sum + sample.receivedMs, 0) /
    samples.length;
  let covariance = 0;
  let variance = 0;
  for (const { value, receivedMs } of samples) {
    covariance += (receivedMs - meanMs) * (value - samples[0].value);
    variance += (receivedMs - meanMs) ** 2;
  }
  return Math.round((covariance / variance) * MS_PER_MINUTE) || 0;
}

export function createVerticalSpeedEstimator() {
  let samples: Reading<number>[] = [];
  let lastBasis: AltitudeBasis | null = null;

  /** Adds a sample and returns the vertical speed over the last 10 s, or null with too few. */
  function estimateVsFpm({ altFt, basis }: Altitudes, nowMs: number) {
    // A change of basis shifts the altitude by hundreds of feet without any climb.
    samples = samples.filter(
      sample => basis === lastBasis && nowMs - sample.receivedMs <= WINDOW_MS,
    );
    lastBasis = basis;
    if (altFt === null) {
      return null;
    }
    samples.push({ value: altFt, receivedMs: nowMs });
    return nowMs - samples[0].receivedMs < MIN_SPAN_MS
      ? null
      : computeSlopeFpm(samples);
  }

  return { estimateVsFpm };
}
