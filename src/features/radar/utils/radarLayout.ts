import { SPACING, TOUCH_SIZES } from '../../../shared/theme/metrics';
import type { Size } from '../../../shared/types';
import { clampNumber } from '../../../shared/utils/math';
import {
  buildSquare,
  convertPolarToPoint,
  type Box,
} from '../../traffic/utils/screenGeometry';

export const ROW_HEIGHT = TOUCH_SIZES.flight;

/** The width of the band outside the rim that the compass letters turn in. */
export const COMPASS_BAND_WIDTH = 22;

export const OWN_SHIP_BOX = buildSquare({ x: 0, y: 0 }, 30);
const RING_LABEL_SIZE = { width: 52, height: 20 };
/** The label of a smaller ring would lie among the nearest targets. */
const MIN_LABELLED_RING_RADIUS = 20;

/** Distance of the range and mute buttons from the sides of the display. */
export const CORNER_INSET = SPACING.md;

/** A floor for very small windows, and for the frame during a rotation when the area is still the old one. */
const MIN_DISPLAY_SIZE = 160;

/** What the status row needs beside the display in landscape. */
const MIN_COLUMN_WIDTH = 336;

/** The height of the traffic list's card with `rowCount` rows, with its borders and dividers. */
function computeListHeight(rowCount: number): number {
  return rowCount * (ROW_HEIGHT + 1) + 1;
}

export function computeRowCount(listHeight: number): number {
  return Math.floor((listHeight - 1) / (ROW_HEIGHT + 1));
}

/** The display takes the full width if that leaves room for the list: two rows, or one on a short screen. */
export function computePortraitDisplaySize(area: Size): Size {
  const minRowCount = area.height > 440 ? 2 : 1;
  const listHeight = computeListHeight(minRowCount) + 2 * SPACING.sm;
  return {
    width: area.width,
    height: clampNumber(area.height - listHeight, MIN_DISPLAY_SIZE, area.width),
  };
}

export function computeLandscapeDisplaySize(area: Size): Size {
  return {
    width: clampNumber(
      area.width - MIN_COLUMN_WIDTH,
      MIN_DISPLAY_SIZE,
      area.height,
    ),
    height: area.height,
  };
}

/** North, east, south and west. `northDeg` is clockwise from up. */
export function listCompassBoxes(radius: number, northDeg: number): Box[] {
  return [0, 90, 180, 270].map(angleDeg =>
    buildSquare(
      convertPolarToPoint(northDeg + angleDeg, radius + COMPASS_BAND_WIDTH / 2),
      COMPASS_BAND_WIDTH,
    ),
  );
}

/** Under the ring, or null if the ring is too small or too near the rim. */
export function computeRingLabelBox(
  ringRadius: number,
  radius: number,
): Box | null {
  const y = ringRadius + RING_LABEL_SIZE.height / 2;
  return ringRadius >= MIN_LABELLED_RING_RADIUS &&
    y + RING_LABEL_SIZE.height < radius
    ? { ...RING_LABEL_SIZE, x: 0, y }
    : null;
}

/** The boxes of the two round buttons, from the centre of the display. */
export function listCornerBoxes({ width, height }: Size): Box[] {
  const x = (width - TOUCH_SIZES.flight) / 2 - CORNER_INSET;
  const y = (height - TOUCH_SIZES.flight) / 2;
  return [
    buildSquare({ x, y }, TOUCH_SIZES.flight),
    buildSquare({ x: -x, y }, TOUCH_SIZES.flight),
  ];
}
