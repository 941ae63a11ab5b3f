import { i18n } from '../../../../i18n';
import type { Flight, TrackSample } from '../flight';
import {
  formatDecimalDegrees,
  formatFlightName,
  formatMeters,
  formatUtcTime,
} from './exportValues';
import { mapBatches } from './mapBatches';
import { buildElements, buildEnvelope, TRACK_PLACEHOLDER } from './xmlDocument';

function buildTrackPoint({ t, lat, lon, altFt }: TrackSample) {
  return {
    '@_lat': formatDecimalDegrees(lat),
    '@_lon': formatDecimalDegrees(lon),
    ele: altFt === null ? undefined : formatMeters(altFt),
    time: formatUtcTime(t),
  };
}

/** The text of a GPX 1.1 file with one track, in parts. */
export function* generateGpx(
  flight: Flight,
  points: TrackSample[],
): Generator<string> {
  const { opening, closing } = buildEnvelope({
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': i18n.t('common.appName'),
      trk: {
        name: formatFlightName(flight),
        desc: flight.notes || undefined,
        trkseg: TRACK_PLACEHOLDER,
      },
    },
  });
  yield opening;
  yield* mapBatches(points, batch =>
    buildElements({ trkpt: batch.map(buildTrackPoint) }),
  );
  yield closing;
}
