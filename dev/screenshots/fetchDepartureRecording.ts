import type { CaptureEvent } from '../capture/capture';
import { parseCapture } from '../capture/parseCapture';

/** Empty where the recording is absent. Only Vite can evaluate this module. */
const [recordingUrl] = Object.values(
  import.meta.glob<string>(
    '../../../shared/recordings/stratux-departure.tsv.gz',
    { eager: true, query: '?url', import: 'default' },
  ),
);

/** The datagrams of `stratux-departure`, which Vite serves with gzip as the content encoding. */
export async function fetchDepartureRecording(): Promise<CaptureEvent[]> {
  const response = await fetch(recordingUrl);
  return parseCapture(await response.text(), recordingUrl).events;
}
