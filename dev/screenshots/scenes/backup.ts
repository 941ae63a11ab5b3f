import {
  buildBayTour,
  buildSampleLogbook,
  buildSplitLesson,
  storeFlights,
} from '../../standins/sampleFlights';
import type { Scene, SceneContext } from '../scene';

function waitForever(): Promise<void> {
  return new Promise(() => {});
}

async function openBackupSection(context: SceneContext) {
  await context.pressControl('Settings');
  await context.scrollToText('Import backup');
}

/** Selects a backup of five flights. The logbook has one of them, and two others. */
async function selectBackup({ platform, services }: SceneContext) {
  const flights = buildSampleLogbook();
  await storeFlights(services.database, [buildBayTour()]);
  await services.backup.exportBackup();
  await storeFlights(services.database, buildSplitLesson());
  const [{ text }] = platform.files.sharedFiles;
  platform.files.selectFile(JSON.stringify({ ...JSON.parse(text), flights }));
}

async function openPreview(context: SceneContext) {
  await selectBackup(context);
  await openBackupSection(context);
  await context.pressControl('Import backup');
  await context.waitForText('Flights in this backup');
}

export const SCENES: Record<string, Scene> = {
  'backup-section': { runSteps: openBackupSection },
  'backup-preview': { runSteps: openPreview },
  'backup-confirm-replace': {
    async runSteps(context) {
      await openPreview(context);
      await context.pressControl('Replace');
    },
  },
  'backup-progress': {
    async runSteps(context) {
      await selectBackup(context);
      await openBackupSection(context);
      let readCount = 0;
      context.platform.files.onOperation = () =>
        ++readCount > 60 ? waitForever() : undefined;
      await context.pressControl('Import backup');
      await context.waitForText(/^[1-9]\d%$/);
    },
  },
  'backup-imported': {
    async runSteps(context) {
      await openPreview(context);
      await context.pressControl('Merge');
      await context.waitForText('Backup imported');
    },
  },
  'backup-invalid': {
    async runSteps(context) {
      const flight = buildBayTour();
      flight.points[1203].lat = 97.5;
      context.platform.files.selectFile(
        JSON.stringify({ formatVersion: 1, flights: [flight] }),
      );
      await openBackupSection(context);
      await context.pressControl('Import backup');
      await context.waitForText('Not a valid backup');
    },
  },
  'backup-export-failed': {
    async runSteps(context) {
      context.platform.files.onOperation = () => {
        throw new Error('No space left on device');
      };
      await openBackupSection(context);
      await context.pressControl('Export backup');
      await context.waitForText('Backup not exported');
    },
  },
};
