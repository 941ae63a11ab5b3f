import path from 'node:path';

/** Serves the preview pages on 127.0.0.1. Port 0 takes a free port. */
export async function startViteServer({ port }: { port: number }) {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { port, strictPort: true },
  });
  await server.listen();
  const [baseUrl] = server.resolvedUrls?.local ?? [];
  return { server, baseUrl };
}
