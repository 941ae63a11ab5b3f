import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import type {
  Flight,
  FlightAlert,
  TrackSample,
} from '../../logbook/utils/flight';
import { createFieldError } from './backupErrors';
import { MAX_ITEM_COUNT } from './backupLimits';
import { alertSchema, flightSchema, pointSchema } from './backupSchema';
import { validateValue } from './validateValue';

export interface BackupFlight extends Flight {
  points: TrackSample[];
  alerts: FlightAlert[];
}

const INTERRUPTED_FIELDS = {
  state: 'interrupted',
  landingAt: null,
  arrLat: null,
  arrLon: null,
} as const;

/**
 * Validates one flight of a backup as its parts are parsed. Its points and
 * alerts come first: its own fields may be anywhere before its closing brace.
 */
export function createFlightAssembler(flightIndex: number) {
  const points: TrackSample[] = [];
  const alerts: FlightAlert[] = [];
  /** The first point with each `flightId`. Of two different ids, one is wrong. */
  const pointIndicesByFlightId = new Map<string, number>();

  function addItem(
    list: 'points' | 'alerts',
    itemIndex: number,
    value: unknown,
  ) {
    if (itemIndex >= MAX_ITEM_COUNT) {
      const limit = formatNumber(MAX_ITEM_COUNT);
      const problem = i18n.t('backup.invalid.tooManyItems', { limit });
      throw createFieldError({ flightIndex }, list, problem);
    }
    const location = { flightIndex, list, itemIndex };
    if (list === 'alerts') {
      alerts.push(validateValue(alertSchema, value, location));
      return;
    }
    const { flightId, t, lat, lon, altFt, gsKt } = validateValue(
      pointSchema,
      value,
      location,
    );
    points.push({ t, lat, lon, altFt, gsKt });
    if (
      flightId !== undefined &&
      pointIndicesByFlightId.size < 2 &&
      !pointIndicesByFlightId.has(flightId)
    ) {
      pointIndicesByFlightId.set(flightId, itemIndex);
    }
  }

  function finishFlight(value: unknown): BackupFlight {
    const fields = validateValue(flightSchema, value, { flightIndex });
    for (const [flightId, itemIndex] of pointIndicesByFlightId) {
      if (flightId !== fields.id) {
        throw createFieldError(
          { flightIndex, list: 'points', itemIndex },
          'flightId',
          i18n.t('backup.invalid.foreignItem'),
        );
      }
    }
    const takeoffAt: number | null =
      fields.takeoffAt ?? points[0]?.t ?? fields.landingAt;
    if (takeoffAt === null) {
      const problem = i18n.t('backup.invalid.undated');
      throw createFieldError({ flightIndex }, 'takeoffAt', problem);
    }
    const flight = { ...fields, takeoffAt, points, alerts };
    // Nothing will log the rest of a flight that was airborne at the export.
    return flight.state === 'airborne'
      ? { ...flight, ...INTERRUPTED_FIELDS }
      : flight;
  }

  return { addItem, finishFlight };
}
