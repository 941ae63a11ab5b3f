import type { Clock } from '../../src/platform/clock';
import type { OfflineMaps } from '../../src/platform/offlineMaps';
import type { LatLon } from '../../src/shared/types';

export class FakeOfflineMaps implements OfflineMaps {
  constructor(readonly clock: Clock) {}

  async getElevations(points: LatLon[]) {
    return points.map(() => null);
  }
}
