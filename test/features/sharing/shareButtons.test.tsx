import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { ThemeProvider } from '../../../src/app/ThemeProvider';
import { ShareFlightButton } from '../../../src/features/sharing/components/ShareFlightButton';
import { ShareLogbookButton } from '../../../src/features/sharing/components/ShareLogbookButton';
import { i18n } from '../../../src/i18n';
import { PlatformContext } from '../../../src/shared/hooks/usePlatform';
import { buildBackupFlight } from '../../support/backupFiles';
import { pressControl } from '../../support/renderApp';
import { createTestPlatform } from '../../support/startTestServices';

function renderButton(button) {
  const platform = createTestPlatform();
  render(
    <I18nextProvider i18n={i18n}>
      <PlatformContext value={platform}>
        <ThemeProvider>
          <Portal.Host>{button}</Portal.Host>
        </ThemeProvider>
      </PlatformContext>
    </I18nextProvider>,
  );
  return platform.files;
}

it.each([
  ['GPX', 'application/gpx+xml'],
  ['KML', 'application/vnd.google-earth.kml+xml'],
])('shares a flight as %s and closes the dialog', async (label, mimeType) => {
  const flight = buildBackupFlight('a');
  const files = renderButton(
    <ShareFlightButton flight={flight} points={flight.points} />,
  );

  await pressControl('Share flight');
  await pressControl(label);

  expect(files.sharedFiles).toMatchObject([{ mimeType }]);
  expect(screen.queryByLabelText(label)).toBeNull();
});

it('shows a failure and shares the logbook on the next attempt', async () => {
  const readLogbook = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue({ flights: [] });
  const files = renderButton(<ShareLogbookButton readLogbook={readLogbook} />);

  await pressControl('Share logbook');
  await pressControl('CSV');
  expect(screen.getByText('Not shared')).toBeTruthy();
  await pressControl('CSV');

  expect(files.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  expect(screen.queryByText('Not shared')).toBeNull();
});
