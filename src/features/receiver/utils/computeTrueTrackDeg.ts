import { normalizeDegrees } from '../../../shared/utils/angles';
import { computeVariationDeg } from '../../../shared/utils/magneticVariation';
import type { AircraftReport } from './messages';

/** The report's direction from true north. A heading stands in for the track. */
export function computeTrueTrackDeg(
  report: AircraftReport,
  epochMs: number,
): number | null {
  if (report.trackDeg === null || report.trackType !== 'magneticHeading') {
    return report.trackDeg;
  }
  return normalizeDegrees(
    report.trackDeg + computeVariationDeg(report, epochMs),
  );
}
