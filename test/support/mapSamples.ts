import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../src/shared/utils/geoJson';

export const CENTER = { lat: 0, lon: 10 };
/** At this zoom one degree of longitude is 100 dp. */
export const CAMERA = {
  center: CENTER,
  zoom: Math.log2(36_000 / 512),
  bearingDeg: 0,
};

export const PATH_SOURCE = {
  id: 'path',
  data: buildFeatureCollection([
    buildLineFeature([CENTER, { lat: 0, lon: 11 }]),
  ]),
  layers: [
    { id: 'line', type: 'line', style: { lineColor: 'blue', lineWidth: 2 } },
  ],
};

export function buildMarkerSource(position, properties = {}) {
  const style = { circleColor: ['get', 'color'], circleRadius: 5 };
  return {
    id: 'marker',
    data: buildFeatureCollection([
      buildPointFeature(position, { color: 'red', ...properties }),
    ]),
    layers: [{ id: 'dot', type: 'circle', style }],
  };
}

export const LABEL_LAYER = {
  id: 'label',
  type: 'text',
  style: {
    textField: ['get', 'label'],
    textColor: 'white',
    textSize: 10,
    textAnchor: 'left',
    textOffset: [2, 0],
  },
};
