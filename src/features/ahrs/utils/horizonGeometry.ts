import { clampNumber } from '../../../shared/utils/math';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';

/** The angle that the shorter side of the panel spans. */
const FIELD_OF_VIEW_DEG = 56;
/** The limits of the bank scale's radius, as shares of the width and of the free height. */
const BANK_RADIUS_RATIOS = { width: 0.4, height: 0.54 };
export const BANK_TICK_LENGTH = 16;
/** Kept free at the bottom for the slip indicator. */
export const BOTTOM_INSET = 44;
/** This much sky or ground stays in view at any pitch. */
const MIN_STRIP_HEIGHT = 28;

/** In dp. The aircraft symbol is at `width / 2`, `centerY`. */
export interface HorizonGeometry {
  width: number;
  height: number;
  /** The height at the top that a banner can cover. */
  topInset: number;
  centerY: number;
  dpPerDeg: number;
  bankRadius: number;
  /** From the aircraft symbol to the farthest corner. */
  coverRadius: number;
}

export function computeHorizonGeometry(
  width: number,
  height: number,
  topInset: number,
): HorizonGeometry {
  const top = topInset + BANK_TICK_LENGTH;
  // During a rotation the panel can be shorter than its insets for one frame.
  const freeHeight = Math.max(0, height - top - BOTTOM_INSET);
  const bankRadius = Math.min(
    width * BANK_RADIUS_RATIOS.width,
    freeHeight * BANK_RADIUS_RATIOS.height,
  );
  const centerY = Math.max(top + bankRadius, height / 2);
  return {
    width,
    height,
    topInset,
    centerY,
    dpPerDeg: Math.min(width, height) / FIELD_OF_VIEW_DEG,
    bankRadius,
    coverRadius: Math.hypot(width / 2, Math.max(centerY, height - centerY)),
  };
}

/**
 * How far the boundary of sky and ground lies from the aircraft symbol, towards
 * the ground. It stops short of the panel's edge, so both stay in view.
 */
export function computeBoundaryOffset(
  { width, height, topInset, centerY, dpPerDeg }: HorizonGeometry,
  pitchDeg: number,
  rollDeg: number,
): number {
  'worklet';
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const isTowardsBottom = pitchDeg * Math.cos(rollRad) > 0;
  const verticalRoom = isTowardsBottom ? height - centerY : centerY - topInset;
  const edgeDistance = Math.min(
    verticalRoom / Math.abs(Math.cos(rollRad)),
    width / 2 / Math.abs(Math.sin(rollRad)),
  );
  const limit = edgeDistance - MIN_STRIP_HEIGHT;
  return clampNumber(pitchDeg * dpPerDeg, -limit, limit);
}
