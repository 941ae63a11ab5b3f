import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type LoggerService = Service;

export function startLoggerService(_dependencies: {
  platform: ServicePlatform;
}): LoggerService {
  return { stopService() {} };
}
