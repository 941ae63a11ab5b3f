import type { ParsedElementInfo } from '@streamparser/json';

import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import {
  createFieldError,
  createLimitError,
  createNewerVersionError,
  InvalidBackupError,
} from './backupErrors';
import { FORMAT_VERSION, MAX_FLIGHT_COUNT } from './backupLimits';
import { headerSchema, type BackupHeader } from './backupSchema';
import { createBoundedJsonParser } from './boundedJsonParser';
import { createFlightAssembler, type BackupFlight } from './flightAssembler';
import { validateValue } from './validateValue';

/** How many objects and arrays enclose each kind of value. */
const DEPTHS = { root: 0, rootField: 1, flight: 2, flightField: 3, item: 4 };

function isItemList(key: unknown): key is 'points' | 'alerts' {
  return key === 'points' || key === 'alerts';
}

/** Turns the chunks of a backup into validated flights. Throws InvalidBackupError. */
export function createBackupParser() {
  const flightIndicesById = new Map<string, number>();
  const completedFlights: BackupFlight[] = [];
  const completedLists = new Set<string>();
  let assembler = createFlightAssembler(0);
  let hasVersion = false;
  let header: BackupHeader | null = null;

  /** A repeated key would join two lists, since their entries are streamed. */
  function completeList(list: string, flightIndex?: number) {
    if (completedLists.has(list)) {
      const problem = i18n.t('backup.invalid.repeated');
      throw createFieldError({ flightIndex }, list, problem);
    }
    completedLists.add(list);
  }

  function completeFlight(flightIndex: number, value: unknown) {
    if (flightIndex >= MAX_FLIGHT_COUNT) {
      throw createLimitError('tooManyFlights', MAX_FLIGHT_COUNT);
    }
    const flight = assembler.finishFlight(value);
    const earlierIndex = flightIndicesById.get(flight.id);
    if (earlierIndex !== undefined) {
      const flightNumber = formatNumber(earlierIndex + 1);
      const problem = i18n.t('backup.invalid.duplicateId', { flightNumber });
      throw createFieldError({ flightIndex }, 'id', problem);
    }
    flightIndicesById.set(flight.id, flightIndex);
    completedFlights.push(flight);
    completedLists.delete('points');
    completedLists.delete('alerts');
    assembler = createFlightAssembler(flightIndex + 1);
  }

  function handleRootField({ key, value }: ParsedElementInfo) {
    if (key === 'flights') {
      completeList(key);
    } else if (key === 'formatVersion') {
      hasVersion = true;
      if (Number.isInteger(value) && Number(value) > FORMAT_VERSION) {
        throw createNewerVersionError(Number(value));
      }
    }
  }

  function handleValue(element: ParsedElementInfo): boolean {
    const { stack, key, value } = element;
    const depth = stack.length;
    if (depth > DEPTHS.item) {
      return false;
    }
    if (depth === DEPTHS.root) {
      header = hasVersion ? validateValue(headerSchema, value, {}) : null;
      return false;
    }
    if (depth === DEPTHS.rootField) {
      handleRootField(element);
      return false;
    }
    const flightIndex = depth === DEPTHS.flight ? key : stack[2].key;
    if (stack[1].key !== 'flights' || typeof flightIndex !== 'number') {
      return false;
    }
    if (depth === DEPTHS.flight) {
      completeFlight(flightIndex, value);
      return true;
    }
    if (depth === DEPTHS.flightField) {
      if (isItemList(key)) {
        completeList(key, flightIndex);
      }
      return false;
    }
    const list = stack[3].key;
    if (isItemList(list) && typeof key === 'number') {
      assembler.addItem(list, key, value);
      return true;
    }
    return false;
  }

  const jsonParser = createBoundedJsonParser(handleValue);

  return {
    /** Returns the flights that end within `chunk`. */
    parseChunk(chunk: Uint8Array): BackupFlight[] {
      jsonParser.writeChunk(chunk);
      return completedFlights.splice(0);
    },
    finishParsing(): BackupHeader {
      if (!header) {
        const key = jsonParser.isInsideDocument() ? 'truncated' : 'notBackup';
        throw new InvalidBackupError(i18n.t(`backup.invalid.${key}`));
      }
      return header;
    },
    hasReadVersion: () => hasVersion,
  };
}
