import { MS_PER_SECOND } from '../../../shared/utils/units';
import type { LinkActivity } from '../../../store/receiverStore';
import type { FrameCounts } from './decodeDatagram';
import { MessageId } from './messageFormats';

const ACTIVITY_WINDOW_MS = 10_000;

/** The messages that a Stratux withholds from a client in its sleep mode. */
const DATA_MESSAGE_IDS = [
  MessageId.uplink,
  MessageId.ownShipReport,
  MessageId.trafficReport,
  MessageId.levil,
];

function takeSample(counts: FrameCounts, datagramCount: number, nowMs: number) {
  return {
    nowMs,
    datagramCount,
    validFrameCount: counts.validFrameCount,
    rejectedFrameCount: counts.rejectedFrameCount,
    encryptedFrameCount: counts.countsById[MessageId.sentryEncrypted],
    dataFrameCount: DATA_MESSAGE_IDS.reduce<number>(
      (sum, messageId) => sum + counts.countsById[messageId],
      0,
    ),
  };
}

/** Turns the running totals in `counts` into counts over the last 10 s. */
export function createActivityMeter(counts: FrameCounts, startMs: number) {
  const samples = [takeSample(counts, 0, startMs)];

  function measureActivity(datagramCount: number, nowMs: number): LinkActivity {
    const last = takeSample(counts, datagramCount, nowMs);
    samples.push(last);
    while (nowMs - samples[1].nowMs >= ACTIVITY_WINDOW_MS) {
      samples.shift();
    }
    const [first] = samples;
    const validFrameCount = last.validFrameCount - first.validFrameCount;
    const durationSec = Math.max(1, (nowMs - first.nowMs) / MS_PER_SECOND);
    return {
      datagramCount: last.datagramCount - first.datagramCount,
      validFrameCount,
      dataFrameCount: last.dataFrameCount - first.dataFrameCount,
      rejectedFrameCount: last.rejectedFrameCount - first.rejectedFrameCount,
      encryptedFrameCount: last.encryptedFrameCount - first.encryptedFrameCount,
      framesPerSecond: Math.ceil(validFrameCount / durationSec),
    };
  }

  return { measureActivity };
}
