import {
  HPA_PER_INHG,
  KT_PER_METER_PER_SECOND,
  METERS_PER_FOOT,
  METERS_PER_NM,
} from '../../../shared/utils/units';
import type { Quantity } from '../../../store/calculatorStore';

const METERS_PER_STATUTE_MILE = 1609.344;
const LITRES_PER_US_GALLON = 3.785411784;
const LITRES_PER_IMPERIAL_GALLON = 4.54609;
const KG_PER_POUND = 0.45359237;

/** The planning densities at 15 °C. */
export const FUEL_LB_PER_GALLON: Partial<Record<Quantity, number>> = {
  avgas: 6,
  jetA: 6.7,
};

interface UnitDefinition {
  /** The size of the unit in metres, knots, kelvins, hectopascals, litres or kilograms. */
  scale: number;
  /** The reading of the unit at the zero of its quantity. */
  origin?: number;
  decimalCount: number;
  isMass?: boolean;
  /** Usual amounts have four digits or more. */
  hasThousands?: boolean;
}

const UNIT_DEFINITIONS = {
  nm: { scale: METERS_PER_NM, decimalCount: 2 },
  sm: { scale: METERS_PER_STATUTE_MILE, decimalCount: 2 },
  km: { scale: 1000, decimalCount: 2 },
  ft: { scale: METERS_PER_FOOT, decimalCount: 1, hasThousands: true },
  m: { scale: 1, decimalCount: 1, hasThousands: true },
  kt: { scale: 1, decimalCount: 1 },
  mph: { scale: METERS_PER_STATUTE_MILE / METERS_PER_NM, decimalCount: 1 },
  kmh: { scale: 1000 / METERS_PER_NM, decimalCount: 1 },
  mps: { scale: KT_PER_METER_PER_SECOND, decimalCount: 1 },
  celsius: { scale: 1, origin: -273.15, decimalCount: 1 },
  fahrenheit: { scale: 5 / 9, origin: -459.67, decimalCount: 1 },
  inHg: { scale: HPA_PER_INHG, decimalCount: 2 },
  hPa: { scale: 1, decimalCount: 1, hasThousands: true },
  gal: { scale: LITRES_PER_US_GALLON, decimalCount: 1 },
  impGal: { scale: LITRES_PER_IMPERIAL_GALLON, decimalCount: 1 },
  litre: { scale: 1, decimalCount: 1 },
  lb: {
    scale: KG_PER_POUND,
    decimalCount: 1,
    isMass: true,
    hasThousands: true,
  },
  kg: { scale: 1, decimalCount: 1, isMass: true, hasThousands: true },
};

export type Unit = keyof typeof UNIT_DEFINITIONS;

export const UNITS: Record<Unit, UnitDefinition> = UNIT_DEFINITIONS;

export const UNITS_BY_QUANTITY: Record<Quantity, Unit[]> = {
  distance: ['nm', 'sm', 'km'],
  speed: ['kt', 'mph', 'kmh', 'mps'],
  altitude: ['ft', 'm'],
  temperature: ['celsius', 'fahrenheit'],
  pressure: ['inHg', 'hPa'],
  volume: ['gal', 'litre', 'impGal'],
  weight: ['lb', 'kg'],
  avgas: ['gal', 'litre', 'lb', 'kg'],
  jetA: ['gal', 'litre', 'lb', 'kg'],
};

/** For a fuel, masses are scaled to litres. */
function getScale(quantity: Quantity, unit: Unit): number {
  const { scale, isMass } = UNITS[unit];
  const lbPerGallon = FUEL_LB_PER_GALLON[quantity];
  return isMass && lbPerGallon
    ? (scale * LITRES_PER_US_GALLON) / (lbPerGallon * KG_PER_POUND)
    : scale;
}

/** Both units must be units of `quantity`. */
export function convertAmount(
  quantity: Quantity,
  amount: number,
  fromUnit: Unit,
  toUnit: Unit,
): number {
  const ratio = getScale(quantity, fromUnit) / getScale(quantity, toUnit);
  const fromOrigin = UNITS[fromUnit].origin ?? 0;
  return (amount - fromOrigin) * ratio + (UNITS[toUnit].origin ?? 0);
}
