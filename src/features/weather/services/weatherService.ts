import type { ServicePlatform } from '../../../platform/platform';
import type { Service } from '../../../shared/types';

export type WeatherService = Service;

export function startWeatherService(_dependencies: {
  platform: ServicePlatform;
}): WeatherService {
  return { stopService() {} };
}
