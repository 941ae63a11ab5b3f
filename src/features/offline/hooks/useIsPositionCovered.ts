import type { LatLon } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { isPositionCovered } from '../../../store/regionCoverage';
import { useRegionStore } from '../../../store/regionStore';

export function useIsPositionCovered(position: LatLon | null): boolean {
  return useFocusedStore(
    useRegionStore,
    ({ regions }) => position !== null && isPositionCovered(regions, position),
  );
}
