import type { AppLifecycle } from './appLifecycle';
import type { SpeechSynthesizer, TonePlayer, Vibrator } from './audio';
import type { BackButton } from './backButton';
import type { BackgroundExecution } from './backgroundExecution';
import type { Clock } from './clock';
import type { DatagramSource } from './datagramSource';
import type { FileExchange } from './fileExchange';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './location';
import type { MapRenderer } from './map';
import type { NetworkMonitor } from './networkMonitor';
import type { OfflineMaps } from './offlineMaps';
import type { Permissions } from './permissions';
import type { SqlDriver } from './sqlDriver';

/** The device capabilities that services use. None of them involves React. */
export interface ServicePlatform {
  background: BackgroundExecution;
  clock: Clock;
  datagrams: DatagramSource;
  files: FileExchange;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  network: NetworkMonitor;
  offlineMaps: OfflineMaps;
  permissions: Permissions;
  speech: SpeechSynthesizer;
  sql: SqlDriver;
  storage: KeyValueStorage;
  tones: TonePlayer;
  vibrator: Vibrator;
}

export interface Platform extends ServicePlatform {
  backButton: BackButton;
  map: MapRenderer;
}
