/** Packages that ship ES modules, Flow or JSX and so need the Babel transform. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@rnmapbox',
  '@sayem314',
  '@mhpdev',
  '@op-engineering',
  '@shopify',
  '@streamparser',
  '@exodus',
  'async-mutex',
  'd3-[^/]+',
  'internmap',
  'metar-taf-parser',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^(?!.*node_modules).*/src/(app|features|i18n|platform|shared|store)/.+\\.tsx?$':
      '<rootDir>/test/support/inlineRequiresTransformer.js',
    '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '^.+\\.(png|ttf)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // Rendered tests exceed the 5 s default while the transform cache is empty.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/recordings/'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'recordings',
      testMatch: ['<rootDir>/test/recordings/**/*.test.ts'],
    },
  ],
};
