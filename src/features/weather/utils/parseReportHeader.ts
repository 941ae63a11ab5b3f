import type { ReportHeader } from '../../../store/weatherStore';
import { resolveReportTime } from './resolveReportTime';

/**
 * Kind, revision, station, then the optional issue time (which `AM` or `SP`
 * can be joined to), revision and validity.
 */
const HEADER_PATTERN =
  /^(METAR|SPECI|TAF)([. ](?:AMD|COR))?\s+([A-Z0-9]{3,4})(?=\s|$)(?:\s+(\d{6})Z(AM|SP)?)?(\s+(?:AMD|COR)\b)?(?:\s+(\d{4})\/(\d{4})\b)?/;

/** `digits` is "DDHH" or "DDHHMM". */
function resolveTimeGroup(
  digits: string | undefined,
  receivedAt: number,
): number | null {
  if (digits === undefined) {
    return null;
  }
  const day = Number(digits.slice(0, 2));
  const hour = Number(digits.slice(2, 4));
  const minute = Number(digits.slice(4));
  return resolveReportTime({ day, hour, minute }, receivedAt);
}

/**
 * Returns null for a record that is no METAR or TAF of a named station.
 * `receivedAt` supplies the month and year of the report's times.
 */
export function parseReportHeader(
  rawText: string,
  receivedAt: number,
): ReportHeader | null {
  const match = HEADER_PATTERN.exec(rawText);
  if (!match) {
    return null;
  }
  const [, type, typeSuffix, station, time, timeSuffix, modifier, start, end] =
    match;
  const startsAt = resolveTimeGroup(start, receivedAt);
  const endsAt = resolveTimeGroup(end, receivedAt);
  return {
    station,
    kind: type === 'TAF' ? 'TAF' : 'METAR',
    isRevision:
      type === 'SPECI' || Boolean(typeSuffix ?? timeSuffix ?? modifier),
    issuedAt: resolveTimeGroup(time, receivedAt),
    validity:
      startsAt === null || endsAt === null ? null : { startsAt, endsAt },
  };
}

/** Returns the groups that follow the header, separated by single spaces. */
export function extractReportBody(rawText: string): string {
  return rawText
    .replace(HEADER_PATTERN, '')
    .split('=')[0]
    .trim()
    .replace(/\s+/g, ' ');
}
