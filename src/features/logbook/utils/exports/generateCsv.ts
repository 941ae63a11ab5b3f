import { unparse } from 'papaparse';

import { MS_PER_HOUR } from '../../../../shared/utils/units';
import type { FlightSummary } from '../flight';
import { formatUtcDate, formatUtcTime } from './exportValues';
import { mapBatches } from './mapBatches';

type Cell = string | number | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses text of several lines, leading spaces and full-width signs. */
const FORMULA_START = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

function roundCell(value: number | null, decimalCount: number): Cell {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

/** The headers are part of the file format, so they are not translated. */
const COLUMNS: Record<string, (flight: FlightSummary) => Cell> = {
  'Date (UTC)': flight => formatUtcDate(flight.takeoffAt),
  Aircraft: flight => flight.tailNumber,
  From: flight => flight.depLabel,
  To: flight => flight.arrLabel,
  'Takeoff (UTC)': flight => formatUtcTime(flight.takeoffAt),
  'Landing (UTC)': ({ landingAt }) =>
    landingAt === null ? null : formatUtcTime(landingAt),
  'Duration (h)': flight => roundCell(flight.durationMs / MS_PER_HOUR, 2),
  Landings: flight => flight.landingCount,
  'Distance (NM)': flight => roundCell(flight.distanceNm, 1),
  'Peak ground speed (kt)': flight => roundCell(flight.peakGsKt, 0),
  'Maximum altitude (ft)': flight => roundCell(flight.maxAltFt, 0),
  'From latitude': flight => roundCell(flight.depLat, 5),
  'From longitude': flight => roundCell(flight.depLon, 5),
  'To latitude': flight => roundCell(flight.arrLat, 5),
  'To longitude': flight => roundCell(flight.arrLon, 5),
  State: flight => flight.state,
  Notes: flight => flight.notes,
  'Flight ID': flight => flight.id,
};

function formatRows(rows: Cell[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** The text of an RFC 4180 file with one row for each flight, in parts. */
export function* generateCsv(flights: FlightSummary[]): Generator<string> {
  const cellGetters = Object.values(COLUMNS);
  yield BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]);
  yield* mapBatches(flights, batch =>
    formatRows(
      batch.map(flight => cellGetters.map(getCell => getCell(flight))),
    ),
  );
}
