import { parseMetar } from 'metar-taf-parser';

import { HPA_PER_INHG } from '../../../shared/utils/units';
import type { Conditions } from './conditions';
import { prepareReportBody, readConditions } from './parserAdapter';

export interface Observation extends Conditions {
  temperatureC: number | null;
  dewPointC: number | null;
  altimeterInHg: number | null;
}

/** The parser requires a station and a time; `parseReportHeader` reads the real ones. */
const PLACEHOLDER_HEADER = 'ZZZZ 010000Z';

/** The parser drops a temperature that has no dew point, such as "05/". */
function readLoneTemperatureC(body: string): number | null {
  const match = /(?:^| )(M?\d\d)\/(?:M|\/\/)?(?= |$)/.exec(body);
  return match && Number(match[1].replace('M', '-'));
}

/** Returns null if the parser rejects `rawText` or finds no element in it. */
export function decodeMetar(rawText: string): Observation | null {
  try {
    const body = prepareReportBody(rawText);
    const metar = parseMetar(`${PLACEHOLDER_HEADER} ${body}`);
    const { altimeter } = metar;
    const observation = {
      ...readConditions(metar),
      temperatureC: metar.temperature ?? readLoneTemperatureC(body),
      dewPointC: metar.dewPoint ?? null,
      altimeterInHg: altimeter
        ? altimeter.value / (altimeter.unit === 'hPa' ? HPA_PER_INHG : 1)
        : null,
    };
    const { phenomena, ...elements } = observation;
    const hasElement =
      phenomena.length > 0 ||
      Object.values(elements).some(element => element !== null);
    return hasElement ? observation : null;
  } catch {
    return null;
  }
}
