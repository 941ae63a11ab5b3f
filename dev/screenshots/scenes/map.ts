import { playScenario } from '../../simulator/playScenario';
import type { Scenario } from '../../simulator/scenario';
import { SCENARIOS } from '../../simulator/scenarios';
import { storeReadyRegion } from '../../standins/map/storeReadyRegion';
import type { Scene, SceneContext } from '../scene';
import { SCENE_TARGETS, sendTraffic } from '../sceneTraffic';

async function showFlight(
  context: SceneContext,
  scenario: Scenario = SCENARIOS.default,
  durationMs = 200_000,
) {
  playScenario(context.platform, scenario);
  await context.advanceClock(durationMs);
  await context.pressControl(/^Map/);
}

/** Clicks the map under the screen reader's element of a target, which takes no touches itself. */
async function tapTarget(callsign: string) {
  const { screen, waitFor, fireEvent } = await import('@testing-library/dom');
  const canvas = await waitFor(() => {
    const element = document.querySelector('canvas');
    if (!element || document.querySelector('[data-map-loading]')) {
      throw new Error('The map has not loaded');
    }
    return element;
  });
  const { x, y, width, height } = screen
    .getByLabelText(new RegExp(`^On the map: ${callsign}`))
    .getBoundingClientRect();
  const point = { clientX: x + width / 2, clientY: y + height / 2 };
  fireEvent.mouseDown(canvas, point);
  fireEvent.mouseUp(canvas, point);
  fireEvent.click(canvas, point);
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
  'map-sheet': {
    async runSteps(context) {
      await sendTraffic(context, Object.values(SCENE_TARGETS));
      await context.pressControl(/^Map/);
      await tapTarget('N512KP');
    },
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
