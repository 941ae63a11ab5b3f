/** The International Standard Atmosphere, dry, in the troposphere. */
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const SEA_LEVEL_PRESSURE_INHG = 29.92126;
const SEA_LEVEL_SOUND_SPEED_KT = 661.4786;
const LAPSE_RATE_K_PER_FT = 0.0019812;
/** The height at which the lapse rate would reach absolute zero. */
const TEMPERATURE_SCALE_HEIGHT_FT = 145442.2;
const PRESSURE_EXPONENT = 0.190261;
const DENSITY_EXPONENT = 0.234969;
const FREEZING_POINT_K = 273.15;

/** The formulas hold up to this height, rounded down. */
export const TROPOPAUSE_FT = 36_000;

export interface Air {
  pressureAltitudeFt: number;
  /** Static temperature, without the heating of the probe at speed. */
  temperatureC: number;
}

function computeStandardTemperatureK(pressureAltitudeFt: number): number {
  return SEA_LEVEL_TEMPERATURE_K - LAPSE_RATE_K_PER_FT * pressureAltitudeFt;
}

export function computePressureAltitudeFt(
  elevationFt: number,
  altimeterInHg: number,
): number {
  const pressureRatio = altimeterInHg / SEA_LEVEL_PRESSURE_INHG;
  return (
    elevationFt +
    TEMPERATURE_SCALE_HEIGHT_FT * (1 - pressureRatio ** PRESSURE_EXPONENT)
  );
}

/** Positive in air that is warmer than standard. */
export function computeIsaDeviationC(air: Air): number {
  const standardK = computeStandardTemperatureK(air.pressureAltitudeFt);
  return air.temperatureC + FREEZING_POINT_K - standardK;
}

export function computeDensityAltitudeFt(air: Air): number {
  const standardK = computeStandardTemperatureK(air.pressureAltitudeFt);
  const densityRatio = standardK / (air.temperatureC + FREEZING_POINT_K);
  return (
    air.pressureAltitudeFt +
    (standardK / LAPSE_RATE_K_PER_FT) * (1 - densityRatio ** DENSITY_EXPONENT)
  );
}

/** Allows for compressibility. Returns null from Mach 1, where the pitot equation changes. */
export function computeTrueAirspeed(
  calibratedAirspeedKt: number,
  air: Air,
): { trueAirspeedKt: number; mach: number } | null {
  // Pressures are fractions of sea-level pressure. The factors follow from a heat capacity ratio of 1.4.
  const seaLevelMach = calibratedAirspeedKt / SEA_LEVEL_SOUND_SPEED_KT;
  const impactPressure = (1 + 0.2 * seaLevelMach ** 2) ** 3.5 - 1;
  const staticPressure =
    (1 - air.pressureAltitudeFt / TEMPERATURE_SCALE_HEIGHT_FT) **
    (1 / PRESSURE_EXPONENT);
  const mach = Math.sqrt(
    5 * ((impactPressure / staticPressure + 1) ** (1 / 3.5) - 1),
  );
  if (mach >= 1) {
    return null;
  }
  const temperatureRatio =
    (air.temperatureC + FREEZING_POINT_K) / SEA_LEVEL_TEMPERATURE_K;
  const soundSpeedKt = SEA_LEVEL_SOUND_SPEED_KT * Math.sqrt(temperatureRatio);
  return { trueAirspeedKt: mach * soundSpeedKt, mach };
}
