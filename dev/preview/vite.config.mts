import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** The development server pre-bundles libraries without Babel; a build does the same. */
function getBabelOptions(filePath: string) {
  return filePath.includes('/node_modules/')
    ? {}
    : { plugins: ['react-native-worklets/plugin'] };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw({ babel: getBabelOptions })],
  server: { host: '127.0.0.1' },
});
