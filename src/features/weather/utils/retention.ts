import { MS_PER_HOUR } from '../../../shared/utils/units';

/** A report is removed this long after its latest reception. */
export const REPORT_RETENTION_MS = 3 * MS_PER_HOUR;

/** Beyond this count, the reports received longest ago are removed. */
export const MAX_REPORT_COUNT = 5000;
