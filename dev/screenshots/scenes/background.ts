import type { Scene } from '../scene';

export const SCENES: Record<string, Scene> = {
  'background-location-blocked': {
    preparePlatform({ background, permissions }) {
      background.requiresLocation = true;
      permissions.locationPermission = 'blocked';
    },
    async runSteps({ advanceClock, pressControl, scrollToText }) {
      await advanceClock(1000);
      await pressControl('Settings');
      await scrollToText('Alerts stop when the screen locks');
    },
  },
};
