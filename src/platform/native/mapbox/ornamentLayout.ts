import { Platform } from 'react-native';

import { SPACING } from '../../../shared/theme/metrics';

export const LOGO_WIDTH = 92;
/** The logo and the attribution button beside it. */
export const ORNAMENT_SIZE = { width: LOGO_WIDTH + 48, height: 48 };

export interface CornerOffset {
  left: number;
  bottom: number;
}

export const ZERO_OFFSET: CornerOffset = { left: 0, bottom: 0 };

/**
 * Keeps the logo clear of both `inset` and the map view's `safeArea`. `offset`
 * is from the view's corner; `margin` is the same position for Mapbox, which
 * on iOS measures from the safe area.
 */
export function computeLogoLayout(inset: CornerOffset, safeArea: CornerOffset) {
  const origin = Platform.OS === 'ios' ? safeArea : ZERO_OFFSET;
  const left = Math.max(inset.left, safeArea.left) + SPACING.sm;
  const bottom = Math.max(inset.bottom, safeArea.bottom) + SPACING.sm;
  return {
    offset: { left, bottom },
    margin: { left: left - origin.left, bottom: bottom - origin.bottom },
  };
}
