import type { AircraftReport } from '../../receiver/utils/messages';

/** Below this speed GPS track is noise. */
const MIN_TRACK_SPEED_KT = 5;
/** No aircraft stops from above this speed between two reports. */
const MAX_STOPPABLE_SPEED_KT = 50;

/** With a poor fix Stratux reports gsKt = 0 and an invalid track, which would read as a landing. */
export function createPoorFixFilter() {
  let previousGsKt = 0;
  let isFixPoor = false;

  function filterGsKt({ gsKt, trackDeg }: AircraftReport): number | null {
    isFixPoor =
      trackDeg === null &&
      (isFixPoor || (gsKt === 0 && previousGsKt > MAX_STOPPABLE_SPEED_KT));
    previousGsKt = gsKt ?? previousGsKt;
    return isFixPoor ? null : gsKt;
  }

  return { filterGsKt };
}

/** Returns `heldTrackDeg` at low speed, and while both speed and track are unknown. */
export function selectTrackDeg(
  gsKt: number | null,
  trackDeg: number | null,
  heldTrackDeg: number | null,
): number | null {
  if (gsKt === null) {
    return trackDeg ?? heldTrackDeg;
  }
  return gsKt < MIN_TRACK_SPEED_KT ? heldTrackDeg : trackDeg;
}
