import { playScenario } from '../../simulator/playScenario';
import type { Scenario } from '../../simulator/scenario';
import { SCENARIOS } from '../../simulator/scenarios';
import { storeReadyRegion } from '../../standins/map/storeReadyRegion';
import type { Scene, SceneContext } from '../scene';

async function showFlight(
  context: SceneContext,
  scenario: Scenario = SCENARIOS.default,
  durationMs = 200_000,
) {
  playScenario(context.platform, scenario);
  await context.advanceClock(durationMs);
  await context.pressControl(/^Map/);
}

export const SCENES: Record<string, Scene> = {
  'map-flight': { runSteps: context => showFlight(context) },
  'map-north-up': {
    async runSteps(context) {
      await showFlight(context, SCENARIOS.default, 420_000);
      await context.pressControl(/^Track up/);
      await context.pressControl('Zoom out');
    },
  },
  'map-warning': {
    runSteps: context => showFlight(context, SCENARIOS['head-on'], 62_000),
  },
  'map-crowded': {
    runSteps: context => showFlight(context, SCENARIOS.crowded, 5000),
  },
  'map-bearingless': {
    runSteps: context => showFlight(context, SCENARIOS['mode-s-ring'], 5000),
  },
  'map-no-position': { runSteps: context => context.pressControl(/^Map/) },
  'map-no-token': {
    preparePlatform(platform) {
      platform.offlineMaps.hasToken = false;
    },
    runSteps: context => showFlight(context),
  },
  'map-no-style': {
    preparePlatform: platform => platform.offlineMaps.setOnline(false),
    runSteps: context => showFlight(context),
  },
  'map-no-tiles': {
    async runSteps(context) {
      await storeReadyRegion(context, [-121, 38.5, -119.5, 39.5], 'Tahoe');
      context.platform.offlineMaps.setOnline(false);
      await showFlight(context);
    },
  },
};
