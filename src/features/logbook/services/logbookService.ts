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
  alerts: FlightAlert[];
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
    async readFlightDetail(flightId) {
      const flight = await readFlightSummary(database, flightId);
      if (!flight) {
        return null;
      }
      const points = await readTrackPoints(database, flightId);
      return { flight, points, alerts: await readAlerts(database, flightId) };
    },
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
