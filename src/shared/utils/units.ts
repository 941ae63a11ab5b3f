export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NM = 1852;
export const FEET_PER_NM = METERS_PER_NM / METERS_PER_FOOT;
export const KT_PER_METER_PER_SECOND = 3600 / METERS_PER_NM;

export const HPA_PER_INHG = 33.86389;

export const RADIANS_PER_DEGREE = Math.PI / 180;
