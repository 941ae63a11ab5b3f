import { i18n } from '../../../../i18n';
import {
  formatNumber,
  formatSignedNumber,
} from '../../../../shared/utils/format';
import type { CalculatorUnits } from '../../../../store/calculatorStore';
import {
  computeIsaDeviationC,
  computeTrueAirspeed,
  TROPOPAUSE_FT,
} from '../atmosphere';
import { createCalculator, type Answer, type Calculator } from '../calculator';
import { convertAmount } from '../conversions';
import {
  buildAltitudeField,
  buildSpeedField,
  buildTemperatureField,
} from './commonFields';

function buildAnswers(speed: ReturnType<typeof computeTrueAirspeed>): Answer[] {
  return [
    {
      label: i18n.t('calculator.fields.trueAirspeed'),
      value: formatNumber(speed && speed.trueAirspeedKt),
      unit: i18n.t('calculator.units.kt'),
    },
    {
      label: i18n.t('calculator.airspeed.mach'),
      value: formatNumber(speed && speed.mach, 2),
    },
  ];
}

export function createAirspeedCalculator(units: CalculatorUnits): Calculator {
  return createCalculator({
    fields: {
      calibratedAirspeedKt: buildSpeedField(
        i18n.t('calculator.fields.calibratedAirspeed'),
        600,
      ),
      pressureAltitudeFt: buildAltitudeField(
        i18n.t('calculator.fields.pressureAltitude'),
        TROPOPAUSE_FT,
      ),
      temperature: buildTemperatureField(units),
    },
    solveValues({ calibratedAirspeedKt, pressureAltitudeFt, temperature }) {
      if (
        calibratedAirspeedKt === null ||
        pressureAltitudeFt === null ||
        temperature === null
      ) {
        return {
          answers: buildAnswers(null),
          note: i18n.t('calculator.airspeed.prompt'),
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
      const speed = computeTrueAirspeed(calibratedAirspeedKt, air);
      const deviation = formatSignedNumber(computeIsaDeviationC(air));
      return {
        answers: buildAnswers(speed),
        note: speed
          ? i18n.t('calculator.isaDeviation', { deviation })
          : i18n.t('calculator.airspeed.supersonic'),
        isWarning: speed === null,
      };
    },
  });
}
