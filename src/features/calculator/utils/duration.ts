import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import { parseNumberText } from '../../../shared/utils/parseNumberText';

export const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;
const CLOCK_DURATION = /^(\d*):([0-5]\d)(?::([0-5]\d))?$/;

/** Reads "90", "1:30" or "1:30:00" as minutes. Returns null for other text. */
export function parseDurationText(text: string): number | null {
  const match = CLOCK_DURATION.exec(text.trim());
  if (!match) {
    return parseNumberText(text);
  }
  const [, hours, minutes, seconds = 0] = match;
  return (
    Number(hours) * MINUTES_PER_HOUR +
    Number(minutes) +
    Number(seconds) / SECONDS_PER_MINUTE
  );
}

/** "1 h 30 min", "45 min", or under an hour "12 min 30 s". */
export function formatDuration(durationMinutes: number): string {
  const totalSeconds = Math.round(durationMinutes * SECONDS_PER_MINUTE);
  if (totalSeconds >= MINUTES_PER_HOUR * SECONDS_PER_MINUTE) {
    const totalMinutes = Math.round(durationMinutes);
    return i18n.t('calculator.duration.hours', {
      hours: formatNumber(Math.floor(totalMinutes / MINUTES_PER_HOUR)),
      minutes: totalMinutes % MINUTES_PER_HOUR,
    });
  }
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return seconds === 0
    ? i18n.t('calculator.duration.minutes', { minutes })
    : i18n.t('calculator.duration.seconds', { minutes, seconds });
}

/** Says how "1.5" is read, because it could be meant as hours. Undefined for whole minutes and other text. */
export function describeFractionalMinutes(text: string): string | undefined {
  const minutes = parseNumberText(text);
  return minutes === null || Number.isInteger(minutes)
    ? undefined
    : i18n.t('calculator.duration.reading', { time: formatDuration(minutes) });
}
