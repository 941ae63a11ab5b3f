import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../shared/utils/format';
import type { Quantity } from '../../../../store/calculatorStore';
import { createCalculator, type Calculator } from '../calculator';
import {
  convertAmount,
  FUEL_LB_PER_GALLON,
  UNITS,
  UNITS_BY_QUANTITY,
  type Unit,
} from '../conversions';

const MAX_AMOUNT = 100_000;

function getMinAmount(quantity: Quantity, unit: Unit): number {
  return quantity === 'altitude'
    ? -MAX_AMOUNT
    : Math.ceil(UNITS[unit].origin ?? 0);
}

/** Echoes the amount as it was read. */
function describeSource(
  quantity: Quantity,
  amount: number,
  unit: string,
): string {
  const density = FUEL_LB_PER_GALLON[quantity];
  const decimalCount = amount
    .toFixed(4)
    .replace(/0+$/, '')
    .split('.')[1].length;
  const source = { amount: formatNumber(amount, decimalCount), unit };
  return density === undefined
    ? i18n.t('calculator.conversion.source', source)
    : i18n.t('calculator.conversion.fuelSource', { ...source, density });
}

/** Converts an amount in `fromUnit` to every other unit of `quantity`. */
export function createConversionCalculator(
  quantity: Quantity,
  fromUnit: Unit,
): Calculator {
  const unitSymbol = i18n.t(`calculator.units.${fromUnit}`);
  const toUnits = UNITS_BY_QUANTITY[quantity].filter(unit => unit !== fromUnit);
  return createCalculator({
    fields: {
      amount: {
        label: i18n.t('calculator.fields.amount'),
        unit: unitSymbol,
        min: getMinAmount(quantity, fromUnit),
        max: MAX_AMOUNT,
        hasThousands: UNITS[fromUnit].hasThousands,
      },
    },
    solveValues: ({ amount }) => ({
      answers: toUnits.map(toUnit => ({
        label: i18n.t(`calculator.unitNames.${toUnit}`),
        value: formatNumber(
          amount === null
            ? null
            : convertAmount(quantity, amount, fromUnit, toUnit),
          UNITS[toUnit].decimalCount,
        ),
      })),
      note:
        amount === null
          ? i18n.t('calculator.conversion.prompt')
          : describeSource(quantity, amount, unitSymbol),
    }),
  });
}
