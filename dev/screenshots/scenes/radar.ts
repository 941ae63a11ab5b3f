import type { Scene } from '../scene';

export const SCENES: Record<string, Scene> = {
  'radar-waiting': {},
};
