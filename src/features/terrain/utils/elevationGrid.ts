import type { LatLon } from '../../../shared/types';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';

export const NM_PER_DEGREE_LAT = 60;
/** Grid nodes are 15 arc seconds apart: 0.25 NM from north to south, and less from east to west. */
const NODES_PER_DEGREE = 240;
const NODES_PER_ROW = 360 * NODES_PER_DEGREE;
const ROW_SPACING_NM = NM_PER_DEGREE_LAT / NODES_PER_DEGREE;

function getRowIndex(lat: number): number {
  return Math.floor((lat + 90) * NODES_PER_DEGREE);
}

/** The index includes one extra turn, so it stays positive west of the antimeridian. */
function getColumnIndex(lon: number): number {
  return Math.floor((lon + 540) * NODES_PER_DEGREE);
}

/** The keys of the four nodes around a position. `lon` may exceed ±180. */
export function listSurroundingNodes(lat: number, lon: number): number[] {
  const south = getRowIndex(lat) * NODES_PER_ROW;
  const north = south + NODES_PER_ROW;
  const west = getColumnIndex(lon) % NODES_PER_ROW;
  const east = (west + 1) % NODES_PER_ROW;
  return [south + west, south + east, north + west, north + east];
}

/** The keys of the nodes within `radiusNm` that are not behind the line abeam of `origin`. */
export function listNodesAhead(
  origin: LatLon,
  trackDeg: number,
  radiusNm: number,
): number[] {
  const columnSpacingNm =
    ROW_SPACING_NM * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const northward = ROW_SPACING_NM * Math.cos(trackDeg * RADIANS_PER_DEGREE);
  const eastward = columnSpacingNm * Math.sin(trackDeg * RADIANS_PER_DEGREE);
  const originColumn = getColumnIndex(origin.lon);
  const maxRowOffset = Math.floor(radiusNm / ROW_SPACING_NM);
  const nodeKeys: number[] = [];
  for (let row = -maxRowOffset; row <= maxRowOffset; row++) {
    const rowKey = (getRowIndex(origin.lat) + row) * NODES_PER_ROW;
    const halfChordNm = Math.sqrt(radiusNm ** 2 - (row * ROW_SPACING_NM) ** 2);
    // Columns converge at the poles, so one degree of longitude bounds the count.
    const maxColumnOffset = Math.min(
      Math.floor(halfChordNm / columnSpacingNm),
      NODES_PER_DEGREE,
    );
    for (let column = -maxColumnOffset; column <= maxColumnOffset; column++) {
      if (row * northward + column * eastward >= 0) {
        nodeKeys.push(rowKey + ((originColumn + column) % NODES_PER_ROW));
      }
    }
  }
  return nodeKeys;
}

export function getNodePosition(nodeKey: number): LatLon {
  return {
    lat: Math.floor(nodeKey / NODES_PER_ROW) / NODES_PER_DEGREE - 90,
    lon: (nodeKey % NODES_PER_ROW) / NODES_PER_DEGREE - 180,
  };
}
