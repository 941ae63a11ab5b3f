import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type AttitudeService = Service;

export function startAttitudeService(_dependencies: {
  platform: ServicePlatform;
}): AttitudeService {
  return { stopService() {} };
}
