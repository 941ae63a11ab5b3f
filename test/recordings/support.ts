import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readCapture } from '../../dev/capture/readCapture';
import { runCapture, type RunOptions } from '../../dev/replay/runCapture';
import { resetStores } from '../support/resetStores';

/** Third-party recordings, which their licences keep out of the repository. */
const RECORDINGS_DIRECTORY = path.join(__dirname, '../../../shared/recordings');

/** `name` has no extension: `stratux-departure`. */
export function loadRecording(name: string) {
  return readCapture(path.join(RECORDINGS_DIRECTORY, `${name}.tsv.gz`));
}

/** Reads what independent decoders found in the recording `name`. */
export function loadReference(name: string, kind: 'expected' | 'weather') {
  const filePath = path.join(RECORDINGS_DIRECTORY, `${name}.${kind}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs a recording through the real services, and resolves with `{ platform, services }`. */
export function runRecording(name: string, options?: RunOptions) {
  resetStores();
  return runCapture(loadRecording(name), options);
}
