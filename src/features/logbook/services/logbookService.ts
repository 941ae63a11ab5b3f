import type { Database } from '../../../shared/database/database';
import type { Service } from '../../../shared/types';
import { notifyLogbookChanged } from '../../../store/logbookStore';
import { useLoggerStore } from '../../../store/loggerStore';
import type {
  FlightAlert,
  FlightEdits,
  FlightSummary,
  FlightWithTrack,
  LogbookTotals,
  TrackPoint,
} from '../utils/flight';
import {
  advanceLandingTally,
  createLandingTally,
  type LandingTally,
  listLandingTimes,
} from '../utils/landings';
import {
  deleteFlight,
  listFlightIds,
  listFlightSummaries,
  readFlightSummary,
  readFlightWithTrack,
  readLogbookTotals,
  updateFlight,
} from './flightRepository';
import { findJoinablePair, joinWithPreviousFlight } from './joinFlights';
import { readAlerts, readTrackPoints } from './trackRepository';

export interface Logbook {
  /** Newest first. */
  flights: FlightSummary[];
  /** Of all flights, listed or not. */
  totals: LogbookTotals;
}

export interface FlightDetail {
  flight: FlightSummary;
  points: TrackPoint[];
  /** One that began during the landing roll can be up to 15 s later than the last point. */
  alerts: FlightAlert[];
  /** Found in the track, so their number can differ from an edited `landingCount`. */
  landingTimes: number[];
}

/** Each method rejects if the database fails. Each change raises `useLogbookStore`'s revision. */
export interface LogbookService extends Service {
  /** The newest `maxCount` flights, or all of them. Reads no track points. */
  readLogbook(maxCount?: number): Promise<Logbook>;
  readFlightSummary(flightId: string): Promise<FlightSummary | null>;
  readFlightDetail(flightId: string): Promise<FlightDetail | null>;
  /** Oldest first. Holds the whole logbook in memory, so it is for replays. */
  readAllFlights(): Promise<FlightWithTrack[]>;
  /** Pass only the changed fields: the logger may have updated the others since they were read. */
  editFlight(flightId: string, edits: FlightEdits): Promise<void>;
  /** Rejects for the flight that is being logged. */
  deleteFlight(flightId: string): Promise<void>;
  findJoinablePreviousFlight(flightId: string): Promise<FlightSummary | null>;
  /** Atomic. The joined flight keeps `flightId`. */
  joinWithPreviousFlight(flightId: string): Promise<void>;
}

async function readFlightDetail(
  database: Database,
  flightId: string,
): Promise<FlightDetail | null> {
  const flight = await readFlightSummary(database, flightId);
  if (!flight) {
    return null;
  }
  let tally: LandingTally | undefined;
  // Tallied page by page, so that a long flight does not delay an alert.
  const points = await readTrackPoints(database, flightId, page => {
    for (const point of page) {
      tally = advanceLandingTally(tally ?? createLandingTally(point), point);
    }
  });
  return {
    flight,
    points,
    alerts: await readAlerts(database, flightId),
    landingTimes: tally ? listLandingTimes(tally, flight.landingAt) : [],
  };
}

export function startLogbookService({
  database,
}: {
  database: Database;
}): LogbookService {
  return {
    readLogbook: async maxCount => ({
      flights: await listFlightSummaries(database, maxCount),
      totals: await readLogbookTotals(database),
    }),
    readFlightSummary: flightId => readFlightSummary(database, flightId),
    readFlightDetail: flightId => readFlightDetail(database, flightId),
    readAllFlights: () =>
      database.runTransaction(async transaction => {
        const flights = [];
        for (const flightId of await listFlightIds(transaction)) {
          flights.push(await readFlightWithTrack(transaction, flightId));
        }
        return flights.filter(flight => flight !== null);
      }),
    async editFlight(flightId, edits) {
      await updateFlight(database, flightId, edits);
      notifyLogbookChanged();
    },
    async deleteFlight(flightId) {
      if (useLoggerStore.getState().activeFlight?.id === flightId) {
        throw new Error(`Flight is being logged: flightId=${flightId}`);
      }
      await deleteFlight(database, flightId);
      notifyLogbookChanged();
    },
    findJoinablePreviousFlight: async flightId =>
      (await findJoinablePair(database, flightId))?.earlier ?? null,
    async joinWithPreviousFlight(flightId) {
      await database.runTransaction(transaction =>
        joinWithPreviousFlight(transaction, flightId),
      );
      notifyLogbookChanged();
    },
    stopService() {},
  };
}
