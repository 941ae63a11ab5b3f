import type { Scene, SceneContext } from '../scene';
import { SCENE_TARGETS, sendTraffic } from '../sceneTraffic';

function showSettings(
  runFurtherSteps?: (context: SceneContext) => Promise<void>,
): Scene {
  return {
    async runSteps(context) {
      await context.pressControl('Settings');
      await runFurtherSteps?.(context);
    },
  };
}

export const SCENES: Record<string, Scene> = {
  'settings-top': showSettings(),
  'settings-blocked': showSettings(async ({ fillField, scrollToText }) => {
    await fillField('Warning distance', '3.0');
    await scrollToText('Alert rings');
  }),
  'settings-sound': showSettings(({ scrollToText }) => scrollToText('Sound')),
  'settings-display': showSettings(({ scrollToText }) =>
    scrollToText('Display'),
  ),
  'settings-discard': showSettings(async ({ pressControl }) => {
    await pressControl('Caution distance: more');
    await pressControl('Back');
  }),
  'settings-reset': {
    ...showSettings(),
    settings: { cautionNm: 99, staleSec: 0 },
  },
  'settings-alerting': showSettings(context =>
    sendTraffic(context, [SCENE_TARGETS.caution]),
  ),
  'settings-aircraft': {
    settings: {
      recentAircraft: [
        { tailNumber: 'N73504', icaoHex: 'A9E013' },
        { tailNumber: 'N8345Z', icaoHex: null },
      ],
    },
    runSteps: ({ pressControl }) => pressControl(/Change aircraft/),
  },
  'legal-disclaimer': showSettings(({ pressControl }) =>
    pressControl('Disclaimer'),
  ),
  'legal-about': showSettings(({ pressControl }) =>
    pressControl('About Tallyho'),
  ),
  'legal-licences': showSettings(async ({ pressControl }) => {
    await pressControl('About Tallyho');
    await pressControl('Licences');
  }),
};
