import type { IWeatherCondition } from 'metar-taf-parser';

export interface Wind {
  /** True direction that the wind blows from; null if it is variable. */
  directionDeg: number | null;
  speedKt: number;
  gustKt: number | null;
}

export interface Visibility {
  distanceSm: number;
  /** Whether the real visibility is above or below `distanceSm`. */
  bound: 'above' | 'below' | null;
}

/** An element that the report does not give is null. */
export interface Conditions {
  wind: Wind | null;
  visibility: Visibility | null;
  /** Height above the station; Infinity if the sky is reported and has no ceiling. */
  ceilingFt: number | null;
  phenomena: IWeatherCondition[];
}

/** From best to worst. */
const FLIGHT_CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;

type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

export const MAX_MVFR_CEILING_FT = 3000;

/** Less than the smallest reported step, so that "below 1 SM" falls under the 1 SM limit. */
const BOUND_OFFSET_SM = 0.01;

function getEffectiveVisibilitySm({ distanceSm, bound }: Visibility): number {
  if (bound === null) {
    return distanceSm;
  }
  return distanceSm + (bound === 'above' ? BOUND_OFFSET_SM : -BOUND_OFFSET_SM);
}

/** The worse of the categories of ceiling and visibility; null if both are missing. */
export function computeFlightCategory(
  conditions: Conditions,
): FlightCategory | null {
  if (conditions.ceilingFt === null && conditions.visibility === null) {
    return null;
  }
  const ceilingFt = conditions.ceilingFt ?? Infinity;
  const visibilitySm = conditions.visibility
    ? getEffectiveVisibilitySm(conditions.visibility)
    : Infinity;
  if (ceilingFt < 500 || visibilitySm < 1) {
    return 'LIFR';
  }
  if (ceilingFt < 1000 || visibilitySm < 3) {
    return 'IFR';
  }
  return ceilingFt <= MAX_MVFR_CEILING_FT || visibilitySm <= 5 ? 'MVFR' : 'VFR';
}

/** The unreported element that could make the flight category worse, if there is one. */
export function findMissingElement(
  conditions: Conditions,
): 'ceiling' | 'visibility' | null {
  const category = computeFlightCategory(conditions);
  if (category === null || category === 'LIFR') {
    return null;
  }
  if (conditions.ceilingFt === null) {
    return 'ceiling';
  }
  return conditions.visibility === null ? 'visibility' : null;
}

/** Higher for a worse flight category; -1 with none. */
export function computeSeverity(conditions: Conditions): number {
  const category = computeFlightCategory(conditions);
  return category === null ? -1 : FLIGHT_CATEGORIES.indexOf(category);
}
