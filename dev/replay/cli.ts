import { parseArgs } from 'node:util';

import { readCapture } from '../capture/readCapture';
import { runCommand } from '../runCommand';
import { NodeFileExchange } from '../standins/nodeFileExchange';
import { readSettingsFile } from './readSettingsFile';
import { playEvents, startReplaySession } from './runCapture';
import { readDatabaseContent, takeSnapshot } from './snapshot';

const USAGE = `Usage: npm run -s replay -- CAPTURE [OPTIONS]

Runs a capture through the app's services on a simulated clock, and prints JSON Lines.

  --settings FILE  JSON object with settings that override the defaults
  --import FILE    Restore a backup first, with Replace, settings included
  --export FILE    Write a backup afterwards`;

/** Waits for the write, so that a slow reader limits the memory in use. */
function printJsonLine(value: unknown): Promise<void> {
  return new Promise(resolve =>
    process.stdout.write(`${JSON.stringify(value)}\n`, () => resolve()),
  );
}

// EPIPE: a reader such as `head` has all that it needs.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
  process.exit();
});

runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      settings: { type: 'string' },
      import: { type: 'string' },
      export: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const settings =
    options.settings === undefined ? {} : readSettingsFile(options.settings);
  const capture = readCapture(positionals[0]);
  const files = new NodeFileExchange({
    inputPath: options.import,
    outputPath: options.export,
  });

  const session = await startReplaySession(
    capture.startEpochMs,
    settings,
    files,
  );
  const { backup } = session.services;
  const pickedBackup = await backup.pickBackup();
  if (pickedBackup) {
    await backup.importBackup(pickedBackup, 'replace');
  }
  await playEvents(session, capture.events, t =>
    printJsonLine(takeSnapshot(t, session)),
  );
  await printJsonLine(await readDatabaseContent(session));
  if (options.export !== undefined) {
    await backup.exportBackup();
  }
});
