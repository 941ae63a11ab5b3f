import { parseTAF, type ITAF, type TAFTrend } from 'metar-taf-parser';

import type { DatedReport } from '../../../store/weatherStore';
import { computeSeverity, type Conditions } from './conditions';
import { prepareReportBody, readConditions } from './parserAdapter';
import { resolveReportTime } from './resolveReportTime';

export interface ForecastPeriod {
  /** The first period counts as `FM`. */
  change: `${TAFTrend['type']}`;
  probabilityPercent: number | null;
  startsAt: number;
  /** For `BECMG`, the time by which the change is complete. */
  endsAt: number;
  /** Includes the prevailing elements that the period leaves unchanged. */
  conditions: Conditions;
}

type Validity = NonNullable<DatedReport['validity']>;

/** The parser requires a station and a validity; `parseReportHeader` reads the real ones. */
const PLACEHOLDER_HEADER = 'TAF ZZZZ 0100/0124';

function mergeConditions(
  prevailing: Conditions,
  change: Conditions,
): Conditions {
  return {
    wind: change.wind ?? prevailing.wind,
    visibility: change.visibility ?? prevailing.visibility,
    ceilingFt: change.ceilingFt ?? prevailing.ceilingFt,
    phenomena: (change.phenomena.length > 0 ? change : prevailing).phenomena,
  };
}

/** Returns null if a change group has an impossible time. */
function buildPeriods(taf: ITAF, validity: Validity): ForecastPeriod[] | null {
  let prevailing = readConditions(taf);
  let lastFromPeriod: ForecastPeriod = {
    change: 'FM',
    probabilityPercent: null,
    ...validity,
    conditions: prevailing,
  };
  const periods = [lastFromPeriod];

  for (const trend of taf.trends) {
    const { startDay, startHour, startMinutes, endDay, endHour } =
      trend.validity;
    const startsAt = resolveReportTime(
      { day: startDay, hour: startHour, minute: startMinutes },
      validity.startsAt,
    );
    const endsAt =
      endDay === undefined || endHour === undefined
        ? validity.endsAt
        : resolveReportTime({ day: endDay, hour: endHour }, validity.startsAt);
    if (startsAt === null || endsAt === null) {
      return null;
    }
    const stated = readConditions(trend);
    const period: ForecastPeriod = {
      change: trend.type,
      probabilityPercent: trend.probability ?? null,
      startsAt,
      endsAt,
      conditions:
        trend.type === 'FM' ? stated : mergeConditions(prevailing, stated),
    };
    periods.push(period);
    if (period.change === 'FM') {
      lastFromPeriod.endsAt = startsAt;
      lastFromPeriod = period;
    }
    if (period.change === 'FM' || period.change === 'BECMG') {
      prevailing = period.conditions;
    }
  }
  return periods;
}

/** Returns the periods in the order of the text, or null if it cannot be decoded. */
export function decodeTaf({
  rawText,
  validity,
}: Pick<DatedReport, 'rawText' | 'validity'>): ForecastPeriod[] | null {
  if (validity === null) {
    return null;
  }
  try {
    const body = prepareReportBody(rawText);
    return buildPeriods(parseTAF(`${PLACEHOLDER_HEADER} ${body}`), validity);
  } catch {
    return null;
  }
}

/** The period whose conditions prevail at `epochMs`; the first one before the TAF starts. */
export function findPrevailingPeriod(
  periods: ForecastPeriod[],
  epochMs: number,
): ForecastPeriod {
  const establishedPeriods = periods.filter(
    ({ change, startsAt, endsAt }) =>
      (change === 'FM' && startsAt <= epochMs) ||
      (change === 'BECMG' && endsAt <= epochMs),
  );
  return establishedPeriods.pop() ?? periods[0];
}

/** The worst period in progress at `epochMs`, if its category is worse than the prevailing one. */
export function findDeterioration(
  periods: ForecastPeriod[],
  epochMs: number,
): ForecastPeriod | null {
  const prevailing = findPrevailingPeriod(periods, epochMs);
  const worst = periods
    .filter(
      ({ change, startsAt, endsAt }) =>
        change !== 'FM' && startsAt <= epochMs && epochMs < endsAt,
    )
    .reduce(
      (worse, period) =>
        computeSeverity(period.conditions) > computeSeverity(worse.conditions)
          ? period
          : worse,
      prevailing,
    );
  return worst === prevailing ? null : worst;
}
