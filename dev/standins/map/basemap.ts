import type { StyleSpecification } from 'maplibre-gl';
import { feature, mesh } from 'topojson-client';
import atlasText from 'us-atlas/counties-10m.json?raw';

import type { Palette } from '../../../src/shared/theme/colors';
import { MAP_COLORS } from '../../../src/shared/theme/mapColors';
import { generateElevationFt } from './generatedTerrain';
import { BAY_AREA_BBOX } from './storeReadyRegion';

const WATER_COLORS: Record<Palette, string> = {
  day: '#081735',
  night: '#00020A',
};
const RELIEF_SIZE_PX = 900;

/** Shades the generated terrain, lit from the north-west. */
function drawRelief(): string {
  const [west, south, east, north] = BAY_AREA_BBOX;
  const image = new ImageData(RELIEF_SIZE_PX, RELIEF_SIZE_PX);
  const elevationsFt = new Float32Array(RELIEF_SIZE_PX ** 2);
  elevationsFt.forEach((_, index) => {
    const row = Math.floor(index / RELIEF_SIZE_PX);
    const column = index % RELIEF_SIZE_PX;
    elevationsFt[index] = generateElevationFt({
      lat: north - ((north - south) * row) / RELIEF_SIZE_PX,
      lon: west + ((east - west) * column) / RELIEF_SIZE_PX,
    });
    if (row > 0 && column > 0) {
      const riseFt =
        elevationsFt[index] - elevationsFt[index - RELIEF_SIZE_PX - 1];
      const color = riseFt > 0 ? [84, 104, 148] : [0, 2, 10];
      const alpha = Math.min(150, 1.1 * Math.abs(riseFt));
      image.data.set([...color, alpha], 4 * index);
    }
  });
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = RELIEF_SIZE_PX;
  canvas.getContext('2d')?.putImageData(image, 0, 0);
  return canvas.toDataURL();
}

/** MapLibre copies inline data several times for each map; a URL is read by its worker. */
function createJsonUrl(value: object): string {
  return URL.createObjectURL(new Blob([JSON.stringify(value)]));
}

function buildSources(): StyleSpecification['sources'] {
  const atlas = JSON.parse(atlasText);
  const [west, south, east, north] = BAY_AREA_BBOX;
  return {
    land: {
      type: 'geojson',
      data: createJsonUrl(feature(atlas, atlas.objects.nation)),
    },
    counties: {
      type: 'geojson',
      data: createJsonUrl(mesh(atlas, atlas.objects.counties)),
    },
    relief: {
      type: 'image',
      url: drawRelief(),
      coordinates: [
        [west, north],
        [east, north],
        [east, south],
        [west, south],
      ],
    },
  };
}

let sources: StyleSpecification['sources'] | undefined;

/** The outline and counties of the United States. With no `glyphs`, MapLibre draws text from local fonts. */
export function buildBasemapStyle(palette: Palette): StyleSpecification {
  const colors = MAP_COLORS[palette];
  sources ??= buildSources();
  return {
    version: 8,
    sources,
    layers: [
      {
        id: 'water',
        type: 'background',
        paint: { 'background-color': WATER_COLORS[palette] },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        paint: { 'fill-color': colors.background },
      },
      {
        id: 'relief',
        type: 'raster',
        source: 'relief',
        paint: { 'raster-opacity': palette === 'day' ? 1 : 0.4 },
      },
      {
        id: 'counties',
        type: 'line',
        source: 'counties',
        paint: { 'line-color': colors.graticule },
      },
    ],
  };
}
