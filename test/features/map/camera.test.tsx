import { act, screen } from '@testing-library/react-native';

import { getOwnShip, openMap, PANNED_VIEWPORT } from '../../support/openMap';
import { pressControl } from '../../support/renderApp';

test('follows own-ship track up, and north up on request', async () => {
  const { flySeconds, getCamera } = await openMap({
    ownShip: { trackDeg: 90 },
  });
  await flySeconds(5);
  expect(getCamera()).toMatchObject({
    center: { lon: getOwnShip().lon },
    bearingDeg: 90,
  });

  await pressControl(/^Track up/);

  expect(getCamera().bearingDeg).toBe(0);
});

test('says that it is north up while there is no track', async () => {
  await openMap({ ownShip: { trackDeg: null, gsKt: 0 } });

  expect(screen.getByText('North up · no track yet')).toBeOnTheScreen();
});

test('sends no camera during a gesture', async () => {
  const { flySeconds, getCamera, map } = await openMap();

  act(() => map.getLastRecord().onPanStart());
  await flySeconds(1);

  expect(getCamera()).toBeNull();
});

test('stays where it was panned until it is recentred', async () => {
  const { flySeconds, getCamera, panTo } = await openMap();
  panTo(PANNED_VIEWPORT);
  await flySeconds(2);
  expect(getCamera()).toMatchObject(PANNED_VIEWPORT);

  await pressControl('Centre on my position');

  expect(getCamera().center.lat).toBe(getOwnShip().lat);
});

test('keeps following after a pinch and after the zoom buttons', async () => {
  const { flySeconds, getCamera, panTo } = await openMap();

  panTo({ ...getCamera(), zoom: 8 });
  await pressControl('Zoom in');
  await flySeconds(2);

  expect(getCamera()).toMatchObject({
    zoom: 9,
    center: { lat: getOwnShip().lat },
  });
});

test('stays at the last position when own-ship is lost', async () => {
  const { flySeconds, advanceClock, getCamera, map } = await openMap();
  await flySeconds(60);

  for (let index = 0; index < 10; index++) {
    await advanceClock(1000);
  }

  expect(map.listFeatures('own-ship')).toEqual([]);
  expect(getCamera().center.lat).toBeCloseTo(39.029, 2);
});
