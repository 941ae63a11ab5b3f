import { View } from 'react-native';

import type { MapRenderer } from '../../../src/platform/map';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';

export function createMapLibreRenderer(
  _offlineMaps: FakeOfflineMaps,
): MapRenderer {
  return { MapView: () => <View /> };
}
