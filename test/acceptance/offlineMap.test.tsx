import { act, screen } from '@testing-library/react-native';

import { FAKE_DOWNLOAD_DURATION_MS } from '../../dev/standins/fakeOfflineMaps';
import { pressControl } from '../support/renderApp';
import { renderFlight } from '../support/renderFlight';
import { CAUTION_TARGET } from '../support/startFlight';

test.each([
  ['day', 'day'],
  ['day', 'night'],
  ['night', 'day'],
])(
  'check 12: a region downloaded by %s renders in airplane mode by %s, with traffic',
  async (downloadPalette, palette) => {
    const { platform, services, flySeconds } = await renderFlight({
      settings: { palette: downloadPalette },
    });
    await flySeconds(1);
    await pressControl('Map');
    await pressControl('Offline maps');
    await pressControl('Download this area');
    await pressControl('Download');
    await flySeconds(FAKE_DOWNLOAD_DURATION_MS / 1000);
    await pressControl('Back');

    await act(async () => {
      platform.network.setConnected(false);
      platform.offlineMaps.setOnline(false);
      await services.settings.saveSettings({ palette });
    });
    await flySeconds(1, CAUTION_TARGET);

    expect(platform.map.getLastRecord()).toMatchObject({
      palette,
      hasBasemap: true,
    });
    expect(platform.map.listFeatures('chevrons')).toMatchObject([
      { properties: { icon: `${palette}_caution_chevron` } },
    ]);
    expect(screen.queryByText(/not downloaded/)).toBeNull();
  },
);
