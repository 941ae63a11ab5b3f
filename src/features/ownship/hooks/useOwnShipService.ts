import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { OwnShipService } from '../services/ownShipService';

export const [OwnShipServiceContext, useOwnShipService] =
  createRequiredContext<OwnShipService>('OwnShipServiceContext');
