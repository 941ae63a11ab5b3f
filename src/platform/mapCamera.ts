import type { Size } from '../shared/types';
import { clampNumber } from '../shared/utils/math';
import { computeFittingViewport } from '../shared/utils/mercator';
import {
  ZOOM_LIMITS,
  type MapCamera,
  type MapPadding,
  type MapViewport,
} from './map';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export interface PaddedViewport extends MapViewport {
  padding: MapPadding;
}

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, ZOOM_LIMITS.min, ZOOM_LIMITS.max);
}

/** Gives every renderer the same centre and zoom for `camera` in a view of `size`. */
export function resolveCamera(camera: MapCamera, size: Size): PaddedViewport {
  const { padding = NO_PADDING } = camera;
  const { center, zoom, bearingDeg } =
    'bounds' in camera
      ? computeFittingViewport(camera.bounds, {
          width: size.width - padding.left - padding.right,
          height: size.height - padding.top - padding.bottom,
        })
      : camera;
  return { center, zoom: clampZoom(zoom), bearingDeg, padding };
}
