import { act, screen, within } from '@testing-library/react-native';

import { pressControl } from '../../support/renderApp';
import { queryRadarTarget, renderFlight } from '../../support/renderFlight';
import { buildHeadOnTarget } from '../../support/startFlight';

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

  test('draws the targets that exceed the symbol limit as dots', async () => {
    const flight = await renderFlight();
    const crowd = Array.from({ length: 36 }, (_, index) => ({
      address: 0xa00000 + index,
      distanceNm: 4.5,
      bearingDeg: 10 * index,
    }));

    await flight.flySeconds(1, ...crowd);

    const dotCount = screen
      .getByTestId('radar-dots')
      .props.d.match(/M/g).length;
    expect(screen.getAllByTestId(/^radar-target/)).toHaveLength(36 - dotCount);
  });

  test('draws a converging target that is beyond the range', async () => {
    const flight = await renderFlight();

    await flight.flySeconds(5, buildHeadOnTarget(64));

    expect(queryRadarTarget()).toHaveAccessibleName(
      /Converging · 12 o’clock · 5\.9 NM/,
    );
  });
});

test('lists an aircraft before a nearer shadow', async () => {
  const flight = await renderFlight();

  await flight.flySeconds(
    1,
    { addressType: 3, distanceNm: 0.1, bearingDeg: 180, altFt: 3100 },
    { address: 0xabc124, distanceNm: 4, callsign: 'N512KP' },
  );

  expect(screen.getAllByLabelText(/^\w+ · .* NM · /)[0]).toHaveAccessibleName(
    /^N512KP/,
  );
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
