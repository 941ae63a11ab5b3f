import { i18n } from '../../../../i18n';
import {
  formatNumber,
  formatSignedNumber,
} from '../../../../shared/utils/format';
import type { CalculatorUnits } from '../../../../store/calculatorStore';
import {
  computeDensityAltitudeFt,
  computeIsaDeviationC,
  computePressureAltitudeFt,
  type Air,
} from '../atmosphere';
import { createCalculator, type Answer, type Calculator } from '../calculator';
import { convertAmount } from '../conversions';
import { buildAltitudeField, buildTemperatureField } from './commonFields';

/** Keeps the density altitude of the hottest valid day below the tropopause. */
const MAX_ELEVATION_FT = 20_000;
const ALTIMETER_RANGES = {
  inHg: { min: 25, max: 33 },
  hPa: { min: 850, max: 1100, hasThousands: true },
};

function buildAnswers(
  pressureAltitudeFt: number | null,
  air: Air | null,
): Answer[] {
  const unit = i18n.t('calculator.units.ft');
  return [
    {
      label: i18n.t('calculator.density.densityAltitude'),
      value: formatNumber(air && computeDensityAltitudeFt(air)),
      unit,
    },
    {
      label: i18n.t('calculator.density.pressureAltitude'),
      value: formatNumber(pressureAltitudeFt),
      unit,
    },
  ];
}

export function createDensityCalculator(units: CalculatorUnits): Calculator {
  return createCalculator({
    fields: {
      elevationFt: buildAltitudeField(
        i18n.t('calculator.fields.elevation'),
        MAX_ELEVATION_FT,
      ),
      altimeter: {
        label: i18n.t('calculator.fields.altimeter'),
        placeholder: i18n.t('calculator.density.standardSetting'),
        unit: i18n.t(`calculator.units.${units.pressure}`),
        unitChoice: 'pressure',
        ...ALTIMETER_RANGES[units.pressure],
      },
      temperature: buildTemperatureField(units),
    },
    solveValues({ elevationFt, altimeter, temperature }) {
      const pressureAltitudeFt =
        elevationFt === null || altimeter === null
          ? elevationFt
          : computePressureAltitudeFt(
              elevationFt,
              convertAmount('pressure', altimeter, units.pressure, 'inHg'),
            );
      if (pressureAltitudeFt === null || temperature === null) {
        return {
          answers: buildAnswers(
            altimeter === null ? null : pressureAltitudeFt,
            null,
          ),
          note: i18n.t('calculator.density.prompt'),
        };
      }
      const air = {
        pressureAltitudeFt,
        temperatureC: convertAmount(
          'temperature',
          temperature,
          units.temperature,
          'celsius',
        ),
      };
      const deviation = formatSignedNumber(computeIsaDeviationC(air));
      return {
        answers: buildAnswers(pressureAltitudeFt, air),
        note:
          altimeter === null
            ? i18n.t('calculator.density.noSetting')
            : i18n.t('calculator.isaDeviation', { deviation }),
      };
    },
  });
}
