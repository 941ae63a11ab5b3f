import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type TrailService = Service;

export function startTrailService(_dependencies: {
  platform: ServicePlatform;
}): TrailService {
  return { stopService() {} };
}
