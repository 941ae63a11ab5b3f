import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  encodeForeFlightAttitude,
  encodeLevilAttitude,
  encodeStratuxStatus,
} from '../../../dev/simulator/gdl90';
import { pressControl } from '../../support/renderApp';
import { CAUTION_TARGET } from '../../support/startFlight';
import {
  advanceAnimations,
  getMotionStyle,
  getTransformValue,
  LEVEL_FLIGHT,
  renderAhrs,
} from './renderAhrs';

const TRUE_DIRECTIONS = { settings: { directionReference: 'true' } };
const NO_DATA_TEXT = 'No AHRS data from receiver';

function queryHorizon() {
  return screen.queryByLabelText('Artificial horizon');
}

describe('horizon', () => {
  test('roll +30 rotates it anticlockwise, so its right end rises', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude();
    await flyAttitude({ rollDeg: 30 });
    expect(getTransformValue('horizon-roll')).toBeCloseTo(-30);
    expect(screen.getByLabelText('Roll 30° R')).toBeTruthy();
  });

  test('positive pitch lowers the ground and the ladder equally', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ pitchDeg: 5 });
    expect(getTransformValue('horizon-ground')).toBeGreaterThan(0);
    expect(getTransformValue('pitch-ladder')).toBeCloseTo(
      getTransformValue('horizon-ground'),
    );
    expect(getMotionStyle('horizon-scenery').opacity).toBe(1);
  });

  test('at pitch 90 the ground stops in view and the terrain is hidden', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ pitchDeg: 90 });
    expect(getTransformValue('horizon-ground')).toBeLessThan(
      getTransformValue('pitch-ladder'),
    );
    expect(getMotionStyle('horizon-scenery').opacity).toBe(0);
  });

  test('a ladder label shows only while it is inside the window', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ pitchDeg: 50 });
    const getOpacity = rungDeg =>
      getAnimatedStyle(screen.getAllByTestId(`pitch-label-${rungDeg}`)[0])
        .opacity;
    expect([50, 10].map(getOpacity)).toEqual([1, 0]);
  });

  test('a roll through 180 takes the shortest turn', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ rollDeg: 175 });
    await flyAttitude({ rollDeg: -175 });
    expect(getTransformValue('horizon-roll')).toBeCloseTo(-185);
  });

  test('pitch 120 is shown as pitch 60, inverted, on the opposite heading', async () => {
    const { flyAttitude } = await renderAhrs(TRUE_DIRECTIONS);
    await flyAttitude({ pitchDeg: 120 });
    expect(Math.abs(getTransformValue('horizon-roll'))).toBeCloseTo(180);
    expect(screen.getByLabelText('Pitch +60°')).toBeTruthy();
    expect(screen.getByLabelText('HDG 222° T')).toBeTruthy();
  });

  test('an invalid roll removes it and flags only that field', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ rollDeg: 30 });
    await flyAttitude({ rollDeg: null, pitchDeg: 2 });
    expect(queryHorizon()).toBeNull();
    expect(screen.getByText('Attitude fail')).toBeTruthy();
    expect(screen.getByLabelText('Roll unavailable')).toBeTruthy();
    expect(screen.getByLabelText('Pitch +2°')).toBeTruthy();
    expect(screen.getByLabelText('P.alt ft 3,000')).toBeTruthy();
  });

  test('1 s without attitude removes it, and the banner still works', async () => {
    const { flyAttitude, flyWithFrames } = await renderAhrs();
    await flyAttitude();
    await flyWithFrames(0.5, []);
    expect(queryHorizon()).toBeNull();
    expect(screen.getByText(NO_DATA_TEXT)).toBeTruthy();
    await flyWithFrames(3, [], CAUTION_TARGET);
    expect(screen.getByLabelText(/^Caution/i)).toBeTruthy();
  });

  test('an expiry between two ticks removes it after exactly 1 s', async () => {
    const { flyAttitude, sendFrames, advanceClock } = await renderAhrs();
    await flyAttitude();
    await advanceClock(20);
    sendFrames(encodeLevilAttitude(LEVEL_FLIGHT));
    await advanceClock(980);
    await advanceClock(19);
    expect(queryHorizon()).toBeTruthy();
    await advanceClock(1);
    expect(queryHorizon()).toBeNull();
  });

  test('it returns at the current attitude after the tab was hidden', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ rollDeg: 30 });
    await pressControl('Radar');
    await flyAttitude({ rollDeg: -20 });
    await pressControl('AHRS');
    expect(getTransformValue('horizon-roll')).toBeCloseTo(20);
  });

  test('attitude that the receiver estimates from GPS is marked', async () => {
    const { flyWithFrames } = await renderAhrs();
    await flyWithFrames(1, [
      encodeLevilAttitude(LEVEL_FLIGHT),
      encodeStratuxStatus({ hasInertialSensor: false }),
    ]);
    expect(screen.getByText('Attitude from GPS')).toBeTruthy();
  });
});

describe('fields', () => {
  test('0x4C fills every readout', async () => {
    const { flyAttitude } = await renderAhrs(TRUE_DIRECTIONS);
    await flyAttitude({
      pitchDeg: -3,
      rollDeg: -14,
      gLoad: 1.4,
      pressureAltFt: -120,
    });
    for (const label of [
      'Pitch −3°',
      'Roll 14° L',
      'Load 1.4 G',
      'P.alt ft −120',
      'GS kt 100',
      'HDG 042° T',
    ]) {
      expect(screen.getByLabelText(label)).toBeTruthy();
    }
    expect(screen.queryByTestId('failure-flag')).toBeNull();
  });

  test('0x65 alone gives a horizon, the track and three flags', async () => {
    const { flyWithFrames } = await renderAhrs({
      ...TRUE_DIRECTIONS,
      ownShip: { trackDeg: 90 },
    });
    await flyWithFrames(1, [
      encodeForeFlightAttitude({ pitchDeg: 0, rollDeg: 0 }),
    ]);
    expect(queryHorizon()).toBeTruthy();
    expect(screen.getByLabelText('TRK 090° T')).toBeTruthy();
    expect(
      screen
        .getAllByLabelText(/ unavailable$/)
        .map(({ props }) => props['aria-label']),
    ).toEqual(['P.alt ft unavailable', 'Slip unavailable', 'Load unavailable']);
  });

  test('with neither heading nor track the tape is flagged', async () => {
    const { flyAttitude } = await renderAhrs({
      ownShip: { gsKt: 0, trackDeg: null },
    });
    await flyAttitude({ headingDeg: null });
    expect(screen.getByLabelText('HDG unavailable')).toBeTruthy();
  });

  test('a magnetic heading stays magnetic without a position', async () => {
    const { sendFrames, advanceClock } = await renderAhrs(TRUE_DIRECTIONS);
    sendFrames(
      encodeForeFlightAttitude({ ...LEVEL_FLIGHT, isHeadingMagnetic: true }),
    );
    await advanceClock(500);
    expect(screen.getByLabelText('HDG 042° M')).toBeTruthy();
  });

  test('the tape passes north without crossing south', async () => {
    const { flyAttitude, sendFrames } = await renderAhrs(TRUE_DIRECTIONS);
    await flyAttitude({ headingDeg: 350 });
    const offsetAt350 = getTransformValue('compass-scale');
    sendFrames(encodeLevilAttitude({ ...LEVEL_FLIGHT, headingDeg: 2 }));
    advanceAnimations(100);
    expect(getTransformValue('compass-scale')).toBeLessThan(offsetAt350);
  });

  test('positive slip moves the ball right, up to the end of the tube', async () => {
    const { flyAttitude } = await renderAhrs();
    await flyAttitude({ slipDeg: 10 });
    const fullScaleOffset = getTransformValue('slip-ball');
    await flyAttitude({ slipDeg: 40 });
    expect(fullScaleOffset).toBeGreaterThan(0);
    expect(getTransformValue('slip-ball')).toBeCloseTo(fullScaleOffset);
  });
});
