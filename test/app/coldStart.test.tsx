import path from 'node:path';

import { renderApp } from '../support/renderApp';

function listEvaluatedModules(pattern) {
  return Object.keys(require.cache)
    .map(modulePath => path.relative(process.cwd(), modulePath))
    .filter(modulePath => pattern.test(modulePath));
}

test('evaluates the radar', async () => {
  await renderApp();

  expect(listEvaluatedModules(/RadarScreen/)).toHaveLength(1);
});

test.each([
  // Their services start, since they must hear uplinks and track points, but decode and draw nothing yet.
  [
    'map, weather or backup logic',
    /^src\/features\/(map|weather|backup)\/(?!services|hooks)/,
  ],
  [
    'airport, terrain or calculator code',
    /^src\/features\/(airports|terrain|calculator)\//,
  ],
  ['screen but the radar', /\/screens\/(?!RadarScreen)/],
  ['bundled table', /^src\/.*\.generated\.json$/],
  ['parser or date library', /metar-taf-parser|streamparser|date-fns/],
])('evaluates no %s', async (_description, pattern) => {
  await renderApp();

  expect(listEvaluatedModules(pattern)).toEqual([]);
});
