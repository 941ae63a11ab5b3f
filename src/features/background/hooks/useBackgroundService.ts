import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { BackgroundService } from '../services/backgroundService';

export const [BackgroundServiceContext, useBackgroundService] =
  createRequiredContext<BackgroundService>('BackgroundServiceContext');
