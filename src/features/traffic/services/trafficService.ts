import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export interface TrafficService extends Service {
  /** Silences tones and speech for 2 min, or ends a running mute. */
  toggleMute(): void;
  /** Keeps the target shown, and silent until its level rises. */
  acknowledgeTarget(icaoHex: string): void;
  /** Plays a tone and a sample call-out, even when muted or switched off. */
  playTestSound(): void;
  /** Clears `isAircraftMismatch` until the saved identity changes or the app restarts. */
  dismissAircraftMismatch(): void;
}

export function startTrafficService(_dependencies: {
  platform: ServicePlatform;
}): TrafficService {
  return {
    toggleMute() {},
    acknowledgeTarget() {},
    playTestSound() {},
    dismissAircraftMismatch() {},
    stopService() {},
  };
}
