import type {
  IAbstractWeatherContainer,
  IWind,
  Visibility as ParsedVisibility,
} from 'metar-taf-parser';

import { KT_PER_METER_PER_SECOND } from '../../../shared/utils/units';
import {
  MAX_MVFR_CEILING_FT,
  type Conditions,
  type Visibility,
  type Wind,
} from './conditions';
import { extractReportBody } from './parseReportHeader';

/** US reports in metres count 1,600 to the mile: "4800" is 3 SM, not 2.98. */
const REPORTED_METERS_PER_MILE = 1600;
const BOUNDS = { P: 'above', M: 'below' } as const;

/** Text that metar-taf-parser would misread, and what it is given instead. */
const BODY_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Remarks hold numbers that pass for a wind or a visibility.
  [/(^| )(RMK|AMD|COR \d{4}|LAST|AUTOMATED)\b.*/, ''],
  // In a military TAF, remarks follow QNH or WND up to the next change group.
  [/ (QNH\d{4}INS|WND)\b.*?(?= (FM\d{6}|BECMG|TEMPO|PROB\d\d)\b|$)/g, ''],
  // The parser takes the first five digits of a malformed wind group.
  [/(^| )(?=(VRB|[0-3]\d\d)\d\d)(?!\w{5}(G\d{2,3})?(KT|MPS)\b)\S+/g, ''],
  // It drops these, which would make a clear sky look unreported.
  [/\b(CLR|NCD)\b/g, 'SKC'],
  // It drops a cloud height of zero and sixteenths of a mile.
  [/\b(BKN|OVC)000\w*/g, 'VV000'],
  [/\bM?[135]\/16SM\b/g, 'M1/2SM'],
  // It drops a ceiling whose height is not three digits, as if the sky had none.
  [/\b(BKN|OVC|VV)(?!\d{3}(?!\d))\S*/g, 'BKN///'],
  // Typed by hand, "11/2SM" would be 5.5 SM and "10 SM" would be 0 SM.
  [/\b([12])([1357]\/[248]SM)\b/g, '$1 $2'],
  [/(\d) SM\b/g, '$1SM'],
];

/** The groups of `rawText` after its header, in a form that the parser reads correctly. */
export function prepareReportBody(rawText: string): string {
  return BODY_REPLACEMENTS.reduce(
    (body, [pattern, replacement]) => body.replace(pattern, replacement),
    extractReportBody(rawText),
  );
}

function readWind({ degrees, speed, gust, unit }: IWind): Wind {
  const ktPerUnit = unit === 'MPS' ? KT_PER_METER_PER_SECOND : 1;
  return {
    directionDeg: degrees ?? null,
    speedKt: speed * ktPerUnit,
    gustKt: gust === undefined ? null : gust * ktPerUnit,
  };
}

function readVisibility(parsed: ParsedVisibility): Visibility {
  const { value, unit, indicator } = parsed;
  return {
    distanceSm: unit === 'SM' ? value : value / REPORTED_METERS_PER_MILE,
    bound: indicator ? BOUNDS[indicator] : null,
  };
}

function readCeilingFt(parsed: IAbstractWeatherContainer): number | null {
  const heightsFt = parsed.clouds
    .filter(({ quantity }) => quantity === 'BKN' || quantity === 'OVC')
    .map(({ height }) => height);
  if (parsed.verticalVisibility !== undefined) {
    heightsFt.push(parsed.verticalVisibility);
  }
  if (heightsFt.length === 0) {
    return parsed.clouds.length > 0 || parsed.cavok ? Infinity : null;
  }
  const knownHeightsFt = heightsFt.filter(height => height !== undefined);
  const lowestFt = Math.min(...knownHeightsFt);
  // Layers are listed upward, so a first one with no height leaves the ceiling unknown.
  // A low layer above it is kept, because it still limits the category.
  return heightsFt[0] === undefined && lowestFt > MAX_MVFR_CEILING_FT
    ? null
    : lowestFt;
}

/** Converts a parsed METAR or TAF period to the units of the app. */
export function readConditions(parsed: IAbstractWeatherContainer): Conditions {
  return {
    wind: parsed.wind ? readWind(parsed.wind) : null,
    visibility: parsed.visibility ? readVisibility(parsed.visibility) : null,
    ceilingFt: readCeilingFt(parsed),
    phenomena: parsed.weatherConditions,
  };
}
