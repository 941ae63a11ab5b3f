import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { RegionService } from '../services/regionService';

export const [RegionServiceContext, useRegionService] =
  createRequiredContext<RegionService>('RegionServiceContext');
