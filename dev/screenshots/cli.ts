import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import { getChromiumLaunchOptions } from '../preview/findChromium';
import { runCommand } from '../runCommand';
import { listSceneNames } from './listScenes';
import { openScenePage, type ScenePage } from './scenePage';
import { buildScenePage, startSceneServer } from './sceneServer';
import {
  ALL_VARIANTS,
  formatVariant,
  QUICK_VARIANTS,
  type Variant,
} from './variants';

const OUTPUT_DIRECTORY = 'screenshots';
const BUILD_DIRECTORY = 'build/screenshot-scenes';
const DEVICE_SCALE_FACTOR = 1.5;
const MAX_PAGE_COUNT = 3;

function selectSceneNames(prefixes: string[]): string[] {
  const sceneNames = listSceneNames().filter(
    name =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  if (sceneNames.length === 0) {
    throw new Error(`No scene name starts with ${prefixes.join(' or ')}`);
  }
  return sceneNames;
}

function reportFailure(sceneName: string, message: string) {
  console.error(`${sceneName}: ${message}`);
  process.exitCode = 1;
}

/** A scene that fails is still captured, since the picture shows where it stopped. */
async function captureScene(
  scenePage: ScenePage,
  sceneName: string,
  variants: Variant[],
) {
  await scenePage
    .playScene(sceneName)
    .catch(error => reportFailure(sceneName, getErrorMessage(error)));
  for (const variant of variants) {
    await scenePage.applyVariant(variant);
    await scenePage.page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${sceneName}.${formatVariant(variant)}.png`,
      ),
    });
  }
  scenePage
    .takeFailures()
    .forEach(failure => reportFailure(sceneName, failure));
  console.log(path.join(OUTPUT_DIRECTORY, `${sceneName}.*.png`));
}

runCommand(async () => {
  const { values: options, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { quick: { type: 'boolean' } },
  });
  const variants = options.quick ? QUICK_VARIANTS : ALL_VARIANTS;
  const sceneNames = selectSceneNames(prefixes);
  // The pages share one iterator, so each takes the next scene when it is free.
  const sceneQueue = sceneNames.values();

  await buildScenePage(BUILD_DIRECTORY);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const { server, sceneUrl } = await startSceneServer(BUILD_DIRECTORY);
  try {
    await Promise.all(
      sceneNames.slice(0, MAX_PAGE_COUNT).map(async () => {
        const scenePage = await openScenePage(
          browser,
          sceneUrl,
          DEVICE_SCALE_FACTOR,
        );
        for (const sceneName of sceneQueue) {
          await captureScene(scenePage, sceneName, variants);
        }
      }),
    );
  } finally {
    await browser.close();
    await server.close();
  }
});
