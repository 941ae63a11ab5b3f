import path from 'node:path';

import { VITE_CONFIG_FILE } from '../preview/viteServer';

/** Bundles scene.html, which the development server would send as hundreds of modules for each page. */
export async function buildScenePage(outputDirectory: string): Promise<void> {
  // React reports invalid props and missing keys only in its development build.
  process.env.NODE_ENV = 'development';
  const { build } = await import('vite');
  await build({
    configFile: VITE_CONFIG_FILE,
    mode: 'development',
    logLevel: 'error',
    build: {
      outDir: path.resolve(outputDirectory),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: path.join(__dirname, '../preview/scene.html') },
    },
  });
}

/** Serves the output of `buildScenePage` on a free port. */
export async function startSceneServer(outputDirectory: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: VITE_CONFIG_FILE,
    build: { outDir: path.resolve(outputDirectory) },
    preview: { port: 0 },
  });
  const [baseUrl] = server.resolvedUrls?.local ?? [];
  return { server, sceneUrl: `${baseUrl}scene.html` };
}
