import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import type { LowestClearance } from './clearance';

const CLEARANCE_STEP_FT = 50;
const DECIMAL_DISTANCE_LIMIT_NM = 3;

function describeDistance(distanceNm: number): string {
  if (distanceNm === 0) {
    return i18n.t('ahrs.terrain.here');
  }
  const distance =
    distanceNm < DECIMAL_DISTANCE_LIMIT_NM
      ? formatNumber(Math.floor(distanceNm * 10) / 10, 1)
      : formatNumber(Math.floor(distanceNm));
  return i18n.t('ahrs.terrain.ahead', { distance });
}

/** "450 ft below in 6 NM". Clearance and distance are rounded down. */
export function describeClearance(lowest: LowestClearance | null): string {
  if (lowest === null) {
    return i18n.t('ahrs.terrain.unknown');
  }
  if (lowest.level === 'unknown') {
    return i18n.t('ahrs.terrain.partlyUnknown');
  }
  const clearanceFt =
    Math.floor(lowest.clearanceFt / CLEARANCE_STEP_FT) * CLEARANCE_STEP_FT;
  return i18n.t(clearanceFt < 0 ? 'ahrs.terrain.above' : 'ahrs.terrain.below', {
    height: formatNumber(Math.abs(clearanceFt)),
    where: describeDistance(lowest.distanceNm),
  });
}
