import { DEFAULT_START_EPOCH_MS } from '../../../dev/standins/simulatedClock';
import { parseReportHeader } from '../../../src/features/weather/utils/parseReportHeader';

/** By default the report is received on the 10th at 18:00 UTC. */
export function buildReport(rawText, receivedAt = DEFAULT_START_EPOCH_MS) {
  return {
    id: rawText,
    rawText,
    receivedAt,
    ...parseReportHeader(rawText, receivedAt),
  };
}
