import { SETTINGS_STORAGE_KEY } from '../../../src/store/settingsService';
import type { Scene, SceneContext } from '../scene';

async function enterTailNumber(context: SceneContext, text: string) {
  await context.pressControl('I understand and accept');
  await context.fillField('Tail number', text);
}

async function reachLocationStep(context: SceneContext) {
  await enterTailNumber(context, 'N123AB');
  await context.pressControl('Continue');
}

const FRESH_INSTALL: Scene = {
  settings: null,
  preparePlatform({ permissions }) {
    permissions.locationPermission = 'denied';
  },
};

export const SCENES: Record<string, Scene> = {
  'onboarding-disclaimer': FRESH_INSTALL,
  'onboarding-settings-lost': {
    settings: null,
    preparePlatform: ({ storage }) =>
      storage.setItem(SETTINGS_STORAGE_KEY, '{"tail'),
  },
  'onboarding-aircraft': {
    ...FRESH_INSTALL,
    runSteps: context => enterTailNumber(context, 'N123AB'),
  },
  'onboarding-aircraft-invalid': {
    ...FRESH_INSTALL,
    async runSteps(context) {
      await enterTailNumber(context, 'N');
      await context.fillField('ICAO address (optional)', 'A1B2');
      await context.pressControl('Continue');
    },
  },
  'onboarding-location': { ...FRESH_INSTALL, runSteps: reachLocationStep },
  'onboarding-location-denied': {
    ...FRESH_INSTALL,
    async runSteps(context) {
      context.platform.permissions.promptResult = 'blocked';
      await reachLocationStep(context);
      await context.pressControl('Allow location');
    },
  },
  'onboarding-receiver': {
    ...FRESH_INSTALL,
    async runSteps(context) {
      await reachLocationStep(context);
      await context.pressControl('Allow location');
    },
  },
};
