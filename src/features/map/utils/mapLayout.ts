import type { MapPadding } from '../../../platform/map';
import { SPACING, TOUCH_SIZES } from '../../../shared/theme/metrics';
import type { Size } from '../../../shared/types';
import type { Box } from '../../traffic/utils/screenGeometry';

/** Distances from two adjacent edges of the padded map. */
type Anchor = ({ left: number } | { right: number }) &
  ({ top: number } | { bottom: number });

export const BUTTON_GAP = SPACING.md;
export const BUTTON_COLUMN_ANCHOR = { right: SPACING.md, bottom: SPACING.lg };
const BUTTON_COLUMN_SIZE = {
  width: TOUCH_SIZES.flight,
  height: 3 * TOUCH_SIZES.flight + 2 * BUTTON_GAP,
};
const ZOOM_CONTROL_SIZE = {
  width: TOUCH_SIZES.flight,
  height: 2 * TOUCH_SIZES.flight,
};
/** Room for the map's logo and a notice above it. */
const FOOTER_HEIGHT = 84;

export function getZoomControlAnchor(isLandscape: boolean): Anchor {
  return isLandscape
    ? { right: SPACING.md, top: SPACING.md }
    : { left: SPACING.md, bottom: FOOTER_HEIGHT };
}

/** Boxes are from the centre of the padded map, which is where the camera's centre is drawn. */
export interface MapLayout {
  padding: MapPadding;
  /** The whole map. */
  viewBox: Box;
  /** The top bar and the buttons. */
  coveredBoxes: Box[];
}

function computeAnchoredBox(anchor: Anchor, size: Size, area: Size): Box {
  const maxX = (area.width - size.width) / 2;
  const maxY = (area.height - size.height) / 2;
  return {
    ...size,
    x: 'left' in anchor ? anchor.left - maxX : maxX - anchor.right,
    y: 'top' in anchor ? anchor.top - maxY : maxY - anchor.bottom,
  };
}

/** The top bar is above the padded map, or beside it in landscape. A banner is left out, so that an alert does not move the map. */
export function computeMapLayout(
  size: Size,
  barSize: Size,
  insets: MapPadding,
  isLandscape: boolean,
): MapLayout {
  const barExtent = {
    width: insets.left + barSize.width,
    height: insets.top + barSize.height,
  };
  const padding = isLandscape
    ? { ...insets, left: barExtent.width }
    : { ...insets, top: barExtent.height };
  const area = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const corner = { left: -padding.left, top: -padding.top };
  return {
    padding,
    viewBox: computeAnchoredBox(corner, size, area),
    coveredBoxes: [
      computeAnchoredBox(corner, barExtent, area),
      computeAnchoredBox(BUTTON_COLUMN_ANCHOR, BUTTON_COLUMN_SIZE, area),
      computeAnchoredBox(
        getZoomControlAnchor(isLandscape),
        ZOOM_CONTROL_SIZE,
        area,
      ),
    ],
  };
}
