import type { FeatureCollection, LineString, Point } from 'geojson';
import type { ComponentType } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Palette } from '../shared/theme/colors';
import type { BoundingBox, LatLon } from '../shared/types';

/** A constant, or the feature property of that name. */
export type StyleValue<Value> = Value | ['get', string];

/**
 * The part of Mapbox's style vocabulary that every renderer draws. Lengths are
 * in dp unless noted. Symbols never hide one another.
 */
export interface LayerStyles {
  line: {
    lineColor: StyleValue<string>;
    lineWidth: StyleValue<number>;
    lineOpacity?: StyleValue<number>;
    /** Dash and gap, in line widths. */
    lineDasharray?: [number, number];
  };
  circle: {
    circleColor: StyleValue<string>;
    circleRadius: StyleValue<number>;
    circleStrokeColor?: StyleValue<string>;
    circleStrokeWidth?: StyleValue<number>;
  };
  icon: {
    /** A key of `MapViewProps.images`. */
    iconImage: StyleValue<string>;
    /** Degrees clockwise from true north. Without it the icon stays upright. */
    iconRotate?: StyleValue<number>;
  };
  /** Give text its own source: Mapbox drops a whole source while its glyphs are missing. */
  text: {
    textField: StyleValue<string>;
    textColor: StyleValue<string>;
    textSize: number;
    textAnchor: StyleValue<'left' | 'center' | 'right'>;
    /** Right and down, in ems. */
    textOffset: StyleValue<[number, number]>;
  };
}

/** `id` is unique within a map. A `line` draws LineStrings; the other types draw Points. */
export type MapLayer = {
  [Type in keyof LayerStyles]: {
    id: string;
    type: Type;
    style: LayerStyles[Type];
  };
}[keyof LayerStyles];

/**
 * A source is sent to the renderer again only when its object changes, so
 * memoise each one. Later sources, layers and features are drawn on top.
 */
export interface MapSource {
  id: string;
  data: FeatureCollection<Point | LineString>;
  layers: MapLayer[];
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: LatLon;
  /** At zoom 0 the world is 512 dp wide. */
  zoom: number;
  /** The true direction that points up. */
  bearingDeg: number;
}

/** The centre or the bounds lie in the middle of the view without its `padding`. */
export type MapCamera = (MapViewport | { bounds: BoundingBox }) & {
  padding?: MapPadding;
  /** Duration of a linear move to this camera. The default is a jump. */
  animationMs?: number;
};

/** What keeps the basemap from showing. Sources are drawn in every case. */
export type MissingMapResource = 'token' | 'style' | 'tiles';

/** Icons are square bitmaps of this size, with `ICON_PIXEL_RATIO` pixels per dp. */
export const ICON_SIZE_DP = 48;
export const ICON_PIXEL_RATIO = 3;

export const ZOOM_LIMITS = { min: 2, max: 15 };

export interface MapViewProps {
  palette: Palette;
  /** Applied whenever the object changes, so memoise it. Null leaves the view where it is. */
  camera: MapCamera | null;
  /** Keep the same sources in the same order, and empty those with nothing to show. */
  sources: MapSource[];
  images?: Record<string, ImageRequireSource>;
  /** Whether the user can pan and zoom. The default is true. */
  isInteractive?: boolean;
  /** Set while the screen is hidden: a style that failed to load is not tried again. */
  isPaused?: boolean;
  /** Moves the mandatory logo and attribution out from under an overlay. */
  attributionInset?: { left: number; bottom: number };
  onPress?(position: LatLon): void;
  /** The user has started to pan or zoom. */
  onPanStart?(): void;
  /** The view has come to rest after that; `computeVisibleBounds` gives its bounds. */
  onPanEnd?(viewport: MapViewport): void;
  onMissingResourceChange?(resource: MissingMapResource | null): void;
}

/** `getElevations` answers up to this far from the centre of a mounted `ElevationSampler`. */
export const ELEVATION_RADIUS_NM = 12;

export interface ElevationSamplerProps {
  /** Own position. It may change at every render. */
  center: LatLon;
}

export interface MapRenderer {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /**
   * Loads the terrain that `OfflineMaps.getElevations` reads. It fills its
   * parent absolutely and takes no touches: mount it behind opaque content.
   */
  ElevationSampler: ComponentType<ElevationSamplerProps>;
}
