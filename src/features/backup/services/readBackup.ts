import { latin1toString } from '@exodus/bytes/single-byte.js';

import { i18n } from '../../../i18n';
import type { PickedFile } from '../../../platform/fileExchange';
import {
  createNewerVersionError,
  InvalidBackupError,
} from '../utils/backupErrors';
import { FORMAT_VERSION, MAX_FILE_BYTES } from '../utils/backupLimits';
import { createBackupParser } from '../utils/backupParser';
import type { BackupHeader } from '../utils/backupSchema';
import type { BackupFlight } from '../utils/flightAssembler';
import type { Checkpoint } from '../utils/taskOptions';

/** Decodes and parses in about 20 ms on Hermes. A pending alert waits for one chunk at most. */
const CHUNK_BYTES = 16 * 1024;

/**
 * The flights of a newer format may be refused before its version is reached.
 * A version that follows the flights is in the last chunk.
 */
async function readTrailingVersion(file: PickedFile): Promise<number | null> {
  const byteCount = Math.min(CHUNK_BYTES, file.sizeBytes);
  const tail = await file.readChunk(file.sizeBytes - byteCount, byteCount);
  const match = /"formatVersion"\s*:\s*(\d+)/.exec(latin1toString(tail));
  return match && Number(match[1]);
}

/**
 * Streams the whole file and hands over each flight as it ends. Rejects with
 * InvalidBackupError, possibly after valid flights have been handed over.
 */
export async function readBackup(
  file: PickedFile,
  checkpoint: Checkpoint,
  handleFlight: (flight: BackupFlight) => void | Promise<void>,
): Promise<BackupHeader> {
  const { sizeBytes } = file;
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
    const key = sizeBytes === 0 ? 'empty' : 'fileTooLarge';
    throw new InvalidBackupError(i18n.t(`backup.invalid.${key}`));
  }
  const parser = createBackupParser();
  try {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      const byteCount = Math.min(CHUNK_BYTES, sizeBytes - offset);
      const chunk = await file.readChunk(offset, byteCount);
      for (const flight of parser.parseChunk(chunk)) {
        await handleFlight(flight);
      }
      checkpoint((offset + byteCount) / sizeBytes);
    }
    return parser.finishParsing();
  } catch (error) {
    if (error instanceof InvalidBackupError && !parser.hasReadVersion()) {
      const version = await readTrailingVersion(file);
      if (version !== null && version > FORMAT_VERSION) {
        throw createNewerVersionError(version);
      }
    }
    throw error;
  }
}
