import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';

/** Both palettes tint this one style, so one pack serves both. */
export const STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
export const TERRAIN_TILESET_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';

/** Resolves when Mapbox may be used. */
export type StartMapbox = () => Promise<void>;

/**
 * Starting Mapbox sends it a billing event, so the first map or download does
 * it. The order matters: on Android the telemetry call crashes without a token.
 */
export function createMapboxStarter(accessToken: string): StartMapbox {
  let started: Promise<void> | null = null;

  async function configureMapbox() {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
  }

  return () =>
    (started ??= configureMapbox().catch(error => {
      started = null;
      throw error;
    }));
}

/** Stays false if the start fails, which callers treat like a map that does not load. */
export function useIsMapboxStarted(startMapbox: StartMapbox): boolean {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    startMapbox().then(
      () => setIsStarted(true),
      () => setIsStarted(false),
    );
  }, [startMapbox]);
  return isStarted;
}
