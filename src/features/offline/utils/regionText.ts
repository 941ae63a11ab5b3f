import { i18n } from '../../../i18n';
import type { ColorName } from '../../../shared/theme/colors';
import type { BoundingBox } from '../../../shared/types';
import { formatNumber } from '../../../shared/utils/format';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { MS_PER_DAY } from '../../../shared/utils/units';
import type {
  DownloadProgress,
  OfflineRegion,
} from '../../../store/regionStore';
import {
  getAirportLabel,
  listAirportsInBounds,
} from '../../airports/utils/airportLookup';
import {
  estimateSizeBytes,
  findAreaRefusal,
  MAX_SIDE_NM,
  measureArea,
} from './regionArea';

const BYTES_PER_MEGABYTE = 1e6;
/** Mapbox's terms limit how long a device may cache its data. */
const REFRESH_AGE_MS = 30 * MS_PER_DAY;

export function formatSize(sizeBytes: number): string {
  const value = formatNumber(sizeBytes / BYTES_PER_MEGABYTE);
  return i18n.t('offline.megabytes', { value });
}

/** Its extent and estimated size, or why it cannot be downloaded. */
export function describeArea(bbox: BoundingBox): string {
  const refusal = findAreaRefusal(bbox);
  if (refusal) {
    return i18n.t(`offline.refusal.${refusal}`, { maxSideNm: MAX_SIDE_NM });
  }
  const { widthNm, heightNm } = measureArea(bbox);
  return i18n.t('offline.estimate', {
    width: formatNumber(widthNm),
    height: formatNumber(heightNm),
    size: formatSize(estimateSizeBytes(bbox)),
  });
}

export function suggestRegionName(bbox: BoundingBox): string {
  const [airport] = listAirportsInBounds(bbox, 1);
  return airport
    ? i18n.t('offline.form.defaultName', { airport: getAirportLabel(airport) })
    : '';
}

export function describeRegion(
  { status, failure, sizeBytes, createdAt }: OfflineRegion,
  progress: DownloadProgress,
  nowEpochMs: number,
): { status: string; tone: ColorName; details: string[] } {
  if (status === 'downloading') {
    const value = Math.floor(100 * progress.fraction);
    return {
      status: i18n.t('offline.status.downloading'),
      tone: 'textSecondary',
      details: [
        i18n.t('offline.row.percent', { value }),
        formatSize(progress.sizeBytes),
      ],
    };
  }
  if (failure) {
    return {
      status: i18n.t('offline.status.failed'),
      tone: 'warning',
      details: [i18n.t(`offline.failure.${failure}`)],
    };
  }
  const isOutdated = nowEpochMs - createdAt >= REFRESH_AGE_MS;
  return {
    status: i18n.t(`offline.status.${isOutdated ? 'outdated' : 'ready'}`),
    tone: isOutdated ? 'caution' : 'success',
    details: [formatSize(sizeBytes), formatLocalTime(createdAt, 'shortDay')],
  };
}
