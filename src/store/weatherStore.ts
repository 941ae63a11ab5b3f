import { create } from 'zustand';

export type ReportKind = 'METAR' | 'TAF';

export interface WeatherReport {
  id: string;
  station: string;
  kind: ReportKind;
  /** The whole broadcast record. It is unique among the stored reports. */
  rawText: string;
  /** Epoch time of the latest reception of this text. */
  receivedAt: number;
}

/** What the first groups of a report say. Times are epoch milliseconds. */
export interface ReportHeader {
  station: string;
  kind: ReportKind;
  /** True for a special observation, an amendment or a correction. */
  isRevision: boolean;
  /** Null where the text has no time group, as in military forecasts. */
  issuedAt: number | null;
  /** The period of a TAF. */
  validity: { startsAt: number; endsAt: number } | null;
}

export type DatedReport = WeatherReport & ReportHeader;

interface WeatherState {
  /** A report keeps its object identity until it is received again. */
  reports: DatedReport[];
  /** Stations with at least one report. */
  stationCount: number;
  /** While `failed`, reports are held in memory only. */
  storageStatus: 'loading' | 'ready' | 'failed';
}

export const useWeatherStore = create<WeatherState>(() => ({
  reports: [],
  stationCount: 0,
  storageStatus: 'loading',
}));
