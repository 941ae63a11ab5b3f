import type { LatLon } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useRegionStore } from '../../../store/regionStore';
import { isPositionCovered } from '../utils/regionCoverage';

export function useIsPositionCovered(position: LatLon | null): boolean {
  return useFocusedStore(
    useRegionStore,
    ({ regions }) => position !== null && isPositionCovered(regions, position),
  );
}
