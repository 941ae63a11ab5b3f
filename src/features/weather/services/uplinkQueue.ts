import { decodeUplink } from '../utils/decodeUplink';

/** More than ground stations can send between two ticks, yet decoded in a few milliseconds. */
export const RECORDS_PER_TICK = 150;

/** About 2 MB. A Stratux can release a 15-minute backlog of some 3,000 uplinks at once. */
const MAX_UPLINK_COUNT = 5000;

interface TextRecord {
  rawText: string;
  receivedAt: number;
}

/** Defers decoding, so that traffic reports behind a burst of uplinks do not wait for it. */
export class UplinkQueue {
  private readonly uplinks: { payload: Uint8Array; receivedAt: number }[] = [];

  /** Copies `payload`. A full queue drops it; its reports will be broadcast again. */
  enqueueUplink(payload: Uint8Array, receivedAt: number): void {
    if (this.uplinks.length < MAX_UPLINK_COUNT) {
      this.uplinks.push({ payload: new Uint8Array(payload), receivedAt });
    }
  }

  /** Decodes whole uplinks, oldest first, until `recordBudget` is reached or none is left. */
  takeRecords(recordBudget: number): TextRecord[] {
    const records: TextRecord[] = [];
    let uplinkCount = 0;
    while (uplinkCount < this.uplinks.length && records.length < recordBudget) {
      const { payload, receivedAt } = this.uplinks[uplinkCount++];
      for (const rawText of decodeUplink(payload)) {
        records.push({ rawText, receivedAt });
      }
    }
    this.uplinks.splice(0, uplinkCount);
    return records;
  }
}
