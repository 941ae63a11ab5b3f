import path from 'node:path';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';

export const VITE_CONFIG_FILE = path.join(__dirname, 'vite.config.mts');

/** Serves the preview pages on 127.0.0.1. Port 0 takes a free port. */
export async function startViteServer({ port }: { port: number }) {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: VITE_CONFIG_FILE,
    server: { port, strictPort: true },
  });
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw new Error(
      `Cannot serve on HTTP port ${port} (${getErrorMessage(
        error,
      )}). Stop the program that uses it, or pass --port.`,
    );
  }
  const [baseUrl] = server.resolvedUrls?.local ?? [];
  return { server, baseUrl };
}
