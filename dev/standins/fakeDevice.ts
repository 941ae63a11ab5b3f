import type { AppLifecycle } from '../../src/platform/appLifecycle';
import type { BackButton } from '../../src/platform/backButton';
import type { KeepAwake } from '../../src/platform/keepAwake';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import type { DeviceFix, LocationProvider } from '../../src/platform/location';
import type { NetworkMonitor } from '../../src/platform/networkMonitor';
import type {
  LocationPermission,
  Permissions,
} from '../../src/platform/permissions';
import { ListenerSet } from './listenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  watchNetwork(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.listeners.addListener(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.emitValue(isConnected);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isVisible = true;
  private readonly listeners = new ListenerSet<boolean>();

  isForeground() {
    return this.isVisible;
  }

  watchForeground(listener: (isForeground: boolean) => void) {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean) {
    this.isVisible = isForeground;
    this.listeners.emitValue(isForeground);
  }
}

export class FakeLocationProvider implements LocationProvider {
  private readonly listeners = new ListenerSet<DeviceFix>();

  get isWatching() {
    return this.listeners.size > 0;
  }

  watchLocation(listener: (fix: DeviceFix) => void) {
    return this.listeners.addListener(listener);
  }

  deliverFix(fix: DeviceFix) {
    this.listeners.emitValue(fix);
  }
}

export class FakePermissions implements Permissions {
  locationPermission: LocationPermission = 'granted';
  /** What the user answers to the system prompt. */
  promptResult: LocationPermission = 'granted';
  settingsOpenCount = 0;

  async checkLocationPermission() {
    return this.locationPermission;
  }

  async requestLocationPermission() {
    if (this.locationPermission === 'denied') {
      this.locationPermission = this.promptResult;
    }
    return this.locationPermission;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }
}

export class FakeBackButton implements BackButton {
  private readonly handlers = new Set<() => void>();

  interceptPresses(onPress: () => void) {
    this.handlers.add(onPress);
    return () => {
      this.handlers.delete(onPress);
    };
  }

  pressButton() {
    [...this.handlers].at(-1)?.();
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, each write rejects with this error. */
  writeError: Error | null = null;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.set(key, value);
  }
}
