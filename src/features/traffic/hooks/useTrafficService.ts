import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { TrafficService } from '../services/trafficService';

export const [TrafficServiceContext, useTrafficService] =
  createRequiredContext<TrafficService>('TrafficServiceContext');
