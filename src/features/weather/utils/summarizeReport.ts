import type { DatedReport } from '../../../store/weatherStore';
import type { Conditions } from './conditions';
import { decodeMetar, type Observation } from './decodeMetar';
import {
  decodeTaf,
  findDeterioration,
  findPrevailingPeriod,
  type ForecastPeriod,
} from './decodeTaf';

export interface ReportSummary {
  /** The observed conditions, or those forecast to prevail. */
  conditions: Conditions | Observation;
  /** A worse forecast period that is in progress. */
  deterioration: ForecastPeriod | null;
}

/** What `report` says about the time `epochMs`; null if it cannot be decoded. */
export function summarizeReport(
  report: DatedReport,
  epochMs: number,
): ReportSummary | null {
  if (report.kind === 'METAR') {
    const conditions = decodeMetar(report.rawText);
    return conditions && { conditions, deterioration: null };
  }
  const periods = decodeTaf(report);
  return (
    periods && {
      conditions: findPrevailingPeriod(periods, epochMs).conditions,
      deterioration: findDeterioration(periods, epochMs),
    }
  );
}
