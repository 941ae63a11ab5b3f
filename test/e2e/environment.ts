/** Not the defaults, so that the tests can run beside `npm run dev`. */
export const E2E_HTTP_PORT = Number(process.env.E2E_HTTP_PORT ?? 15173);
export const E2E_UDP_PORT = Number(process.env.E2E_UDP_PORT ?? 14000);
export const E2E_BASE_URL = `http://127.0.0.1:${E2E_HTTP_PORT}`;

export const SCENE_BUILD_DIRECTORY = 'build/e2e-scenes';
