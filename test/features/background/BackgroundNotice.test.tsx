import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { encodeHeartbeat } from '../../../dev/simulator/gdl90';
import { ServiceProviders } from '../../../src/app/ServiceProviders';
import { ThemeProvider } from '../../../src/app/ThemeProvider';
import { BackgroundNotice } from '../../../src/features/background/components/BackgroundNotice';
import { i18n } from '../../../src/i18n';
import { pressControl } from '../../support/renderApp';
import {
  createTestPlatform,
  startTestServices,
} from '../../support/startTestServices';

const TITLE = 'Alerts stop when the screen locks';

async function renderNotice(locationPermission, startError = null) {
  const platform = createTestPlatform();
  platform.permissions.locationPermission = locationPermission;
  Object.assign(platform.background, { requiresLocation: true, startError });
  const { services, advanceClock, sendFrames } = await startTestServices({
    platform,
  });
  render(
    <I18nextProvider i18n={i18n}>
      <ServiceProviders platform={platform} services={services}>
        <ThemeProvider>
          <BackgroundNotice />
        </ThemeProvider>
      </ServiceProviders>
    </I18nextProvider>,
  );

  function receiveHeartbeat() {
    return act(async () => {
      sendFrames(encodeHeartbeat());
      await advanceClock(1500);
    });
  }
  await receiveHeartbeat();
  return { platform, receiveHeartbeat };
}

test('renders nothing when background operation is available', async () => {
  await renderNotice('granted');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('prompts for a denied permission, and disappears after the grant', async () => {
  const { receiveHeartbeat } = await renderNotice('denied');
  await pressControl('Allow location');
  await receiveHeartbeat();

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('opens the system settings for a blocked permission', async () => {
  const { platform } = await renderNotice('blocked');
  expect(screen.getByText(TITLE)).toBeTruthy();
  await pressControl('Open phone settings');

  expect(platform.permissions.settingsOpenCount).toBe(1);
});

test('retries a failed start', async () => {
  const { platform, receiveHeartbeat } = await renderNotice(
    'granted',
    new Error('Start not allowed'),
  );
  platform.background.startError = null;
  await pressControl('Try again');
  await receiveHeartbeat();

  expect(platform.background.isRunning).toBe(true);
});
