import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

export function listSceneNames(): string[] {
  return readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
    Object.keys(require(path.join(SCENE_DIRECTORY, fileName)).SCENES),
  );
}
