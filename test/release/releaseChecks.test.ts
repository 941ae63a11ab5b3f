import {
  listDevelopmentSources,
  listUnlinkedPackages,
} from '../../dev/release/releaseChecks';

test("finds the project's dev/ and test/ files, but not a library's", () => {
  const sources = [
    '__prelude__',
    '/app/src/app/App.tsx',
    '/app/node_modules/library/dev/index.js',
    '/app/dev/standins/fakeDevice.ts',
    'test/support/renderApp.tsx',
  ];

  expect(listDevelopmentSources(sources, '/app')).toEqual([
    'dev/standins/fakeDevice.ts',
    'test/support/renderApp.tsx',
  ]);
});

test('finds a package that is linked on only one platform', () => {
  const config = {
    dependencies: {
      linked: { platforms: { android: {}, ios: {} } },
      androidOnly: { platforms: { android: {}, ios: null } },
    },
  };

  expect(listUnlinkedPackages(config, 'android')).toEqual([]);
  expect(listUnlinkedPackages(config, 'ios')).toEqual(['androidOnly']);
});
