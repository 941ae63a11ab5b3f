import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import type { FlightSummary } from './flight';

/** The flights that fill a phone's screen, which is all that the logbook reads to open. */
export const FIRST_PAGE_SIZE = 10;

export type LogbookItem =
  | { type: 'month'; key: string; title: string }
  | { type: 'flight'; key: string; flight: FlightSummary };

/** Puts a heading before the first flight of each month. `flights` is sorted by takeoff time. */
export function buildLogbookItems(flights: FlightSummary[]): LogbookItem[] {
  const items: LogbookItem[] = [];
  let currentMonth: string | undefined;
  for (const flight of flights) {
    const month = formatLocalTime(flight.takeoffAt, 'month');
    if (month !== currentMonth) {
      items.push({ type: 'month', key: `month:${month}`, title: month });
      currentMonth = month;
    }
    items.push({ type: 'flight', key: `flight:${flight.id}`, flight });
  }
  return items;
}
