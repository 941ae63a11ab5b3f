import type { LatLon } from '../../../shared/types';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import type { DatedReport, ReportKind } from '../../../store/weatherStore';
import {
  findAirportByIdentifier,
  type Airport,
} from '../../airports/utils/airportLookup';
import { selectNewestReports } from './reportOrder';

/** Both are null for a station that is not in the airport table. */
interface StationDetails {
  stationName: string | null;
  /** Also null with no position. */
  distanceNm: number | null;
}

export interface ReportRow extends StationDetails {
  /** The same for every report of one station and kind. */
  key: string;
  report: DatedReport;
}

export interface ReportFilter {
  stationText: string;
  kind: ReportKind | 'all';
}

/** Every row is rebuilt when a report arrives, and a lookup in the airport table is too slow for that. */
const airportsByStation = new Map<string, Airport | null>();

function findStationAirport(station: string): Airport | null {
  let airport = airportsByStation.get(station);
  if (airport === undefined) {
    airport = findAirportByIdentifier(station);
    airportsByStation.set(station, airport);
  }
  return airport;
}

export function getStationDetails(
  station: string,
  position: LatLon | null,
): StationDetails {
  const airport = findStationAirport(station);
  return {
    stationName: airport?.name ?? null,
    distanceNm: airport && position && computeDistanceNm(position, airport),
  };
}

function compareNearestFirst(first: ReportRow, second: ReportRow): number {
  if (first.distanceNm !== second.distanceNm) {
    return (first.distanceNm ?? Infinity) - (second.distanceNm ?? Infinity);
  }
  return first.key < second.key ? -1 : 1;
}

/** One row for each station and kind: nearest first, then by station, with METAR before TAF. */
export function buildReportRows(
  reports: DatedReport[],
  position: LatLon | null,
): ReportRow[] {
  return selectNewestReports(reports)
    .map(report => {
      const { station, kind } = report;
      const { stationName, distanceNm } = getStationDetails(station, position);
      return { key: `${station} ${kind}`, report, stationName, distanceNm };
    })
    .sort(compareNearestFirst);
}

/** Matches any part of the station identifier, in any letter case. */
export function filterReportRows(
  rows: ReportRow[],
  { stationText, kind }: ReportFilter,
): ReportRow[] {
  const query = stationText.trim().toUpperCase();
  return rows.filter(
    ({ report }) =>
      (kind === 'all' || report.kind === kind) &&
      report.station.includes(query),
  );
}
