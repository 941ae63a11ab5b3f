import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import type { ViteDevServer } from 'vite';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import { runCommand } from '../runCommand';
import {
  SCENARIO_HELP,
  selectEventSource,
  SOURCE_HELP,
  SOURCE_OPTIONS,
  type EventSource,
} from '../simulator/eventSource';
import {
  DEFAULT_UDP_PORT,
  LOOPBACK_HOST,
  parsePort,
  sendEvents,
  SOCKET_BUFFER_BYTES,
} from '../simulator/udp';
import { startViteServer } from './viteServer';

const DEFAULT_HTTP_PORT = '5173';
const ALL_INTERFACES = '0.0.0.0';

const USAGE = `Usage: npm run dev -- [OPTIONS]

Serves the app to a browser, and relays the datagrams of a UDP port to it.

${SOURCE_HELP}
  --receiver       Play nothing; listen on all interfaces for a real receiver
  --listen         Play nothing; listen on ${LOOPBACK_HOST}, for \`npm run simulator\`
  --port PORT      HTTP port (default: ${DEFAULT_HTTP_PORT})
  --udp-port PORT  UDP port (default: ${DEFAULT_UDP_PORT})

${SCENARIO_HELP}`;

async function bindRelaySocket(host: string, port: number): Promise<Socket> {
  const socket = createSocket({
    type: 'udp4',
    recvBufferSize: SOCKET_BUFFER_BYTES,
  });
  try {
    await once(socket.bind(port, host), 'listening');
  } catch (error) {
    socket.close();
    throw new Error(
      `Cannot listen on UDP port ${port} (${getErrorMessage(
        error,
      )}). Stop the program that uses it, or pass --udp-port.`,
    );
  }
  // The HTTP server alone keeps the process alive.
  return socket.unref();
}

/** Waits for the first page that is past onboarding, so that a new user misses no alert. */
async function playWhenReady(
  server: ViteDevServer,
  source: EventSource,
  port: number,
) {
  await new Promise(resolve => server.ws.on('relay:ready', resolve));
  console.log(`Playing ${source.label}.`);
  await sendEvents(source, {
    host: LOOPBACK_HOST,
    port,
    onFix: fix => server.ws.send('relay:fix', fix),
  });
  console.log(`End of ${source.label}.`);
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      ...SOURCE_OPTIONS,
      receiver: { type: 'boolean' },
      listen: { type: 'boolean' },
      port: { type: 'string', default: DEFAULT_HTTP_PORT },
      'udp-port': { type: 'string', default: DEFAULT_UDP_PORT },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const { scenario, capture, receiver, listen } = options;
  if ([scenario, capture, receiver, listen].filter(Boolean).length > 1) {
    throw new Error(
      'Pass only one of --scenario, --capture, --receiver and --listen',
    );
  }
  const httpPort = parsePort('--port', options.port);
  const udpPort = parsePort('--udp-port', options['udp-port']);
  const udpHost = receiver ? ALL_INTERFACES : LOOPBACK_HOST;
  const source = receiver || listen ? null : selectEventSource(options);

  const socket = await bindRelaySocket(udpHost, udpPort);
  const { server, baseUrl } = await startViteServer({ port: httpPort });
  socket.on('message', bytes =>
    server.ws.send('relay:datagram', { base64: bytes.toString('base64') }),
  );

  console.log(`Tallyho preview: ${baseUrl}`);
  console.log(`Listening for GDL90 on UDP ${udpHost}:${udpPort}.`);
  if (source) {
    console.log(`The ${source.label} starts when onboarding is complete.`);
    await playWhenReady(server, source, udpPort);
  }
});
