import { i18n } from '../../../i18n';
import {
  formatCoordinates,
  formatNumber,
  formatSignedNumber,
} from '../../../shared/utils/format';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { roundToStep } from '../../../shared/utils/math';
import type { Flight, FlightSummary } from './flight';

export type Endpoint = 'dep' | 'arr';

const NO_BREAK_SPACE = '\u00A0';
/** About 10 m, enough to tell one runway from another. */
const PRECISE_DECIMAL_COUNT = 4;
const VERTICAL_SPEED_STEP_FPM = 10;

/** "14:05 – 14:47", or the takeoff time alone while airborne. */
export function formatTimeRange({
  takeoffAt,
  durationMs,
  state,
}: FlightSummary): string {
  const start = formatLocalTime(takeoffAt, 'minute');
  return state === 'airborne'
    ? start
    : `${start} – ${formatLocalTime(takeoffAt + durationMs, 'minute')}`;
}

/** Never wraps between latitude and longitude. Undefined where the position is unknown. */
export function formatEndpointPosition(
  flight: Flight,
  endpoint: Endpoint,
  decimalCount = PRECISE_DECIMAL_COUNT,
): string | undefined {
  const lat = flight[`${endpoint}Lat`];
  const lon = flight[`${endpoint}Lon`];
  return lat === null || lon === null
    ? undefined
    : formatCoordinates({ lat, lon }, decimalCount).replace(
        ' ',
        NO_BREAK_SPACE,
      );
}

/** What stands in for an endpoint that has neither a label nor a position. */
export function describeMissingEndpoint(
  { state }: Flight,
  endpoint: Endpoint,
): string {
  return endpoint === 'arr' && state !== 'complete'
    ? i18n.t(`logbook.route.${state}`)
    : i18n.t('logbook.route.unknown');
}

function describeEndpoint(flight: Flight, endpoint: Endpoint): string {
  return (
    flight[`${endpoint}Label`] ||
    (formatEndpointPosition(flight, endpoint, 2) ??
      describeMissingEndpoint(flight, endpoint))
  );
}

/** "KHAF → KAPC", or "KHAF to KAPC" for a screen reader. */
export function describeRoute(
  flight: Flight,
  form: 'text' | 'spoken' = 'text',
): string {
  return i18n.t(`logbook.route.${form}`, {
    departure: describeEndpoint(flight, 'dep'),
    arrival: describeEndpoint(flight, 'arr'),
  });
}

export function describeSpeed(gsKt: number | null): string {
  return i18n.t('logbook.speed', { value: formatNumber(gsKt) });
}

export function describeAltitude(altFt: number | null): string {
  return i18n.t('logbook.altitude', { value: formatNumber(altFt) });
}

export function describeVerticalSpeed(vsFpm: number | null): string {
  return i18n.t('logbook.verticalSpeed', {
    value: formatSignedNumber(
      vsFpm === null ? null : roundToStep(vsFpm, VERTICAL_SPEED_STEP_FPM),
    ),
  });
}
