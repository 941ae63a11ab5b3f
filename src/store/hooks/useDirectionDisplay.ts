import { useMemo } from 'react';

import { usePlatform } from '../../shared/hooks/usePlatform';
import { formatDegrees } from '../../shared/utils/format';
import { computeVariationDeg } from '../../shared/utils/magneticVariation';
import { roundToStep } from '../../shared/utils/math';
import { useOwnShipStore } from '../ownShipStore';
import { useSetting } from '../settingsStore';
import { useFocusedStore } from './useFocusedStore';

/** Variation is recomputed when own-ship enters another cell of this size. */
const VARIATION_GRID_DEG = 0.25;

export interface DirectionDisplay {
  /** `true` also when magnetic is chosen but there is no position to take the variation from. */
  reference: 'magnetic' | 'true';
  referenceLetter: 'M' | 'T';
  /** Variation at own-ship, east positive, whichever reference is shown. */
  variationDeg: number | null;
  /** Subtract this from a true direction to get the displayed one. */
  offsetDeg: number;
  formatDirection(trueDeg: number | null): string;
}

function useGridCoordinate(axis: 'lat' | 'lon'): number | null {
  return useFocusedStore(useOwnShipStore, ({ ownShip }) =>
    ownShip ? roundToStep(ownShip[axis], VARIATION_GRID_DEG) : null,
  );
}

/** Converts true directions to the reference that the pilot chose. */
export function useDirectionDisplay(): DirectionDisplay {
  const { clock } = usePlatform();
  const chosenReference = useSetting('directionReference');
  const lat = useGridCoordinate('lat');
  const lon = useGridCoordinate('lon');

  return useMemo(() => {
    const variationDeg =
      lat === null || lon === null
        ? null
        : computeVariationDeg({ lat, lon }, clock.getEpochMs());
    const isMagnetic = chosenReference === 'magnetic' && variationDeg !== null;
    const offsetDeg = isMagnetic ? variationDeg : 0;
    return {
      reference: isMagnetic ? 'magnetic' : 'true',
      referenceLetter: isMagnetic ? 'M' : 'T',
      variationDeg,
      offsetDeg,
      formatDirection: trueDeg =>
        formatDegrees(trueDeg === null ? null : trueDeg - offsetDeg),
    };
  }, [chosenReference, clock, lat, lon]);
}
