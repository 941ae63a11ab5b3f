import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FEATURES_DIRECTORY = path.join(__dirname, '../../src/features');
const RELATIVE_IMPORT = /(?:from|import|require)[ (]'(\.[^']+)'/g;

function getFeatureName(relativePath) {
  return relativePath.split(path.sep)[0];
}

/** Maps each feature to the other features that it imports, types included. */
function readFeatureImports() {
  const importsByFeature = new Map();
  for (const file of readdirSync(FEATURES_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })) {
    if (/\.tsx?$/.test(file)) {
      const feature = getFeatureName(file);
      const source = readFileSync(path.join(FEATURES_DIRECTORY, file), 'utf8');
      const imports = [...source.matchAll(RELATIVE_IMPORT)]
        .map(([, specifier]) =>
          getFeatureName(path.join(file, '..', specifier)),
        )
        .filter(name => name !== feature && name !== '..');
      importsByFeature.set(
        feature,
        new Set([...(importsByFeature.get(feature) ?? []), ...imports]),
      );
    }
  }
  return importsByFeature;
}

function listReachableFeatures(importsByFeature, feature) {
  const reachable = new Set(importsByFeature.get(feature));
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const other of reachable) {
    importsByFeature.get(other).forEach(name => reachable.add(name));
  }
  return [...reachable];
}

// import/no-cycle compares files, so it accepts two features that import different files of each other.
test('features import one another without a cycle', () => {
  const importsByFeature = readFeatureImports();

  const cyclicFeatures = [...importsByFeature.keys()].filter(feature =>
    listReachableFeatures(importsByFeature, feature).includes(feature),
  );

  expect(importsByFeature.get('logger')).toContain('logbook');
  expect(cyclicFeatures).toEqual([]);
});
