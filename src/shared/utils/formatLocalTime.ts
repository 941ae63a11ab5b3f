import { format } from 'date-fns/format';

const PATTERNS = {
  month: 'MMMM yyyy',
  shortDay: 'd\u00A0MMM',
  day: 'EEE d MMM',
  date: 'EEE d MMM yyyy',
  weekdayMinute: 'EEE\u00A0HH:mm',
  minute: 'HH:mm',
  second: 'HH:mm:ss',
  fileDate: 'yyyy-MM-dd',
  fileMinute: 'yyyy-MM-dd-HHmm',
};

/** Formats epoch milliseconds or an ISO 8601 string in the phone's time zone. */
export function formatLocalTime(
  time: number | string,
  pattern: keyof typeof PATTERNS,
): string {
  return format(time, PATTERNS[pattern]);
}
