import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '../../support/renderApp';
import { queryRadarTarget, renderFlight } from '../../support/renderFlight';
import { buildHeadOnTarget, CAUTION_TARGET } from '../../support/startFlight';

function withinTarget(icaoHex?) {
  return within(queryRadarTarget(icaoHex));
}

describe('symbols', () => {
  test('labels a target with its callsign and relative altitude', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(1, {
      distanceNm: 3,
      altFt: 3500,
      callsign: 'N512KP',
    });

    expect(queryRadarTarget()).toHaveTextContent('+05N512KP');
  });

  test.each([
    [512, ['trend-up']],
    [448, []],
    [-512, ['trend-down']],
  ])('at %i ft/min shows the arrows %j', async (vsFpm, expectedArrows) => {
    const flight = await renderFlight();

    await flight.flySeconds(1, { distanceNm: 3, vsFpm });

    expect(
      withinTarget()
        .queryAllByTestId(/trend/)
        .map(arrow => arrow.props.testID),
    ).toEqual(expectedArrows);
  });

  test('draws no vector for a target without a track', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(
      1,
      { distanceNm: 3, trackDeg: null },
      { address: 0xabc124, distanceNm: 4 },
    );

    expect(withinTarget('ABC123').queryByTestId('track-vector')).toBeNull();
    expect(
      withinTarget('ABC124').getByTestId('track-vector'),
    ).toBeOnTheScreen();
  });

  test('marks a relative altitude as approximate on device GPS alone', async () => {
    const flight = await renderFlight();
    await flight.advanceClock(3500);
    act(() => flight.deliverDeviceFix());

    flight.sendTargets({ distanceNm: 0.8, altFt: 3700 });

    expect(withinTarget().getByText('~+07')).toBeOnTheScreen();
    expect(screen.getByText('Device GPS')).toBeOnTheScreen();
  });

  test('names a shadow "Own echo?"', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(1, {
      addressType: 3,
      distanceNm: 0.1,
      bearingDeg: 180,
      altFt: 3100,
    });

    expect(withinTarget().getByText('Own echo?')).toBeOnTheScreen();
  });

  test('shows an emergency in the label', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(1, {
      distanceNm: 3,
      callsign: 'N911EM',
      emergencyCode: 1,
    });

    expect(withinTarget().getByText('N911EM EMERG')).toBeOnTheScreen();
  });

  test('draws eight Mode S estimates as one ring', async () => {
    const flight = await renderFlight();
    const estimates = Array.from({ length: 8 }, (_, index) => ({
      address: index,
      callsign: 'MODE S',
      distanceNm: 0.8,
      bearingDeg: index * 45,
      gsKt: 0,
    }));

    await flight.flySeconds(1, ...estimates);

    expect(screen.getAllByTestId('bearingless-ring')).toHaveLength(1);
  });

  test('draws a converging target that is beyond the range', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(5, buildHeadOnTarget(64));

    expect(queryRadarTarget()).toHaveAccessibleName(
      /Converging · 12 o’clock · 5\.9 NM/,
    );
  });
});

describe('controls', () => {
  test('cycles the range through 10, 20, 2 and 5 NM', async () => {
    await renderFlight();

    for (const rangeNm of [5, 10, 20, 2]) {
      await pressControl(`Range ${rangeNm} NM. Change range`);
    }

    expect(screen.getByLabelText(/^Range 5 NM/)).toBeOnTheScreen();
  });

  test('draws a target once the range includes it', async () => {
    const flight = await renderFlight();
    await flight.flySeconds(1, { distanceNm: 8 });
    expect(queryRadarTarget()).toBeNull();

    await pressControl(/^Range 5 NM/);

    expect(queryRadarTarget()).toBeOnTheScreen();
  });

  test('counts the mute down on its button', async () => {
    const flight = await renderFlight();

    await pressControl('Mute for 2 minutes');
    await flight.flySeconds(18);

    expect(screen.getByText('1:42')).toBeOnTheScreen();
  });

  test('shows on the mute button that sound is off in Settings', async () => {
    await renderFlight({ settings: { soundOn: false } });

    expect(screen.getByLabelText(/Alert sound is off/)).toHaveTextContent(
      /OFF/,
    );
  });

  test('says "North up" while own-ship has no track', async () => {
    const flight = await renderFlight({ ownShip: { gsKt: 0, trackDeg: null } });

    await flight.flySeconds(1);

    expect(screen.getByText('North up')).toBeOnTheScreen();
  });
});

describe('target sheet', () => {
  const TARGET = { ...CAUTION_TARGET, callsign: 'N512KP' };

  async function openSheet(target = TARGET) {
    const flight = await renderFlight({
      settings: { directionReference: 'true' },
    });
    await flight.flySeconds(1, target);
    await pressControl(/^N512KP/);
    return flight;
  }

  test.each([
    'Distance 1.5 NM',
    'Bearing 090° T',
    'Rel. alt +400 ft',
    'Speed 100 kt',
    'Track 360° T',
  ])('shows "%s"', async label => {
    await openSheet();

    expect(screen.getAllByLabelText(label).at(-1)).toBeOnTheScreen();
  });

  test('shows the category, address and age', async () => {
    await openSheet();

    expect(
      screen.getByText('Light aircraft · ABC123 · 1 s ago'),
    ).toBeOnTheScreen();
  });

  test('shows the closest approach', async () => {
    await openSheet(buildHeadOnTarget(41, { callsign: 'N512KP', altFt: 3200 }));

    expect(
      screen.getByText('Closest in 40 s: 0.0 NM, 200 ft above'),
    ).toBeOnTheScreen();
  });

  test('says that its target is lost once it has been removed', async () => {
    const flight = await openSheet();

    await flight.flySeconds(30);

    expect(screen.getByText('Target lost')).toBeOnTheScreen();
  });

  test('opens on a tap on the symbol', async () => {
    const flight = await renderFlight();
    await flight.flySeconds(1, {
      distanceNm: 0.2,
      altFt: 6000,
      callsign: 'N512KP',
    });

    act(() =>
      fireGestureHandler(getByGestureTestId('radar-tap'), [
        { state: State.ACTIVE, x: 195, y: 158 },
      ]),
    );

    expect(screen.getByRole('heading', { name: 'N512KP' })).toBeOnTheScreen();
  });
});
