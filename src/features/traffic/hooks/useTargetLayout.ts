import { useEffect, useRef } from 'react';

import { useTheme } from '../../../shared/theme/theme';
import { findTappedTarget } from '../utils/findTappedTarget';
import {
  placeLabels,
  type LabelLayout,
  type LabelPlacements,
} from '../utils/placeLabels';
import type { Point } from '../utils/screenGeometry';
import { selectSymbols } from '../utils/selectSymbols';
import type { PlottedTarget } from '../utils/targetAppearance';
import { buildLabelContent, measureLabel } from '../utils/targetLabel';

interface TargetLayoutOptions
  extends Pick<LabelLayout, 'bounds' | 'obstacles'> {
  selectedIcaoHex: string | null;
  isAltitudeApproximate: boolean;
}

/**
 * The symbols, dots and labels of a traffic display. `plottedTargets` is in
 * order of urgency. Each layout starts from the last committed one, for stability.
 */
export function useTargetLayout<Plotted extends PlottedTarget>(
  plottedTargets: Plotted[],
  {
    bounds,
    obstacles,
    selectedIcaoHex,
    isAltitudeApproximate,
  }: TargetLayoutOptions,
) {
  const { typography } = useTheme();
  const previousIcaoHexesRef = useRef(new Set<string>());
  const previousLabelsRef = useRef<LabelPlacements>(new Map());

  const { symbols, dots } = selectSymbols(
    plottedTargets,
    selectedIcaoHex,
    previousIcaoHexesRef.current,
  );
  const labels = placeLabels(
    symbols,
    {
      bounds,
      obstacles,
      measureLabel: (target, hasName) =>
        measureLabel(
          buildLabelContent(target, isAltitudeApproximate),
          hasName,
          typography,
        ),
    },
    previousLabelsRef.current,
  );
  useEffect(() => {
    previousIcaoHexesRef.current = new Set(
      symbols.map(({ target }) => target.icaoHex),
    );
    previousLabelsRef.current = labels;
  });

  return {
    symbols,
    dots,
    labels,
    findTargetAt: (tap: Point) =>
      findTappedTarget(tap, symbols, labels) ??
      findTappedTarget(tap, dots, labels),
  };
}
