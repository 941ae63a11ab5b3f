import { test as setup } from '@playwright/test';

import { buildScenePage } from '../../dev/screenshots/sceneServer';
import { SCENE_BUILD_DIRECTORY } from './environment';

setup('build the scene page', () => buildScenePage(SCENE_BUILD_DIRECTORY));
