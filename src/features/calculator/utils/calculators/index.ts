import type {
  CalculatorName,
  CalculatorSelection,
} from '../../../../store/calculatorStore';
import type { Calculator } from '../calculator';
import { UNITS_BY_QUANTITY } from '../conversions';
import { createAirspeedCalculator } from './airspeedCalculator';
import { createConversionCalculator } from './conversionCalculator';
import { createCrosswindCalculator } from './crosswindCalculator';
import { createDensityCalculator } from './densityCalculator';
import { createFuelCalculator } from './fuelCalculator';
import { createTimeCalculator } from './timeCalculator';
import { createWindCalculator } from './windCalculator';

/** In the order of the chips. */
export const CALCULATOR_FACTORIES: Record<
  CalculatorName,
  (selection: CalculatorSelection) => Calculator
> = {
  time: createTimeCalculator,
  fuel: ({ units }) => createFuelCalculator(units),
  wind: createWindCalculator,
  density: ({ units }) => createDensityCalculator(units),
  crosswind: createCrosswindCalculator,
  airspeed: ({ units }) => createAirspeedCalculator(units),
  conversion: ({ conversion: { quantity, unitIndex } }) =>
    createConversionCalculator(
      quantity,
      UNITS_BY_QUANTITY[quantity][unitIndex],
    ),
};
