import { act, screen } from '@testing-library/react-native';

import {
  encodeDeviceId,
  encodeFrame,
  encodeHeartbeat,
  encodeLevilAttitude,
  encodeOwnShipReport,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../../../dev/simulator/gdl90';
import { encodeTextUplinkFrames } from '../../../dev/simulator/weather/encodeUplink';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  createTestPlatform,
  flushPromises,
} from '../../support/startTestServices';

const POSITION = { lat: 39, lon: -98 };
const HEARTBEAT_FRAME = encodeHeartbeat();
const OWN_SHIP_FRAME = encodeOwnShipReport(POSITION);
const TRAFFIC_FRAME = encodeTrafficReport({ lat: 39.2, lon: -98 });

async function openStatusScreen(options?) {
  const app = await renderApp(options);
  await pressControl(/^Receiver status:/);

  async function sendRepeatedly(frames, durationSec = 2) {
    for (let index = 0; index < durationSec * 2; index++) {
      app.sendFrames(...frames);
      await app.advanceClock(500);
    }
  }

  return { ...app, sendRepeatedly };
}

function createPlatformWithPermission(permission) {
  const platform = createTestPlatform();
  platform.permissions.locationPermission = permission;
  return platform;
}

test('opens from the last onboarding step and returns to it', async () => {
  await renderApp({
    settings: null,
    platform: createPlatformWithPermission('denied'),
  });
  await pressControl('I understand and accept');
  await fillField('Tail number', 'N123AB');
  await pressControl('Continue');
  await pressControl('Allow location');

  await pressControl(/^Receiver status/);
  expect(screen.getByRole('heading', { name: 'Receiver status' })).toBeTruthy();

  await pressControl('Back');
  expect(screen.getByLabelText('Open the radar')).toBeTruthy();
});

test('a working receiver completes every step and check', async () => {
  const { sendRepeatedly } = await openStatusScreen();
  expect(screen.getByLabelText('Step 2, Data: not done')).toBeTruthy();
  await sendRepeatedly([
    HEARTBEAT_FRAME,
    encodeDeviceId({ longName: 'Stratux 1.6r1' }),
    encodeStratuxStatus(),
    OWN_SHIP_FRAME,
    TRAFFIC_FRAME,
    encodeLevilAttitude({ pitchDeg: 0, rollDeg: 0 }),
    ...encodeTextUplinkFrames([
      'METAR KSLN 101753Z 18005KT 10SM CLR 05/M02 A3001',
    ]),
  ]);
  expect(screen.getAllByLabelText(/^Step \d, .*: done$/)).toHaveLength(4);
  for (const text of ['Ready', 'Stratux 1.6r1']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  for (const label of [
    'Position: Receiver GPS. OK. 11 satellites',
    'Altitude: Pressure, 3,000 ft. OK.',
    'Traffic: 1 received. OK.',
    'Sound: Tones and voice. OK.',
    'AHRS: Pitch and roll. OK.',
    'Weather: 1 station heard. OK.',
    'Messages 14 /s',
    'Bad frames 0 in 10 s',
  ]) {
    expect(screen.getByLabelText(label)).toBeTruthy();
  }
});

test.each([
  ['Heartbeats only', [HEARTBEAT_FRAME, encodeStratuxStatus()]],
  ['No heartbeat', [TRAFFIC_FRAME]],
  ['Encrypted data', [encodeFrame([0x25, 1, 2]), encodeFrame([0x26, 1, 2])]],
  ['Unreadable data', [Uint8Array.of(0xc2, 0x53, 1, 2)]],
  [
    'Damaged data',
    [HEARTBEAT_FRAME, OWN_SHIP_FRAME, TRAFFIC_FRAME.slice(0, 9)],
  ],
])('recognises the case "%s"', async (expectedTitle, frames) => {
  const { sendRepeatedly } = await openStatusScreen();
  await sendRepeatedly(frames, 6);
  expect(screen.getByText(expectedTitle)).toBeTruthy();
});

test('a receiver that stops is reported as stale, not as lacking a heartbeat', async () => {
  const { advanceClock, sendFrames } = await openStatusScreen();
  sendFrames(HEARTBEAT_FRAME);
  await advanceClock(1000);
  sendFrames(TRAFFIC_FRAME);
  await advanceClock(4000);
  expect(screen.getByText(/has gone quiet/)).toBeTruthy();
});

test('a stale link shows no message rate and no passed traffic check', async () => {
  const { sendRepeatedly, advanceClock } = await openStatusScreen();
  await sendRepeatedly([HEARTBEAT_FRAME, OWN_SHIP_FRAME, TRAFFIC_FRAME]);
  await advanceClock(5000);
  expect(screen.queryByLabelText(/^Messages/)).toBeNull();
  expect(screen.getByLabelText('Traffic: No data. Note.')).toBeTruthy();
});

test('an unavailable port can be retried', async () => {
  const platform = createTestPlatform();
  platform.datagrams.bindError = new Error('EADDRINUSE');
  await openStatusScreen({ platform });
  expect(screen.getByText('Port in use')).toBeTruthy();
  platform.datagrams.bindError = null;
  await pressControl('Try again');
  expect(screen.queryByText('Port in use')).toBeNull();
});

test('a receiver without a fix is not ready and says what to do', async () => {
  const { sendRepeatedly } = await openStatusScreen();
  await sendRepeatedly([encodeHeartbeat({ isGpsValid: false }), TRAFFIC_FRAME]);
  expect(screen.queryByText('Ready')).toBeNull();
  expect(screen.getByText(/The receiver has no GPS fix/)).toBeTruthy();
});

test('says that altitude and attitude are estimates on a receiver without sensors', async () => {
  const { sendRepeatedly } = await openStatusScreen();
  await sendRepeatedly([
    encodeStratuxStatus({
      isPressureAltitudeValid: false,
      hasInertialSensor: false,
    }),
    OWN_SHIP_FRAME,
    encodeLevilAttitude({ pitchDeg: 0, rollDeg: 0 }),
  ]);
  expect(screen.getByText('GPS only, 3,000 ft')).toBeTruthy();
  expect(screen.getByText('Estimated from GPS')).toBeTruthy();
});

test('gives the reason for each filtered report', async () => {
  const { advanceClock, sendFrames } = await openStatusScreen({
    settings: { trafficFilter: 'nearAltitude' },
  });
  sendFrames(
    OWN_SHIP_FRAME,
    encodeTrafficReport({ ...POSITION, address: 1, callsign: 'N123AB' }),
    encodeTrafficReport({ lat: 0, lon: 0, nic: 0, address: 2 }),
    encodeTrafficReport({ lat: 39.2, lon: -98, address: 3, altFt: 9000 }),
  );
  await advanceClock(1000);
  expect(
    screen.getByText(
      '1 hidden by the altitude filter. Reports left out in the last minute: 1 from your own transponder, 1 without a position.',
    ),
  ).toBeTruthy();
});

describe('sound', () => {
  test('the test button plays a tone', async () => {
    const { platform } = await openStatusScreen();
    await pressControl('Test sound');
    expect(platform.audio.sounds[0]).toMatchObject({ kind: 'tone' });
  });

  test('can be switched on, and a failed save is shown', async () => {
    const { platform } = await openStatusScreen({
      settings: { soundOn: false },
    });
    platform.storage.writeError = new Error('ENOSPC');
    await pressControl('Turn sound on');
    expect(screen.getByText('That did not work. Try again.')).toBeTruthy();
    platform.storage.writeError = null;
    await pressControl('Turn sound on');
    expect(screen.getByText('Tones and voice')).toBeTruthy();
  });

  test('a mute is shown and can be ended', async () => {
    const { services } = await openStatusScreen();
    act(() => services.traffic.toggleMute());
    expect(screen.getByText('Muted for 2:00')).toBeTruthy();
    await pressControl('Unmute');
    expect(screen.getByText('Tones and voice')).toBeTruthy();
  });

  test('a missing voice is checked again on return to the foreground', async () => {
    const platform = createTestPlatform();
    platform.audio.isVoiceInstalled = false;
    await openStatusScreen({ platform });
    expect(screen.getByText(/install an offline English voice/)).toBeTruthy();
    platform.audio.isVoiceInstalled = true;
    await act(() => {
      platform.lifecycle.setForeground(true);
      return flushPromises();
    });
    expect(screen.getByText('Tones and voice')).toBeTruthy();
  });
});

describe('location permission', () => {
  test('denied offers the system prompt', async () => {
    await openStatusScreen({
      platform: createPlatformWithPermission('denied'),
    });
    await pressControl('Allow location');
    expect(screen.getByLabelText('Backup GPS: Allowed. OK.')).toBeTruthy();
  });

  test.each(['blocked', 'approximate'])(
    '%s offers the system settings',
    async permission => {
      const platform = createPlatformWithPermission(permission);
      await openStatusScreen({ platform });
      await pressControl('Open phone settings');
      expect(platform.permissions.settingsOpenCount).toBe(1);
    },
  );
});
