/** Ends a subscription, timer or watch. Calling it twice has no effect. */
export type Unsubscribe = () => void;

/** A WGS-84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** West, south, east and north edges in degrees. */
export type BoundingBox = [number, number, number, number];

/** A long-lived object that `startServices` creates outside the component tree. */
export interface Service {
  stopService(): void;
}

/** In dp. */
export interface Size {
  width: number;
  height: number;
}
