import { MemoryStorage } from '../../dev/standins/fakeDevice';
import { DEFAULT_SETTINGS } from '../../src/store/settingsSchema';
import {
  SETTINGS_STORAGE_KEY,
  startSettingsService,
} from '../../src/store/settingsService';
import { getSettings, useSettingsStore } from '../../src/store/settingsStore';

async function loadSettings(storedText?, storage = new MemoryStorage()) {
  if (storedText !== undefined) {
    await storage.setItem(SETTINGS_STORAGE_KEY, storedText);
  }
  const service = startSettingsService(storage);
  await service.loaded;
  return { service, storage, ...useSettingsStore.getState() };
}

test('uses the defaults on a fresh install, without a notice', async () => {
  expect(await loadSettings()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    resetFields: [],
  });
});

test('resets an invalid field alone and reports it', async () => {
  expect(
    await loadSettings('{"cautionNm":"far","palette":"night"}'),
  ).toMatchObject({
    settings: { cautionNm: 2, palette: 'night' },
    resetFields: ['cautionNm'],
  });
});

test('widens a reset caution ring to the stored warning ring', async () => {
  const { settings } = await loadSettings('{"cautionNm":null,"warningNm":4}');

  expect(settings).toMatchObject({ cautionNm: 4, warningNm: 4 });
});

test.each(['{"tail', 'null', '[]'])(
  'reports every field when the stored text is %s',
  async storedText => {
    const { resetFields } = await loadSettings(storedText);

    expect(resetFields).toEqual(Object.keys(DEFAULT_SETTINGS));
  },
);

test('reads saved settings back after a restart', async () => {
  const { service, storage } = await loadSettings();
  await service.saveSettings({ warningNm: 0.3 });
  useSettingsStore.setState({ settings: DEFAULT_SETTINGS });

  expect((await loadSettings(undefined, storage)).settings.warningNm).toBe(0.3);
});

test('keeps both of two concurrent saves', async () => {
  const { service } = await loadSettings();

  await Promise.all([
    service.saveSettings({ soundOn: false }),
    service.saveSettings({ staleSec: 5 }),
  ]);

  expect(getSettings()).toMatchObject({ soundOn: false, staleSec: 5 });
});

test('changes nothing when the write fails', async () => {
  const { service, storage } = await loadSettings();
  storage.writeError = new Error('ENOSPC');

  await expect(service.saveSettings({ soundOn: false })).rejects.toThrow(
    'ENOSPC',
  );
  expect(getSettings().soundOn).toBe(true);
});

test('rejects a warning ring that exceeds the caution ring', async () => {
  const { service } = await loadSettings();

  await expect(service.saveSettings({ warningFt: 1100 })).rejects.toThrow(
    'warningFt=1100 exceeds cautionFt=1000',
  );
});

test('lists earlier aircraft newest first, without the current one', async () => {
  const { service } = await loadSettings();

  for (const tailNumber of ['N1A', 'N2B', 'N3C', 'N1A']) {
    await service.saveSettings({ tailNumber });
  }

  expect(
    getSettings().recentAircraft.map(({ tailNumber }) => tailNumber),
  ).toEqual(['N3C', 'N2B']);
});
