import type { Size } from '../../../shared/hooks/useMeasuredSize';
import type { Typography } from '../../../shared/theme/typography';
import { estimateTextWidth } from '../../../shared/utils/estimateTextWidth';
import type { Target } from '../../../store/trafficStore';
import {
  formatAltitudeTag,
  formatTargetName,
  getVerticalTrend,
} from './targetText';

/** Less than the width of the arrow's glyph, which has wide margins. */
export const TREND_ARROW_WIDTH = 13;

export function getLabelLineHeight({ fontSize }: { fontSize: number }): number {
  return Math.ceil(fontSize * 1.1);
}

/** The estimated size of the altitude tag, with the name under it if `hasName`. */
export function measureLabel(
  target: Target,
  hasName: boolean,
  isApproximate: boolean,
  { body, label }: Typography,
): Size {
  const tagWidth =
    estimateTextWidth(formatAltitudeTag(target, isApproximate), body.fontSize) +
    (getVerticalTrend(target) ? TREND_ARROW_WIDTH : 0);
  if (!hasName) {
    return { width: tagWidth, height: getLabelLineHeight(body) };
  }
  return {
    width: Math.max(
      tagWidth,
      estimateTextWidth(formatTargetName(target), label.fontSize),
    ),
    height: getLabelLineHeight(body) + getLabelLineHeight(label),
  };
}
