import { startServices } from '../../src/app/startServices';
import { systemClock } from '../../src/platform/native/systemClock';
import { isOnboardingComplete } from '../../src/store/settingsSchema';
import { useSettingsStore } from '../../src/store/settingsStore';
import { BrowserFileExchange } from '../standins/browserFileExchange';
import { createBrowserSpeech, createBrowserTonePlayer } from './browserAudio';
import { browserSqlDriver } from './browserSqlDriver';
import { createBrowserStandIns, mountApp } from './mountApp';
import { persistOfflineMaps } from './persistOfflineMaps';

const platform = {
  ...createBrowserStandIns(systemClock),
  files: new BrowserFileExchange(),
  speech: createBrowserSpeech(),
  sql: browserSqlDriver,
  storage: {
    getItem: async (key: string) => localStorage.getItem(key),
    setItem: async (key: string, value: string) =>
      localStorage.setItem(key, value),
  },
  tones: createBrowserTonePlayer(),
};

persistOfflineMaps(platform.offlineMaps);

import.meta.hot?.on('relay:datagram', ({ base64 }) =>
  platform.datagrams.deliverDatagram(
    Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
  ),
);
import.meta.hot?.on('relay:fix', fix => platform.location.deliverFix(fix));

useSettingsStore.subscribe(({ settings }) => {
  if (isOnboardingComplete(settings)) {
    import.meta.hot?.send('relay:ready');
  }
});

mountApp(platform, startServices(platform));
