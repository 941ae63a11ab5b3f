import { useSettingsStore } from '../../src/store/settingsStore';
import { playScene } from '../screenshots/playScene';
import type { Scene, ScenePageApi } from '../screenshots/scene';

const sceneFiles = import.meta.glob<Record<string, Scene>>(
  '../screenshots/scenes/*.ts',
  { eager: true, import: 'SCENES' },
);
const scenes: Record<string, Scene> = Object.assign(
  {},
  ...Object.values(sceneFiles),
);

const api: ScenePageApi = {
  playScene: name => playScene(scenes[name]),
  setAppearance: appearance =>
    useSettingsStore.setState(({ settings }) => ({
      settings: { ...settings, ...appearance },
    })),
};
window.scenePage = api;
