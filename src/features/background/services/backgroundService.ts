import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type BackgroundService = Service;

export function startBackgroundService(_dependencies: {
  platform: ServicePlatform;
}): BackgroundService {
  return { stopService() {} };
}
