import { createAutopilot, type Waypoint } from '../autopilot';
import { ALTIMETER_OFFSET_FT } from '../trafficScenario';

const PALO_ALTO_ELEVATION_FT = 7;

export const FIELD_PRESSURE_ALT_FT =
  PALO_ALTO_ELEVATION_FT - ALTIMETER_OFFSET_FT;

const ROUTE: [lat: number, lon: number, heightFt: number, gsKt: number][] = [
  // Across the south of San Francisco Bay, and to runway 31 at Palo Alto.
  [37.55, -122.135, 3100, 105],
  [37.535, -122.075, 3100, 105],
  [37.5, -122.02, 2600, 108],
  [37.452, -122.005, 1500, 105],
  [37.418, -122.05, 900, 90],
  [37.4345, -122.0887, 520, 75],
  [37.4585, -122.1123, 0, 62],
  // Landing roll, and taxi back.
  [37.4628, -122.1165, 0, 14],
  [37.4623, -122.1174, 0, 10],
  [37.458, -122.1132, 0, 12],
  [37.4585, -122.1123, 0, 8],
  [37.4591, -122.1129, 0, 8],
  // Takeoff roll, and climb.
  [37.4612, -122.115, 0, 60],
  [37.478, -122.1315, 650, 74],
  [37.515, -122.195, 2400, 80],
  [37.556, -122.19, 3100, 90],
];

/** Own-ship of the default scenario. It starts in cruise. */
export const getBayFlightState = createAutopilot(
  ROUTE.map(
    ([lat, lon, heightFt, gsKt]): Waypoint => ({
      lat,
      lon,
      altFt: FIELD_PRESSURE_ALT_FT + heightFt,
      gsKt,
    }),
  ),
);
