import { shallow } from 'zustand/vanilla/shallow';

import { runIsolated } from '../../../shared/utils/isolation';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import {
  useTrafficStore,
  type TrafficState,
} from '../../../store/trafficStore';

/** With the two ticks, this makes five React commits a second. */
const MAX_RISE_PUBLICATIONS_PER_SECOND = 3;

/** Writes the store if `next` differs from it. Unchanged fields keep their identity. */
export function publishTraffic(
  next: Omit<TrafficState, 'publishedAt'>,
  nowMs: number,
) {
  const previous = useTrafficStore.getState();
  // Each evaluation makes new targets, so only an empty list can be unchanged.
  const isStillEmpty = next.targets.length + previous.targets.length === 0;
  const { targets, displayedTargets } = isStillEmpty ? previous : next;
  const { discardedCounts } = shallow(
    previous.discardedCounts,
    next.discardedCounts,
  )
    ? previous
    : next;
  const state = {
    ...next,
    targets,
    displayedTargets,
    discardedCounts,
    publishedAt: previous.publishedAt,
  };
  if (!shallow(previous, state)) {
    // Subscribers run inside this call, and so inside the handler of a datagram.
    runIsolated(() =>
      useTrafficStore.setState({ ...state, publishedAt: nowMs }),
    );
  }
}

/** Limits the publications between ticks. A refused one is made by the next tick. */
export class RisePublicationLimiter {
  private publicationTimesMs: number[] = [];

  claimPublication(nowMs: number): boolean {
    this.publicationTimesMs = this.publicationTimesMs.filter(
      timeMs => nowMs - timeMs <= MS_PER_SECOND,
    );
    if (this.publicationTimesMs.length >= MAX_RISE_PUBLICATIONS_PER_SECOND) {
      return false;
    }
    this.publicationTimesMs.push(nowMs);
    return true;
  }
}
