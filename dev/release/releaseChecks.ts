import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** The entries of a source map's `sources` that are in the project's dev/ or test/. */
export function listDevelopmentSources(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

/** The output of `react-native config`. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** The packages that have native code but are not linked on `platform`. */
export function listUnlinkedPackages(
  config: AutolinkingConfig,
  platform: string,
): string[] {
  return Object.entries(config.dependencies)
    .filter(([, { platforms }]) => !platforms[platform])
    .map(([name]) => name);
}
