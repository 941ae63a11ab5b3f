import type { LayerSpecification } from 'maplibre-gl';

import type { MapLayer } from '../../../src/platform/map';
import {
  buildIconStyle,
  buildLineStyle,
  buildTextStyle,
} from '../../../src/platform/native/mapbox/layerStyles';
import type { Palette } from '../../../src/shared/theme/colors';
import { FONT_FAMILIES } from '../../../src/shared/theme/typography';

const PAINT_PROPERTY_PATTERN = /color|width|opacity|radius|dasharray/;

function buildMapboxStyle(layer: MapLayer, palette: Palette) {
  switch (layer.type) {
    case 'line':
      return buildLineStyle(layer.style);
    case 'circle':
      return layer.style;
    case 'icon':
      return buildIconStyle(layer.style);
    case 'text':
      return {
        ...buildTextStyle(layer.style, palette),
        textFont: [FONT_FAMILIES.bold],
      };
  }
}

/** Rewrites the style that Mapbox receives in the syntax of a style document. */
export function convertLayer(
  layer: MapLayer,
  source: string,
  palette: Palette,
): LayerSpecification {
  const paint: Record<string, unknown> = {};
  const layout: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(buildMapboxStyle(layer, palette))) {
    const name = key.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    (PAINT_PROPERTY_PATTERN.test(name) ? paint : layout)[name] = value;
  }
  const type =
    layer.type === 'icon' || layer.type === 'text' ? 'symbol' : layer.type;
  return { id: layer.id, type, source, paint, layout } as LayerSpecification;
}
