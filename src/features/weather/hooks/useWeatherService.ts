import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { WeatherService } from '../services/weatherService';

export const [WeatherServiceContext, useWeatherService] =
  createRequiredContext<WeatherService>('WeatherServiceContext');
