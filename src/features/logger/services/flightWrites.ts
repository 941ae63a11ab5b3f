import type { SqlExecutor } from '../../../shared/database/database';
import {
  deleteFlight,
  insertFlightRow,
  listFlightIds,
  readFlight,
  readFlightSummary,
  updateFlight,
} from '../../logbook/services/flightRepository';
import {
  appendTrackPoints,
  deleteTrackPointsAfter,
  updateDerivedFields,
  writeAlerts,
} from '../../logbook/services/trackRepository';
import type {
  Flight,
  FlightAlert,
  TrackSample,
} from '../../logbook/utils/flight';
import { MIN_FLIGHT_DURATION_MS } from '../utils/flightPhases';

/** One change of the logged flight, stored in one transaction. */
export interface FlightWrite {
  /** The logger's view of the flight before and after. Neither has the user's edits. */
  previous: Flight | null;
  flight: Flight;
  points: TrackSample[];
  alerts: [index: number, alert: FlightAlert][];
  isDiscarded: boolean;
  /** Whether to update the derived fields and notify the screens. */
  isPublished: boolean;
}

/** A three-way merge: the logger's changes, on top of what the user has edited meanwhile. */
function mergeWithEdits(
  stored: Flight,
  previous: Flight,
  flight: Flight,
): Flight {
  const addedLandingCount =
    (flight.landingCount ?? 0) - (previous.landingCount ?? 0);
  return {
    ...flight,
    depLabel: stored.depLabel,
    arrLabel:
      stored.arrLabel === previous.arrLabel ? flight.arrLabel : stored.arrLabel,
    notes: stored.notes,
    tailNumber: stored.tailNumber,
    landingCount:
      addedLandingCount === 0
        ? stored.landingCount
        : Math.max(0, (stored.landingCount ?? 0) + addedLandingCount),
  };
}

export async function applyFlightWrite(
  transaction: SqlExecutor,
  { previous, flight, points, alerts, isDiscarded, isPublished }: FlightWrite,
): Promise<void> {
  const { id } = flight;
  if (isDiscarded) {
    await deleteFlight(transaction, id);
    return;
  }
  const stored = await readFlight(transaction, id);
  if (stored && previous) {
    await updateFlight(
      transaction,
      id,
      mergeWithEdits(stored, previous, flight),
    );
  } else {
    await insertFlightRow(transaction, flight);
  }
  await appendTrackPoints(transaction, id, points);
  await writeAlerts(transaction, id, alerts);
  if (flight.landingAt !== null) {
    // The points of the landing window were stored in case of a crash.
    await deleteTrackPointsAfter(transaction, id, flight.landingAt);
  }
  if (isPublished) {
    await updateDerivedFields(transaction, id);
  }
}

/** Ends the flights that an earlier process left airborne. Resolves with their number. */
export async function interruptAirborneFlights(
  transaction: SqlExecutor,
): Promise<number> {
  const flightIds = await listFlightIds(transaction, 'airborne');
  for (const flightId of flightIds) {
    await updateDerivedFields(transaction, flightId);
    const flight = await readFlightSummary(transaction, flightId);
    if (flight && flight.durationMs < MIN_FLIGHT_DURATION_MS) {
      await deleteFlight(transaction, flightId);
    } else {
      await updateFlight(transaction, flightId, { state: 'interrupted' });
    }
  }
  return flightIds.length;
}
