import type { ComponentType } from 'react';

export interface MapViewProps {
  testID?: string;
}

export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
}
