import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';

/** The file is refused. `reason` tells the user why. */
export class InvalidBackupError extends Error {
  constructor(readonly reason: string) {
    super(`${i18n.t('backup.invalid.title')}. ${reason}`);
  }
}

export class FlightInProgressError extends Error {}

/** The export would exceed a limit of the format, and so could not be imported. */
export class LogbookTooLargeError extends Error {}

/** Where a value is in the file. Indices count from 0. */
export interface BackupLocation {
  flightIndex?: number;
  list?: 'points' | 'alerts';
  itemIndex?: number;
}

/** `field` is empty for the flight or item as a whole. `problem` completes the sentence. */
export function createFieldError(
  { flightIndex, list, itemIndex = 0 }: BackupLocation,
  field: string,
  problem: string,
): InvalidBackupError {
  const location =
    flightIndex === undefined
      ? ''
      : i18n.t(`backup.invalid.location.${list ?? 'flight'}`, {
          flightNumber: formatNumber(flightIndex + 1),
          itemNumber: formatNumber(itemIndex + 1),
        });
  const key = field === '' ? 'record' : 'field';
  return new InvalidBackupError(
    i18n.t(`backup.invalid.${key}`, { field, location, problem }),
  );
}

export function createLimitError(
  key: 'textTooLong' | 'tooDeep' | 'tooManyFlights',
  limit: number,
): InvalidBackupError {
  return new InvalidBackupError(
    i18n.t(`backup.invalid.${key}`, { limit: formatNumber(limit) }),
  );
}

export function createNewerVersionError(version: number): InvalidBackupError {
  return new InvalidBackupError(
    i18n.t('backup.invalid.newerVersion', { version }),
  );
}
