import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import { getChromiumLaunchOptions } from '../preview/findChromium';
import { startViteServer } from '../preview/viteServer';
import { listSceneNames } from './listScenes';
import { applyVariant, openScenePage } from './scenePage';
import { ALL_VARIANTS, DEVICES, formatVariant, QUICK_VARIANTS } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' } },
});

function isSelected(sceneName: string): boolean {
  return namePrefixes.length === 0 || namePrefixes.some(prefix => sceneName.startsWith(prefix));
}

function reportFailure(sceneName: string, message: string) {
  console.error(`${sceneName}: ${message}`);
  process.exitCode = 1;
}

async function captureScene(browser: Browser, baseUrl: string, name: string) {
  const page = await browser.newPage({ viewport: DEVICES.phone, deviceScaleFactor: 1.5, timezoneId: 'America/Los_Angeles' });
  page.on('pageerror', error => reportFailure(name, error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      reportFailure(name, message.text());
    }
  });
  await openScenePage(page, baseUrl);
  await page.evaluate(sceneName => window.scenePage.playScene(sceneName), name).catch(error => reportFailure(name, getErrorMessage(error)));
  for (const variant of options.quick ? QUICK_VARIANTS : ALL_VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${formatVariant(variant)}.png`) });
  }
  console.log(path.join(OUTPUT_DIRECTORY, `${name}.*.png`));
  await page.close();
}

async function captureScenes() {
  const { server, baseUrl } = await startViteServer({ port: 0 });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const name of listSceneNames().filter(isSelected)) {
      await captureScene(browser, baseUrl, name);
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

void captureScenes();
