import { screen } from '@testing-library/react-native';

import { buildBayTour } from '../../../dev/standins/sampleFlights';
import { pressControl } from '../../support/renderApp';
import {
  failStatements,
  renderFlightDetail,
  renderLogbook,
} from '../../support/renderLogbook';

it.each([
  ['GPX', 'application/gpx+xml'],
  ['KML', 'application/vnd.google-earth.kml+xml'],
])('shares a flight as %s and closes the dialog', async (label, mimeType) => {
  const { platform } = await renderFlightDetail(buildBayTour());

  await pressControl('Share flight');
  await pressControl(label);

  expect(platform.files.sharedFiles).toMatchObject([{ mimeType }]);
  expect(screen.queryByLabelText(label)).toBeNull();
});

it('shows a failure and shares the logbook on the next attempt', async () => {
  const app = await renderLogbook([buildBayTour()]);
  const endFault = failStatements(app, /^SELECT/);

  await pressControl('Share logbook');
  await pressControl('CSV');
  expect(screen.getByText('Not shared')).toBeTruthy();
  endFault();
  await pressControl('CSV');

  expect(app.platform.files.sharedFiles).toMatchObject([
    { mimeType: 'text/csv' },
  ]);
  expect(screen.queryByText('Not shared')).toBeNull();
});
