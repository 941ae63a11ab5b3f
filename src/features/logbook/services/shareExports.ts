import type { ServicePlatform } from '../../../platform/platform';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { shareTextFile } from '../../../shared/utils/shareTextFile';
import type { Flight, FlightSummary, TrackSample } from '../utils/flight';
import { generateCsv } from '../utils/exports/generateCsv';
import { generateGpx } from '../utils/exports/generateGpx';
import { generateKml } from '../utils/exports/generateKml';

const MIME_TYPES = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  csv: 'text/csv',
};

export type ExportFormat = keyof typeof MIME_TYPES;

type SharingPlatform = Pick<ServicePlatform, 'clock' | 'files'>;

function shareParts(
  { files }: SharingPlatform,
  baseName: string,
  format: ExportFormat,
  parts: Iterable<string>,
): Promise<void> {
  const fileName = `tallyho-${baseName}.${format}`;
  return shareTextFile(
    files,
    { fileName, mimeType: MIME_TYPES[format] },
    async writeText => {
      for (const part of parts) {
        await writeText(part);
      }
    },
  );
}

export function shareFlight(
  platform: SharingPlatform,
  format: 'gpx' | 'kml',
  flight: Flight,
  points: TrackSample[],
): Promise<void> {
  const generateParts = format === 'gpx' ? generateGpx : generateKml;
  // The name holds no label, which could contain a path separator.
  const baseName = `flight-${formatLocalTime(flight.takeoffAt, 'fileMinute')}`;
  return shareParts(platform, baseName, format, generateParts(flight, points));
}

export function shareLogbook(
  platform: SharingPlatform,
  flights: FlightSummary[],
): Promise<void> {
  const date = formatLocalTime(platform.clock.getEpochMs(), 'fileDate');
  return shareParts(platform, `logbook-${date}`, 'csv', generateCsv(flights));
}
