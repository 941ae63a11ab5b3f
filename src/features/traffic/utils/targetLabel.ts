import { i18n } from '../../../i18n';
import type { ColorName } from '../../../shared/theme/colors';
import type { Typography } from '../../../shared/theme/typography';
import type { Size } from '../../../shared/types';
import { estimateTextWidth } from '../../../shared/utils/estimateTextWidth';
import {
  formatAltitudeHundreds,
  UNKNOWN_VALUE,
} from '../../../shared/utils/format';
import type { Target } from '../../../store/trafficStore';
import { getSymbolKind, getTargetTone } from './targetAppearance';
import { describeEmergency, getApproximationPrefix } from './targetText';

const TREND_THRESHOLD_FPM = 500;

/** Less than the width of the arrow's glyph, which has wide margins. */
export const TREND_ARROW_WIDTH = 13;

/** What is written beside a symbol. The fields are primitives, so that components can be memoised on them. */
export interface LabelContent {
  /** "+05" or "~−12"; dashes when the relative altitude is unknown. */
  altitude: string;
  altitudeTone: ColorName;
  trend: 'up' | 'down' | null;
  name: string;
  nameTone: ColorName;
}

function getVerticalTrend({ vsFpm, stale }: Target): LabelContent['trend'] {
  if (stale || vsFpm === null || Math.abs(vsFpm) < TREND_THRESHOLD_FPM) {
    return null;
  }
  return vsFpm > 0 ? 'up' : 'down';
}

function formatName(target: Target): string {
  if (target.kind === 'shadow') {
    return i18n.t('traffic.status.shadow');
  }
  return describeEmergency(target)
    ? `${target.label} ${i18n.t('traffic.emergencyTag')}`
    : target.label;
}

function getNameTone(target: Target): ColorName {
  if (describeEmergency(target)) {
    return 'warning';
  }
  return getSymbolKind(target) === 'inactive' ? 'stale' : 'text';
}

export function buildLabelContent(
  target: Target,
  isAltitudeApproximate: boolean,
): LabelContent {
  const { relAltFt } = target;
  return {
    altitude:
      relAltFt === null
        ? UNKNOWN_VALUE
        : getApproximationPrefix(isAltitudeApproximate) +
          formatAltitudeHundreds(relAltFt),
    altitudeTone: getTargetTone(target),
    trend: getVerticalTrend(target),
    name: formatName(target),
    nameTone: getNameTone(target),
  };
}

export function getLabelLineHeight({ fontSize }: { fontSize: number }): number {
  return Math.ceil(fontSize * 1.1);
}

/** The estimated size of the altitude tag, with the name under it if `hasName`. */
export function measureLabel(
  { altitude, trend, name }: LabelContent,
  hasName: boolean,
  { body, label }: Typography,
): Size {
  const tagWidth =
    estimateTextWidth(altitude, body.fontSize) +
    (trend ? TREND_ARROW_WIDTH : 0);
  if (!hasName) {
    return { width: tagWidth, height: getLabelLineHeight(body) };
  }
  return {
    width: Math.max(tagWidth, estimateTextWidth(name, label.fontSize)),
    height: getLabelLineHeight(body) + getLabelLineHeight(label),
  };
}
