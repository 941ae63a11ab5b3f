import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';

export interface OwnShipReference {
  trackDeg: number | null;
  isAltitudeApproximate: boolean;
}

/** What clock positions and relative altitudes are stated against. */
export function useOwnShipReference(): OwnShipReference {
  return {
    trackDeg: useFocusedStore(
      useOwnShipStore,
      state => state.ownShip?.trackDeg ?? null,
    ),
    isAltitudeApproximate: useFocusedStore(
      useOwnShipStore,
      state => state.ownShip?.isAltitudeApproximate ?? false,
    ),
  };
}
