import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { LogbookService } from '../services/logbookService';

export const [LogbookServiceContext, useLogbookService] =
  createRequiredContext<LogbookService>('LogbookServiceContext');
