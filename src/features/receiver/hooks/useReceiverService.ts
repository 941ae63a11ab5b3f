import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { ReceiverService } from '../services/receiverService';

export const [ReceiverServiceContext, useReceiverService] =
  createRequiredContext<ReceiverService>('ReceiverServiceContext');
