import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type LogbookService = Service;

export function startLogbookService(_dependencies: {
  platform: ServicePlatform;
}): LogbookService {
  return { stopService() {} };
}
