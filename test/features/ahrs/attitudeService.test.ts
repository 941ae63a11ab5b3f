import {
  encodeForeFlightAttitude,
  encodeLevilAttitude,
  encodeStratuxStatus,
} from '../../../dev/simulator/gdl90';
import { useAttitudeStore } from '../../../src/store/attitudeStore';
import { startTestServices } from '../../support/startTestServices';

const getStoredAttitude = () => useAttitudeStore.getState().attitude;

test('merges the fields of both formats', async () => {
  const { advanceClock, sendFrames } = await startTestServices();
  sendFrames(
    encodeLevilAttitude({
      rollDeg: 10,
      slipDeg: -2,
      gLoad: 1.2,
      pressureAltFt: 3000,
    }),
    encodeForeFlightAttitude({
      rollDeg: 30,
      pitchDeg: 4,
      headingDeg: 90,
      isHeadingMagnetic: true,
    }),
    encodeLevilAttitude({ gLoad: 1.3 }),
  );
  await advanceClock(500);
  expect(getStoredAttitude()).toEqual({
    rollDeg: 30,
    pitchDeg: 4,
    headingDeg: 90,
    isHeadingMagnetic: true,
    slipDeg: -2,
    gLoad: 1.3,
    pressureAltFt: 3000,
    updatedAt: 0,
  });
});

test('a field expires 1 s after its last valid value while others continue', async () => {
  const { advanceClock, sendFrames } = await startTestServices();
  sendFrames(encodeLevilAttitude({ rollDeg: 30, pressureAltFt: 3000 }));
  await advanceClock(500);
  sendFrames(encodeLevilAttitude({ rollDeg: null, pressureAltFt: 3000 }));
  expect(getStoredAttitude().rollDeg).toBe(30);
  await advanceClock(500);
  expect(getStoredAttitude()).toMatchObject({
    rollDeg: null,
    pressureAltFt: 3000,
  });
});

test('is null once every field has expired, although invalid messages arrive', async () => {
  const { advanceClock, sendFrames } = await startTestServices();
  sendFrames(encodeForeFlightAttitude({ rollDeg: 30 }));
  await advanceClock(500);
  sendFrames(encodeForeFlightAttitude());
  await advanceClock(500);
  expect(getStoredAttitude()).toBeNull();
});

test('emits every message but publishes the store only on the tick', async () => {
  const { platform, services, sendFrames } = await startTestServices();
  const rollsDeg = [];
  services.attitude.events.on('attitude', ({ rollDeg }) =>
    rollsDeg.push(rollDeg),
  );
  for (const rollDeg of [1, 2, 3]) {
    platform.clock.advanceBy(50);
    sendFrames(encodeLevilAttitude({ rollDeg }));
  }
  expect(rollsDeg).toEqual([1, 2, 3]);
  expect(services.attitude.getAttitude(150).rollDeg).toBe(3);
  expect(getStoredAttitude()).toBeNull();
});

test.each([
  [[1, 4, 2, 4], 312],
  [[1, 6, 2, 1], 31.2],
])(
  'with Stratux firmware %j a heading field of 312 is %d degrees',
  async (firmwareVersion, expectedHeadingDeg) => {
    const { services, sendFrames } = await startTestServices();
    sendFrames(
      encodeStratuxStatus({ firmwareVersion }),
      encodeLevilAttitude({ headingDeg: 31.2 }),
    );
    expect(services.attitude.getAttitude(0).headingDeg).toBe(
      expectedHeadingDeg,
    );
  },
);
