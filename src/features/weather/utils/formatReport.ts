import { i18n } from '../../../i18n';
import { formatDistanceNm } from '../../../shared/utils/format';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../shared/utils/units';
import type { ForecastPeriod } from './decodeTaf';

const CHANGE_GROUP_START = / (?=FM\d{4}|BECMG|PROB\d\d|TEMPO)/g;

/** Joins the details that are present into one line, which wraps only between details. */
export function joinDetails(details: (string | false | null)[]): string {
  return details
    .filter(detail => typeof detail === 'string')
    .map(detail => detail.replace(/ /g, '\u00A0'))
    .join('\u00A0· ');
}

/** Replaces the broadcast's line breaks, which suit a teleprinter, with one line for each period. */
export function formatRawText(rawText: string): string {
  return rawText
    .replace(/\s+/g, ' ')
    .replace(CHANGE_GROUP_START, '\n')
    .replace(/(PROB\d\d)\nTEMPO/g, '$1 TEMPO');
}

export function formatAge(ageMs: number | null): string {
  if (ageMs === null) {
    return i18n.t('weather.age.unknown');
  }
  if (ageMs >= MS_PER_DAY) {
    return i18n.t('weather.age.overOneDay');
  }
  const minutes = Math.floor(ageMs / MS_PER_MINUTE);
  return minutes < 60
    ? i18n.t('weather.age.minutes', { minutes })
    : i18n.t('weather.age.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

export function formatStationDistance(distanceNm: number): string {
  return i18n.t('weather.distance', { distance: formatDistanceNm(distanceNm) });
}

/** "Sun 10:00 – 13:00", with the second weekday only if it differs. */
export function formatPeriodRange({
  startsAt,
  endsAt,
}: ForecastPeriod): string {
  const isOneDay =
    formatLocalTime(startsAt, 'day') === formatLocalTime(endsAt, 'day');
  return i18n.t('weather.forecast.range', {
    start: formatLocalTime(startsAt, 'weekdayMinute'),
    end: isOneDay
      ? formatLocalTime(endsAt, 'minute')
      : formatLocalTime(endsAt, 'weekdayMinute'),
  });
}
