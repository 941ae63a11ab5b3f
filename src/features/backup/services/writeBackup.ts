import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { SqlExecutor } from '../../../shared/database/database';
import type { TextWriter } from '../../../shared/utils/shareTextFile';
import type { Settings } from '../../../store/settingsSchema';
import {
  listFlightIds,
  readFlight,
} from '../../logbook/services/flightRepository';
import {
  readAlerts,
  readTrackPointPage,
  TRACK_PAGE_SIZE,
} from '../../logbook/services/trackRepository';
import type { Flight } from '../../logbook/utils/flight';
import { LogbookTooLargeError } from '../utils/backupErrors';
import {
  FORMAT_VERSION,
  MAX_FILE_BYTES,
  MAX_ITEM_COUNT,
} from '../utils/backupLimits';
import type { Checkpoint } from '../utils/taskOptions';

/** The JSON of `fields` up to and including the bracket that opens `listName`. */
function serializeOpening(fields: object, listName: string): string {
  return JSON.stringify({ ...fields, [listName]: [] }).slice(0, -']}'.length);
}

async function writeFlight(
  executor: SqlExecutor,
  flight: Flight,
  writeText: TextWriter,
) {
  const alerts = await readAlerts(executor, flight.id);
  await writeText(serializeOpening({ ...flight, alerts }, 'points'));
  for (let start = 0; ; start += TRACK_PAGE_SIZE) {
    const page = await readTrackPointPage(executor, flight.id, start);
    if (page.length === 0) {
      break;
    }
    if (start + page.length > MAX_ITEM_COUNT) {
      throw new LogbookTooLargeError(
        `Point count exceeds ${MAX_ITEM_COUNT}: flightId=${flight.id}`,
      );
    }
    const separator = start === 0 ? '\n' : ',\n';
    await writeText(separator + JSON.stringify(page).slice(1, -1));
  }
  await writeText(']}');
}

/** Holds one page of points at a time, and no transaction, so a flight can be logged meanwhile. */
export async function writeBackup(
  executor: SqlExecutor,
  header: { exportedAt: string; settings: Settings },
  appendText: TextWriter,
  checkpoint: Checkpoint,
): Promise<void> {
  let byteCount = 0;
  let fraction = 0;

  async function writeText(text: string) {
    byteCount += utf8fromStringLoose(text).length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new LogbookTooLargeError(`byteCount exceeds ${MAX_FILE_BYTES}`);
    }
    await appendText(text);
    checkpoint(fraction);
  }

  const flightIds = await listFlightIds(executor);
  await writeText(
    serializeOpening({ formatVersion: FORMAT_VERSION, ...header }, 'flights'),
  );
  let separator = '\n';
  for (const [index, flightId] of flightIds.entries()) {
    // The logger deletes a flight that turns out to be a taxi run.
    const flight = await readFlight(executor, flightId);
    if (flight) {
      await writeText(separator);
      await writeFlight(executor, flight, writeText);
      separator = ',\n';
    }
    fraction = (index + 1) / flightIds.length;
  }
  await writeText('\n]}\n');
}
