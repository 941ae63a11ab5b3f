import { MS_PER_MINUTE } from '../../../shared/utils/units';
import {
  type Flight,
  type FlightSummary,
  MAX_TEXT_LENGTH,
  selectKnownMaximum,
} from './flight';

/** Covers a taxi back or a restart of the phone, but not the next lesson. */
const MAX_JOIN_GAP_MS = 30 * MS_PER_MINUTE;

function joinNotes(earlier: Flight, later: Flight): string {
  const labels = [
    earlier.depLabel,
    earlier.arrLabel,
    later.depLabel,
    later.arrLabel,
  ].filter(label => label !== '');
  const hasDisplacedLabel = labels.some(
    label => label !== earlier.depLabel && label !== later.arrLabel,
  );
  const route = labels
    .filter((label, index) => label !== labels[index - 1])
    .join(' → ');
  return [earlier.notes, later.notes, hasDisplacedLabel ? route : '']
    .filter(text => text !== '')
    .join('\n\n');
}

/** From the end of `earlier` to the takeoff of `later`. */
export function computeGapMs(earlier: FlightSummary, later: Flight): number {
  return later.takeoffAt - (earlier.takeoffAt + earlier.durationMs);
}

export function canJoinFlights(
  earlier: FlightSummary,
  later: FlightSummary,
): boolean {
  const gapMs = computeGapMs(earlier, later);
  const isOtherAircraft =
    earlier.tailNumber !== null &&
    later.tailNumber !== null &&
    earlier.tailNumber !== later.tailNumber;
  return (
    earlier.state !== 'airborne' &&
    later.state !== 'airborne' &&
    gapMs >= 0 &&
    gapMs <= MAX_JOIN_GAP_MS &&
    !isOtherAircraft &&
    joinNotes(earlier, later).length <= MAX_TEXT_LENGTH
  );
}

/**
 * One flight with the id of `later`. Labels of the stop between the two move
 * into the notes. `gapDistanceNm` is the leg that connects the two tracks.
 */
export function buildJoinedFlight(
  earlier: Flight,
  later: Flight,
  gapDistanceNm: number,
): Flight {
  return {
    ...later,
    takeoffAt: earlier.takeoffAt,
    depLat: earlier.depLat,
    depLon: earlier.depLon,
    depLabel: earlier.depLabel,
    notes: joinNotes(earlier, later),
    peakGsKt: Math.max(earlier.peakGsKt, later.peakGsKt),
    maxAltFt: selectKnownMaximum(earlier.maxAltFt, later.maxAltFt),
    distanceNm: earlier.distanceNm + gapDistanceNm + later.distanceNm,
    tailNumber: earlier.tailNumber ?? later.tailNumber,
    landingCount:
      earlier.landingCount === null
        ? later.landingCount
        : earlier.landingCount + (later.landingCount ?? 0),
  };
}
