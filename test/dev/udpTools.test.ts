import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { runTool } from './runTool';
import { writeTemporaryFile } from './temporaryFiles';

let socket;
let portText;

beforeEach(async () => {
  socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  portText = String(socket.address().port);
});

afterEach(() => socket.close());

test('the simulator sends the last datagram of a capture over UDP and exits', async () => {
  const payloadHex = '7ecc0707cc7e'.repeat(7000);
  const capturePath = writeTemporaryFile('capture', `0\t\n20\t${payloadHex}`);
  const [[datagram], { exitCode }] = await Promise.all([
    once(socket, 'message'),
    runTool(
      'dev/simulator/cli.ts',
      '--capture',
      capturePath,
      '--port',
      portText,
    ),
  ]);
  expect(datagram.toString('hex')).toBe(payloadHex);
  expect(exitCode).toBe(0);
});

test('the simulator lists the scenarios for an unknown name', async () => {
  expect(
    await runTool(
      'dev/simulator/cli.ts',
      '--scenario',
      'constructor',
      '--port',
      portText,
    ),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Unknown scenario: constructor.*head-on/s),
  });
});

test('the preview names --udp-port when its UDP port is in use', async () => {
  expect(
    await runTool('dev/preview/startPreview.ts', '--udp-port', portText),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot listen on UDP port .*--udp-port/),
  });
});
