import { buildDebriefTrack, type DebriefTrack } from '../utils/debriefTrack';
import type { FlightSummary, TrackSample } from '../utils/flight';
import type { LogbookService } from './logbookService';

export interface Debrief {
  flight: FlightSummary;
  points: TrackSample[];
  track: DebriefTrack | null;
  joinableFlight: FlightSummary | null;
}

function hasSameTrack(first: FlightSummary, second: FlightSummary): boolean {
  return (
    first.takeoffAt === second.takeoffAt &&
    first.durationMs === second.durationMs &&
    first.state === second.state
  );
}

/**
 * Each call of the result reads the flight again, but its points only when it
 * has grown or been joined. It resolves with null if the flight does not exist.
 */
export function createDebriefReader(
  logbook: LogbookService,
  flightId: string,
): () => Promise<Debrief | null> {
  let cached: Omit<Debrief, 'joinableFlight'> | null = null;

  async function readTrack() {
    const detail = await logbook.readFlightDetail(flightId);
    return detail && { ...detail, track: buildDebriefTrack(detail) };
  }

  return async () => {
    const flight = await logbook.readFlightSummary(flightId);
    if (!flight) {
      return null;
    }
    if (!cached || !hasSameTrack(cached.flight, flight)) {
      cached = await readTrack();
    }
    const joinableFlight = await logbook.findJoinablePreviousFlight(flightId);
    return cached && { ...cached, flight, joinableFlight };
  };
}
