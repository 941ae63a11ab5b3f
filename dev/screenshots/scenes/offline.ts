import { playScenario } from '../../simulator/playScenario';
import { SCENARIOS } from '../../simulator/scenarios';
import { storeReadyRegion } from '../../standins/map/storeReadyRegion';
import type { Scene, SceneContext } from '../scene';

async function openScreen({ pressControl }: SceneContext) {
  await pressControl(/^Map/);
  await pressControl('Offline maps');
}

async function openScreenInFlight(context: SceneContext) {
  playScenario(context.platform, SCENARIOS.default);
  await context.advanceClock(2000);
  await openScreen(context);
}

async function storeRegions(context: SceneContext) {
  const { platform, services, advanceClock } = context;
  platform.offlineMaps.setOnline(false);
  await services.regions.downloadRegion('Monterey', [-122.4, 36, -121, 37]);
  await advanceClock(1000);
  platform.offlineMaps.setOnline(true);
  await storeReadyRegion(context, [-122.75, 37.2, -121.7, 37.95]);
}

export const SCENES: Record<string, Scene> = {
  'offline-empty': { runSteps: openScreenInFlight },
  'offline-list': {
    async runSteps(context) {
      await storeRegions(context);
      await openScreenInFlight(context);
    },
  },
  'offline-downloading': {
    async runSteps(context) {
      await storeRegions(context);
      await openScreenInFlight(context);
      await context.services.regions.downloadRegion(
        'Sierra foothills',
        [-121.4, 37.8, -119.8, 39.2],
      );
      await context.advanceClock(4500);
    },
  },
  'offline-name': {
    async runSteps(context) {
      await openScreenInFlight(context);
      await context.pressControl('Download this area');
    },
  },
  'offline-delete': {
    async runSteps(context) {
      await storeRegions(context);
      await openScreenInFlight(context);
      await context.pressControl('Delete San Francisco Bay');
    },
  },
  'offline-too-large': { runSteps: openScreen },
  'offline-no-token': {
    preparePlatform(platform) {
      platform.offlineMaps.hasToken = false;
    },
    runSteps: openScreenInFlight,
  },
  'offline-error': {
    async runSteps(context) {
      await context.services.database.executeSql('DROP TABLE regions');
      await openScreenInFlight(context);
    },
  },
};
