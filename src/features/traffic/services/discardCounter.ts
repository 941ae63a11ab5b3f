import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../shared/utils/units';
import type { DiscardedReportCounts } from '../../../store/trafficStore';

type DiscardReason = keyof DiscardedReportCounts;

function createCounts(): DiscardedReportCounts {
  return { ownIdentity: 0, ownPosition: 0, noPosition: 0 };
}

/** Counts the discarded reports of the last minute, in buckets of one second. */
export class DiscardCounter {
  private buckets: { startMs: number; counts: DiscardedReportCounts }[] = [];

  countReport(reason: DiscardReason, nowMs: number) {
    let bucket = this.buckets[this.buckets.length - 1];
    if (!bucket || nowMs - bucket.startMs >= MS_PER_SECOND) {
      bucket = { startMs: nowMs, counts: createCounts() };
      this.buckets.push(bucket);
    }
    bucket.counts[reason]++;
  }

  computeCounts(nowMs: number): DiscardedReportCounts {
    this.buckets = this.buckets.filter(
      ({ startMs }) => nowMs - startMs < MS_PER_MINUTE,
    );
    const totals = createCounts();
    for (const { counts } of this.buckets) {
      totals.ownIdentity += counts.ownIdentity;
      totals.ownPosition += counts.ownPosition;
      totals.noPosition += counts.noPosition;
    }
    return totals;
  }
}
