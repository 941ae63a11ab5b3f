import type { Services } from '../../src/app/startServices';
import type { Settings } from '../../src/store/settingsSchema';
import type { StandIns } from '../standins/createStandIns';
import type { SimulatedClock } from '../standins/simulatedClock';

export type ScenePlatform = StandIns<SimulatedClock>;

export interface SceneContext {
  platform: ScenePlatform;
  services: Services;
  /** Advances the simulated clock, which otherwise stands still. */
  advanceClock(durationMs: number): Promise<void>;
  /** Presses the control with this accessibility label. */
  pressControl(label: string | RegExp): Promise<void>;
  fillField(label: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  scrollToText(text: string | RegExp): Promise<void>;
}

/** One state of one screen, reached through the real services. */
export interface Scene {
  /** Overrides for a pilot who has finished onboarding; null is a fresh install. */
  settings?: Partial<Settings> | null;
  /** Runs before the services start. */
  preparePlatform?(platform: ScenePlatform): void | Promise<void>;
  /** Runs once the app is mounted. */
  runSteps?(context: SceneContext): Promise<void>;
}

export type Appearance = Pick<Settings, 'palette' | 'fontScale'>;

export interface ScenePageApi {
  playScene(name: string): Promise<void>;
  setAppearance(appearance: Appearance): void;
}

declare global {
  interface Window {
    scenePage: ScenePageApi;
  }
}
