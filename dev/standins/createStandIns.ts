import type { Clock } from '../../src/platform/clock';
import type { ServicePlatform } from '../../src/platform/platform';
import { FakeBackgroundExecution } from './fakeBackgroundExecution';
import { FakeDatagramSource } from './fakeDatagramSource';
import {
  FakeAppLifecycle,
  FakeBackButton,
  FakeKeepAwake,
  FakeLocationProvider,
  FakeNetworkMonitor,
  FakePermissions,
  MemoryStorage,
} from './fakeDevice';
import { FakeOfflineMaps } from './fakeOfflineMaps';
import { MemoryFileExchange } from './memoryFileExchange';
import { RecordingAudio } from './recordingAudio';
import { SqlJsDriver } from './sqlJsDriver';

/** A platform in memory. Each member keeps its concrete type, and so its controls. */
export function createStandIns<StandInClock extends Clock>(
  clock: StandInClock,
) {
  const audio = new RecordingAudio(clock);
  const platform = {
    background: new FakeBackgroundExecution(),
    clock,
    datagrams: new FakeDatagramSource(),
    files: new MemoryFileExchange(),
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeAppLifecycle(),
    location: new FakeLocationProvider(),
    network: new FakeNetworkMonitor(),
    offlineMaps: new FakeOfflineMaps(clock),
    permissions: new FakePermissions(),
    speech: audio,
    sql: new SqlJsDriver(),
    storage: new MemoryStorage(),
    tones: audio,
    vibrator: audio,
  } satisfies ServicePlatform;
  return { ...platform, audio, backButton: new FakeBackButton() };
}

export type StandIns<StandInClock extends Clock> = ReturnType<
  typeof createStandIns<StandInClock>
>;
