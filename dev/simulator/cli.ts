import { parseArgs } from 'node:util';

import { runCommand } from '../runCommand';
import {
  SCENARIO_HELP,
  selectEventSource,
  SOURCE_HELP,
  SOURCE_OPTIONS,
} from './eventSource';
import { DEFAULT_UDP_PORT, LOOPBACK_HOST, parsePort, sendEvents } from './udp';

const USAGE = `Usage: npm run simulator -- [OPTIONS]

Sends GDL90 datagrams over UDP, as a receiver does. Device fixes in a capture are skipped.

${SOURCE_HELP}
  --host ADDRESS   The phone's IP address (default: ${LOOPBACK_HOST})
  --port PORT      Destination UDP port (default: ${DEFAULT_UDP_PORT})

${SCENARIO_HELP}`;

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      ...SOURCE_OPTIONS,
      host: { type: 'string', default: LOOPBACK_HOST },
      port: { type: 'string', default: DEFAULT_UDP_PORT },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const port = parsePort('--port', options.port);
  const source = selectEventSource(options);
  console.log(
    `Sending ${source.label} to ${options.host}:${port}. Ctrl+C stops it.`,
  );
  await sendEvents(source, { host: options.host, port });
});
