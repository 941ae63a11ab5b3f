import type { Flight, TrackSample } from '../flight';
import {
  formatDecimalDegrees,
  formatFlightName,
  formatMeters,
  formatUtcTime,
} from './exportValues';
import { mapBatches } from './mapBatches';
import { buildElements, buildEnvelope, TRACK_PLACEHOLDER } from './xmlDocument';

function formatCoordinate({ lat, lon, altFt }: TrackSample): string {
  const position = `${formatDecimalDegrees(lon)} ${formatDecimalDegrees(lat)}`;
  return altFt === null ? position : `${position} ${formatMeters(altFt)}`;
}

/** The text of a KML 2.2 file, in parts. Unlike a LineString, a gx:Track keeps the times. */
export function* generateKml(
  flight: Flight,
  points: TrackSample[],
): Generator<string> {
  const name = formatFlightName(flight);
  const { opening, closing } = buildEnvelope({
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      '@_xmlns:gx': 'http://www.google.com/kml/ext/2.2',
      Document: {
        name,
        Placemark: {
          name,
          description: flight.notes || undefined,
          'gx:Track': {
            altitudeMode:
              flight.maxAltFt === null ? 'clampToGround' : 'absolute',
            ...TRACK_PLACEHOLDER,
          },
        },
      },
    },
  });
  yield opening;
  // The schema requires all times before the first coordinate.
  yield* mapBatches(points, batch =>
    buildElements({ when: batch.map(({ t }) => formatUtcTime(t)) }),
  );
  yield* mapBatches(points, batch =>
    buildElements({ 'gx:coord': batch.map(formatCoordinate) }),
  );
  yield closing;
}
