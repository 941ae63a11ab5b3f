import {
  CircleLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo, useMemo } from 'react';

import type { Palette } from '../../../shared/theme/colors';
import type { MapLayer, MapSource } from '../../map';
import {
  buildIconStyle,
  buildLayerId,
  buildLineStyle,
  buildTextStyle,
} from './layerStyles';

function renderLayer(layer: MapLayer, palette: Palette) {
  const { type, style } = layer;
  const id = buildLayerId(layer.id);
  switch (type) {
    case 'line':
      return <LineLayer key={id} id={id} style={buildLineStyle(style)} />;
    case 'circle':
      return <CircleLayer key={id} id={id} style={style} />;
    case 'icon':
      return <SymbolLayer key={id} id={id} style={buildIconStyle(style)} />;
    case 'text':
      return (
        <SymbolLayer key={id} id={id} style={buildTextStyle(style, palette)} />
      );
  }
}

interface MapboxSourceProps {
  source: MapSource;
  palette: Palette;
}

/** Memoised, because each render of a ShapeSource serialises its whole shape. */
export const MapboxSource = memo(
  ({ source: { id, data, layers }, palette }: MapboxSourceProps) => {
    const children = useMemo(
      () => layers.map(layer => renderLayer(layer, palette)),
      [layers, palette],
    );
    return (
      <ShapeSource id={id} shape={data}>
        {children}
      </ShapeSource>
    );
  },
);
