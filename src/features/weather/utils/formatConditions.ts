import type { IWeatherCondition } from 'metar-taf-parser';

import { i18n } from '../../../i18n';
import {
  formatDegrees,
  formatNumber,
  UNKNOWN_VALUE,
} from '../../../shared/utils/format';
import type { Conditions, Visibility, Wind } from './conditions';
import type { Observation } from './decodeMetar';
import { joinDetails } from './formatReport';

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
/** From this visibility on, reports give whole miles. */
const MIN_WHOLE_VISIBILITY_SM = 3;

/** "Calm", "310° 12 kt" or, to fit a narrow card, "280° 9G17". */
export function formatWind(wind: Wind | null): string {
  if (wind === null) {
    return UNKNOWN_VALUE;
  }
  const { directionDeg, speedKt, gustKt } = wind;
  if (speedKt === 0 && gustKt === null) {
    return i18n.t('weather.wind.calm');
  }
  const direction =
    directionDeg === null
      ? i18n.t('weather.wind.variable')
      : formatDegrees(directionDeg);
  const suffix =
    gustKt === null
      ? ` ${i18n.t('common.units.kt')}`
      : `G${formatNumber(gustKt)}`;
  return `${direction} ${formatNumber(speedKt)}${suffix}`;
}

function formatMiles(distanceSm: number): string {
  if (distanceSm >= MIN_WHOLE_VISIBILITY_SM) {
    return formatNumber(distanceSm);
  }
  const eighthCount = Math.floor(distanceSm * 8);
  const wholeMiles = Math.floor(eighthCount / 8);
  return `${wholeMiles || ''}${EIGHTHS[eighthCount % 8]}` || '0';
}

/** "10 SM", "1½ SM", "6+ SM" or "<¼ SM". */
export function formatVisibility(visibility: Visibility | null): string {
  if (visibility === null) {
    return UNKNOWN_VALUE;
  }
  const prefix = visibility.bound === 'below' ? '<' : '';
  const suffix = visibility.bound === 'above' ? '+' : '';
  return i18n.t('weather.visibility.miles', {
    miles: prefix + formatMiles(visibility.distanceSm) + suffix,
  });
}

export function formatCeiling(ceilingFt: number | null): string {
  if (ceilingFt === null) {
    return UNKNOWN_VALUE;
  }
  return ceilingFt === Infinity
    ? i18n.t('weather.ceiling.none')
    : `${formatNumber(ceilingFt)} ${i18n.t('common.units.ft')}`;
}

function formatPhenomenon(condition: IWeatherCondition): string {
  const { intensity, descriptive, phenomenons } = condition;
  // The intensity of "+TSRA" is that of the rain.
  if (descriptive === 'TS' && phenomenons.length > 0) {
    const precipitation = formatPhenomenon({ intensity, phenomenons });
    return `${i18n.t('weather.codes.TS')}, ${precipitation}`;
  }
  // "-SHRA" is spoken as "light rain showers".
  const codes =
    descriptive === 'SH'
      ? [intensity, ...phenomenons, descriptive]
      : [intensity, descriptive, ...phenomenons];
  return codes
    .filter(code => code !== undefined)
    .map(code => i18n.t(`weather.codes.${code}`))
    .join(' ');
}

/** "Light rain, mist", or an empty string. */
export function formatPhenomena({ phenomena }: Conditions): string {
  const text = phenomena.map(formatPhenomenon).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "16 °C · dew 8 °C · 30.04 inHg", without the elements that are missing. */
export function formatAirData(observation: Observation): string {
  const { temperatureC, dewPointC, altimeterInHg } = observation;
  return joinDetails([
    temperatureC !== null &&
      i18n.t('weather.temperature', {
        temperature: formatNumber(temperatureC),
      }),
    dewPointC !== null &&
      i18n.t('weather.dewPoint', { temperature: formatNumber(dewPointC) }),
    altimeterInHg !== null &&
      i18n.t('weather.altimeter', {
        altimeter: formatNumber(altimeterInHg, 2),
      }),
  ]);
}
