import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type RegionService = Service;

export function startRegionService(_dependencies: {
  platform: ServicePlatform;
}): RegionService {
  return { stopService() {} };
}
