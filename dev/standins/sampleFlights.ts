import { v5 as createNamedUuid } from 'uuid';

import { insertFlight } from '../../src/features/logbook/services/flightRepository';
import type {
  FlightAlert,
  FlightState,
  FlightWithTrack,
} from '../../src/features/logbook/utils/flight';
import {
  advanceProgress,
  buildFlight,
  createProgress,
} from '../../src/features/logger/utils/flightProgress';
import type { Database } from '../../src/shared/database/database';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/shared/utils/units';
import { notifyLogbookChanged } from '../../src/store/logbookStore';
import {
  BACKCOUNTRY_ROUTE,
  BAY_TOUR_ROUTE,
  CIRCUIT,
  CROSS_COUNTRY_ROUTE,
  LIVERMORE_DEPARTURE_ROUTE,
} from './sampleRoutes';
import { buildSampleTrack, type Waypoint } from './sampleTrack';

function createFlightId(takeoffAt: number): string {
  return createNamedUuid(String(takeoffAt), createNamedUuid.URL);
}

function buildSampleFlight(
  route: Waypoint[],
  takeoffAt: number,
  state: FlightState = 'complete',
): FlightWithTrack {
  const id = createFlightId(takeoffAt);
  const track = buildSampleTrack(route, takeoffAt);
  const progress = track
    .slice(1)
    .reduce(advanceProgress, createProgress(track[0]));
  return {
    ...buildFlight({ id, tailNumber: 'N123AB' }, state, progress),
    points: track.map(({ t, lat, lon, altFt, gsKt }) => ({
      flightId: id,
      t,
      lat,
      lon,
      altFt,
      gsKt,
    })),
    alerts: [],
  };
}

/** KHAF to KAPC, with notes and one alert of each level. */
export function buildBayTour(
  takeoffAt = Date.parse('2027-01-09T14:05:00-08:00'),
): FlightWithTrack {
  const flight = buildSampleFlight(BAY_TOUR_ROUTE, takeoffAt);
  const encounters: [number, FlightAlert['level'], string, number, number][] = [
    [340, 'caution', 'N512SP', 1.4, 700],
    [520, 'warning', 'N88TB', 0.6, -300],
    [1000, 'converging', 'N4721G', 2.3, 400],
  ];
  const alerts = encounters.map(
    ([pointIndex, level, label, closestDistanceNm, closestRelAltFt]) => {
      const { t, lat, lon } = flight.points[pointIndex];
      return { t, lat, lon, level, label, closestDistanceNm, closestRelAltFt };
    },
  );
  return { ...flight, notes: 'Bay tour. Gusty on final.', alerts };
}

/** Touch-and-goes at KPAO, each circuit a little wider or tighter. */
export function buildCircuits(
  takeoffAt = Date.parse('2027-01-05T09:30:00-08:00'),
  circuitCount = 8,
): FlightWithTrack {
  const circuits = Array.from({ length: circuitCount }, (_, index) =>
    CIRCUIT.map(([lat, lon, altFt, gsKt]): Waypoint => {
      const offsetDeg = Math.sin(index * 2.4) * 0.004 * (altFt / 1000);
      return [lat + offsetDeg / 2, lon + offsetDeg, altFt, gsKt];
    }),
  );
  return buildSampleFlight(
    [[37.459, -122.113, 4, 36], ...circuits.flat(), [37.462, -122.116, 4, 24]],
    takeoffAt,
  );
}

/** Two flights at KPAO, 3 min apart, which can be joined. Oldest first. */
export function buildSplitLesson(
  takeoffAt = Date.parse('2027-01-07T16:00:00-08:00'),
): FlightWithTrack[] {
  const first = buildCircuits(takeoffAt, 3);
  const landingAt = first.points[first.points.length - 1].t;
  return [first, buildCircuits(landingAt + 3 * MS_PER_MINUTE, 2)];
}

/** Has coordinates and no labels. */
export function buildUnlabelledFlight(
  takeoffAt = Date.parse('2026-12-27T11:12:00-08:00'),
): FlightWithTrack {
  return buildSampleFlight(BACKCOUNTRY_ROUTE, takeoffAt);
}

export function buildInterruptedFlight(
  takeoffAt = Date.parse('2026-12-19T15:40:00-08:00'),
): FlightWithTrack {
  return buildSampleFlight(LIVERMORE_DEPARTURE_ROUTE, takeoffAt, 'interrupted');
}

/** KSQL to KAWO, with about 11,000 points. */
export function buildSixHourFlight(
  takeoffAt = Date.parse('2026-11-21T08:15:00-08:00'),
): FlightWithTrack {
  return buildSampleFlight(CROSS_COUNTRY_ROUTE, takeoffAt);
}

/** One flight of each kind, newest first. None can be joined. */
export function buildSampleLogbook(): FlightWithTrack[] {
  return [
    buildBayTour(),
    buildCircuits(),
    buildUnlabelledFlight(),
    buildInterruptedFlight(),
    buildSixHourFlight(),
  ];
}

/** One flight a day, built on demand. 500 of them have about 1.3 million points. */
export function* generateFlights(
  flightCount: number,
): Generator<FlightWithTrack> {
  const templates = [
    buildBayTour(0),
    buildCircuits(0, 16),
    buildUnlabelledFlight(0),
    buildCircuits(0, 10),
    buildInterruptedFlight(0),
    buildBayTour(0),
    buildCircuits(0, 12),
    buildSixHourFlight(0),
  ];
  for (let index = 0; index < flightCount; index++) {
    const flight = templates[index % templates.length];
    const takeoffAt = Date.parse('2027-01-09T10:00:00Z') - index * MS_PER_DAY;
    const id = createFlightId(takeoffAt);
    yield {
      ...flight,
      id,
      takeoffAt,
      landingAt:
        flight.landingAt === null ? null : takeoffAt + flight.landingAt,
      points: flight.points.map(point => ({
        ...point,
        flightId: id,
        t: takeoffAt + point.t,
      })),
      alerts: flight.alerts.map(alert => ({
        ...alert,
        t: takeoffAt + alert.t,
      })),
    };
  }
}

export async function storeFlights(
  database: Database,
  flights: Iterable<FlightWithTrack>,
): Promise<void> {
  await database.runTransaction(async transaction => {
    for (const flight of flights) {
      await insertFlight(transaction, flight);
    }
  });
  notifyLogbookChanged();
}
