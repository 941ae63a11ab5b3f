import { useEffect, useRef } from 'react';

import { useTheme } from '../../../shared/theme/theme';
import { measureLabel } from '../utils/measureLabel';
import {
  placeLabels,
  type LabelLayout,
  type LabelPlacements,
} from '../utils/placeLabels';
import type { PlottedTarget } from '../utils/targetAppearance';

/** Places the labels at each render, starting from their sides at the last commit. */
export function useLabelPlacements(
  plottedTargets: PlottedTarget[],
  area: Pick<LabelLayout, 'bounds' | 'obstacles'>,
  isApproximate: boolean,
): LabelPlacements {
  const { typography } = useTheme();
  const previousRef = useRef<LabelPlacements>(new Map());
  const placements = placeLabels(
    plottedTargets,
    {
      ...area,
      measureLabel: (target, hasName) =>
        measureLabel(target, hasName, isApproximate, typography),
    },
    previousRef.current,
  );
  useEffect(() => {
    previousRef.current = placements;
  });
  return placements;
}
