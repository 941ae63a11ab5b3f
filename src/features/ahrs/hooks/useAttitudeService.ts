import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { AttitudeService } from '../services/attitudeService';

export const [AttitudeServiceContext, useAttitudeService] =
  createRequiredContext<AttitudeService>('AttitudeServiceContext');
