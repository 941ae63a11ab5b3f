import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { TrailService } from '../services/trailService';

export const [TrailServiceContext, useTrailService] =
  createRequiredContext<TrailService>('TrailServiceContext');
