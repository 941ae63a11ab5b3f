import { useEffect, useMemo, useRef, useState } from 'react';

import type { MapCamera, MapPadding, MapViewport } from '../../../platform/map';
import { clampZoom } from '../../../platform/mapCamera';
import { projectPosition } from '../../../shared/utils/mercator';
import { TICK_INTERVAL_MS } from '../../../shared/utils/ticker';
import type { OwnShip } from '../../../store/ownShipStore';
import { OVERVIEW_VIEWPORT, useInitialCenter } from './useInitialCenter';

/** About 10 NM across a phone. */
const DEFAULT_ZOOM = 10.4;
/** A pinch that leaves own-ship this near the centre only zooms, and the map keeps following. */
const MAX_PINCH_DRIFT_DP = 90;
const MIN_PINCH_ZOOM_CHANGE = 0.1;

function isZoomOnly(from: MapViewport, to: MapViewport): boolean {
  const { x, y } = projectPosition(to, from.center);
  return (
    Math.abs(to.zoom - from.zoom) >= MIN_PINCH_ZOOM_CHANGE &&
    Math.hypot(x, y) <= MAX_PINCH_DRIFT_DP
  );
}

/** Follows own-ship until the pilot pans. When the position is lost, the map stays where it was. */
export function useMapCamera(ownShip: OwnShip | null, padding: MapPadding) {
  const initialCenter = useInitialCenter();
  const [isTrackUp, setIsTrackUp] = useState(true);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const [isPanning, setIsPanning] = useState(false);
  const [pannedViewport, setPannedViewport] = useState<MapViewport | null>(
    null,
  );
  const lastOwnShipRef = useRef(ownShip);
  useEffect(() => {
    lastOwnShipRef.current = ownShip ?? lastOwnShipRef.current;
  }, [ownShip]);

  const followed = ownShip ?? lastOwnShipRef.current;
  const center = followed ?? initialCenter;
  const bearingDeg = (isTrackUp && followed?.trackDeg) || 0;
  const viewport = useMemo(
    () =>
      pannedViewport ??
      (center ? { center, zoom, bearingDeg } : OVERVIEW_VIEWPORT),
    [pannedViewport, center, zoom, bearingDeg],
  );
  const camera = useMemo<MapCamera | null>(
    () =>
      isPanning
        ? null
        : { ...viewport, padding, animationMs: TICK_INTERVAL_MS },
    [isPanning, viewport, padding],
  );

  function changeZoom(step: number) {
    const changedZoom = clampZoom(viewport.zoom + step);
    if (pannedViewport || !center) {
      setPannedViewport({ ...viewport, zoom: changedZoom });
    } else {
      setZoom(changedZoom);
    }
  }

  function onPanEnd(endViewport: MapViewport) {
    setIsPanning(false);
    if (center && !pannedViewport && isZoomOnly(viewport, endViewport)) {
      setZoom(endViewport.zoom);
    } else {
      setPannedViewport(endViewport);
    }
  }

  return {
    camera,
    viewport,
    isTrackUp,
    isFollowing: pannedViewport === null,
    changeZoom,
    toggleOrientation: () => setIsTrackUp(!isTrackUp),
    resumeFollowing: () => setPannedViewport(null),
    onPanStart: () => setIsPanning(true),
    onPanEnd,
  };
}

export type MapCameraControl = ReturnType<typeof useMapCamera>;
