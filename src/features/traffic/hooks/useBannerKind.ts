import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useNoticeStore } from '../../../store/noticeStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useTrafficStore } from '../../../store/trafficStore';

export type BannerKind = 'alert' | 'noPosition' | 'unavailable' | 'restored';

/**
 * Flight screens always say when alerts cannot work. Other screens, which are
 * also used at home, say so only after a loss and until it is dismissed.
 */
export function useBannerKind(isFlightScreen: boolean): BannerKind | null {
  const hasAlert = useFocusedStore(
    useTrafficStore,
    state => state.alert !== null,
  );
  const availability = useFocusedStore(
    useTrafficStore,
    state => state.availability,
  );
  const hasPosition = useFocusedStore(
    useOwnShipStore,
    state => state.ownShip !== null,
  );
  const isLossDismissed = useFocusedStore(
    useNoticeStore,
    state => state.isLossDismissed,
  );
  const isLost = availability === 'lost';

  if (hasAlert) {
    return 'alert';
  }
  if (isFlightScreen || (isLost && !isLossDismissed)) {
    if (!hasPosition) {
      return 'noPosition';
    }
    if (isLost) {
      return 'unavailable';
    }
  }
  return availability === 'restored' ? 'restored' : null;
}
