const { globals, properties } = require('./dev/release/missingHermesApis.json');

/** Device libraries may be imported only by the adapters in src/platform/native. */
const DEVICE_LIBRARIES = [
  '@mhpdev/react-native-speech',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sayem314/*',
  'react-native-background-actions',
  'react-native-config',
  'react-native-fs',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-udp',
];

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Import device libraries only in src/platform/native.',
};

/** Node and Chromium have these, so no test or preview would reveal their use. */
const HERMES_MESSAGE = 'Hermes lacks this API.';

function forbidImports(target, sources) {
  return { target, from: sources };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'screenshots/*', '!dev/screenshots/*'],
  settings: {
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/extensions': ['.ts', '.tsx'],
  },
  rules: {
    // The GDL90 wire format is defined in bit fields.
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          forbidImports('src', ['dev', 'test']),
          forbidImports('dev', ['test']),
          forbidImports(
            ['src/app', 'src/features', 'src/store', 'src/shared'],
            ['src/platform/native'],
          ),
          forbidImports('src/features', ['src/app']),
          forbidImports('src/store', ['src/app', 'src/features']),
          forbidImports(
            ['src/shared', 'src/platform', 'src/i18n'],
            ['src/app', 'src/features', 'src/store'],
          ),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'no-restricted-globals': [
          'error',
          ...globals.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...properties.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web']",
            message: 'src/ has no branch for the browser preview.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Program',
            message: 'src/ has no file for the browser preview.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [deviceLibraryPattern] },
        ],
      },
    },
    {
      files: ['src/features/*/services/**', 'src/features/*/utils/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['react', 'react-native'],
            patterns: [deviceLibraryPattern],
          },
        ],
      },
    },
  ],
};
