import { MAP_COLORS } from '../../../shared/theme/mapColors';
import type { Palette } from '../../../shared/theme/colors';
import { ICON_PIXEL_RATIO, type LayerStyles } from '../../map';

/** An offline pack holds only the font stacks of its style; this one is in the basemap's. */
const LABEL_FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

/** A layer with the id of a basemap layer, such as `airport-label`, would restyle that one and not draw its own source. */
export function buildLayerId(id: string): string {
  return `tallyho-${id}`;
}

export function buildLineStyle(style: LayerStyles['line']) {
  return { ...style, lineJoin: 'round' } as const;
}

export function buildIconStyle(style: LayerStyles['icon']) {
  return {
    ...style,
    iconSize: 1 / ICON_PIXEL_RATIO,
    iconRotationAlignment: style.iconRotate === undefined ? 'viewport' : 'map',
    iconAllowOverlap: true,
    symbolZOrder: 'source',
  } as const;
}

export function buildTextStyle(style: LayerStyles['text'], palette: Palette) {
  return {
    ...style,
    textFont: LABEL_FONT_STACK,
    textHaloColor: MAP_COLORS[palette].halo,
    textHaloWidth: 1.5,
    textAllowOverlap: true,
    symbolZOrder: 'source',
  } as const;
}
