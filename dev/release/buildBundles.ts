/**
 * Runs the steps of a release build that need no Android or Apple SDK:
 * autolinking, codegen, Metro and the Hermes compiler. The output is in build/.
 */
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { listDevelopmentSources, listUnlinkedPackages } from './releaseChecks';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BYTES_PER_MB = 1e6;

/** Returns the command's stdout, and throws if it fails. */
function runCommand(executablePath: string, args: string[]): string {
  const { error, status, stdout } = spawnSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(error ?? stdout);
    throw new Error(
      `Command failed with status=${status}: ${executablePath} ${args.join(
        ' ',
      )}`,
    );
  }
  return stdout;
}

function runReactNativeCli(...args: string[]): string {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native/cli.js',
  );
  return runCommand(process.execPath, [cliPath, ...args]);
}

function assertEmpty(entries: string[], description: string) {
  if (entries.length > 0) {
    throw new Error(`${description}: ${entries.join(', ')}`);
  }
}

function buildBundle(platform: string, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, where the Hermes compiler does the optimization.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertEmpty(
    listDevelopmentSources(sources, PROJECT_DIRECTORY),
    `The ${platform} bundle contains development code`,
  );
  return bundlePath;
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`No Hermes compiler for platform=${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

const autolinkingConfig = JSON.parse(runReactNativeCli('config'));

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  assertEmpty(
    listUnlinkedPackages(autolinkingConfig, platform),
    `Packages are not linked on ${platform}`,
  );
  runReactNativeCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  );
  const bytecodePath = compileBytecode(buildBundle(platform, outputDirectory));
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMb.toFixed(
      1,
    )} MB`,
  );
}
