import { i18n } from '../../../../i18n';
import {
  formatHoursMinutes,
  formatNumber,
  UNKNOWN_VALUE,
} from '../../../../shared/utils/format';
import { MS_PER_HOUR } from '../../../../shared/utils/units';
import type { CalculatorUnits } from '../../../../store/calculatorStore';
import {
  createCalculator,
  type Calculator,
  type FieldValues,
  type Solution,
} from '../calculator';
import { MINUTES_PER_HOUR } from '../duration';
import { removeRoundingError } from '../removeRoundingError';
import { buildTimeField } from './commonFields';

/** The least reserve that US rules allow an aeroplane under VFR by day. */
const MIN_RESERVE_MINUTES = 30;

/** In completed minutes, so that endurance is never overstated. */
function formatEndurance(fuel: number, burnRate: number): string {
  return formatHoursMinutes(Math.round((fuel / burnRate) * MS_PER_HOUR));
}

/** Rounds toward less fuel, so that a reserve is never overstated nor a shortfall understated. */
function describeMargin(
  remainingFuel: number,
  burnRate: number,
  unit: string,
): Omit<Solution, 'answers'> {
  const tenthCount = Math.floor(removeRoundingError(remainingFuel * 10));
  const fuel = formatNumber(Math.abs(tenthCount) / 10, 1);
  if (tenthCount < 0) {
    return {
      note: i18n.t('calculator.fuel.shortfall', { fuel, unit }),
      isWarning: true,
    };
  }
  const reserveMinutes = (remainingFuel / burnRate) * MINUTES_PER_HOUR;
  const isWarning = removeRoundingError(reserveMinutes) < MIN_RESERVE_MINUTES;
  const time = formatEndurance(Math.abs(remainingFuel), burnRate);
  return {
    note: i18n.t(
      isWarning ? 'calculator.fuel.lowReserve' : 'calculator.fuel.remaining',
      { fuel, unit, time },
    ),
    isWarning,
  };
}

function solveFuel(
  {
    burnRate,
    timeMinutes,
    fuelOnBoard,
  }: FieldValues<'burnRate' | 'timeMinutes' | 'fuelOnBoard'>,
  unit: string,
): Solution {
  const burnedFuel =
    burnRate !== null && timeMinutes !== null
      ? (burnRate * timeMinutes) / MINUTES_PER_HOUR
      : null;
  const hasEndurance = burnRate !== null && fuelOnBoard !== null;
  const answers = [
    {
      label: i18n.t('calculator.fuel.burned'),
      value: formatNumber(burnedFuel, 1),
      unit,
    },
    {
      label: i18n.t('calculator.fuel.endurance'),
      value: hasEndurance
        ? formatEndurance(fuelOnBoard, burnRate)
        : UNKNOWN_VALUE,
      unit: i18n.t('calculator.units.hoursMinutes'),
    },
  ];
  if (hasEndurance && burnedFuel !== null) {
    return {
      answers,
      ...describeMargin(fuelOnBoard - burnedFuel, burnRate, unit),
    };
  }
  const hasAnswer = hasEndurance || burnedFuel !== null;
  return {
    answers,
    note: i18n.t(
      hasAnswer ? 'calculator.fuel.noReserve' : 'calculator.fuel.prompt',
    ),
  };
}

export function createFuelCalculator(units: CalculatorUnits): Calculator {
  const unit = i18n.t(`calculator.units.${units.fuel}`);
  return createCalculator({
    fields: {
      burnRate: {
        label: i18n.t('calculator.fields.burnRate'),
        unit: i18n.t('calculator.perHour', { unit }),
        unitChoice: 'fuel',
        min: 0.1,
        max: 999,
      },
      timeMinutes: buildTimeField(),
      fuelOnBoard: {
        label: i18n.t('calculator.fields.fuelOnBoard'),
        unit,
        min: 0,
        max: 9999,
      },
    },
    solveValues: values => solveFuel(values, unit),
  });
}
