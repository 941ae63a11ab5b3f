import { screen, within } from '@testing-library/react-native';

import { pressControl } from '../../support/renderApp';
import { renderAhrs } from '../ahrs/renderAhrs';

function listLevels(testId) {
  const paths = within(screen.getByTestId(testId)).getAllByTestId(
    /^terrain-(clear|caution|warning|unknown)$/,
  );
  return [
    ...new Set(paths.map(({ props }) => props.testID.replace('terrain-', ''))),
  ].sort();
}

test('a ridge ahead appears in the band, in the profile and in words, with the credit', async () => {
  const { flyAttitude } = await renderAhrs({
    getElevationFt: ({ lat }) => (lat > 39.115 && lat < 39.13 ? 2550 : 500),
  });
  await flyAttitude({}, 24);
  expect(listLevels('terrain-band')).toEqual(['caution', 'clear']);
  expect(listLevels('terrain-profile')).toEqual(['caution', 'clear']);
  expect(screen.getByText('450 ft below in 6 NM')).toBeTruthy();
  expect(screen.getByText('© Mapbox')).toBeTruthy();
  expect(screen.getByTestId('elevation-sampler')).toBeTruthy();
});

test('clearance uses the 350 ft of message 11, not the 700 ft of message 10', async () => {
  const { flyAttitude } = await renderAhrs({
    ownShip: { altFt: 700 },
    mslAltFt: 350,
    getElevationFt: () => 300,
  });
  await flyAttitude({ pressureAltFt: 700 }, 2);
  expect(screen.getByText('50 ft below now')).toBeTruthy();
  expect(listLevels('terrain-profile')).toEqual(['warning']);
});

test('unknown terrain is hatched, never green', async () => {
  const { flyAttitude } = await renderAhrs({ getElevationFt: () => null });
  await flyAttitude({}, 2);
  expect(listLevels('terrain-band')).toEqual(['unknown']);
  expect(listLevels('terrain-profile')).toEqual(['unknown']);
  expect(screen.getByText('Unknown ahead')).toBeTruthy();
});

test('the profile works without AHRS data', async () => {
  const { flyWithFrames } = await renderAhrs({ getElevationFt: () => 500 });
  await flyWithFrames(2, []);
  expect(screen.getByText('No AHRS data from receiver')).toBeTruthy();
  expect(screen.getByText('2,500 ft below now')).toBeTruthy();
});

test('with no region the band is hidden and the download is offered', async () => {
  const { flyAttitude, getElevations } = await renderAhrs();
  await flyAttitude();
  expect(screen.getByText('No terrain here')).toBeTruthy();
  expect(screen.queryByTestId('terrain-band')).toBeNull();
  expect(screen.queryByTestId('elevation-sampler')).toBeNull();
  expect(getElevations).not.toHaveBeenCalled();
  await pressControl('Download an offline map');
  expect(screen.getByText('Offline maps')).toBeTruthy();
});

test.each([
  ['No GPS altitude', { mslAltFt: null }],
  ['No track yet', { ownShip: { gsKt: 0, trackDeg: null } }],
])('the band is hidden with the reason "%s"', async (expectedText, options) => {
  const { flyAttitude } = await renderAhrs({
    ...options,
    getElevationFt: () => 500,
  });
  await flyAttitude();
  expect(screen.getByText(expectedText)).toBeTruthy();
  expect(screen.queryByTestId('terrain-band')).toBeNull();
});

test('with no position the card says so', async () => {
  await renderAhrs();
  expect(screen.getByText('No terrain without GPS')).toBeTruthy();
});
