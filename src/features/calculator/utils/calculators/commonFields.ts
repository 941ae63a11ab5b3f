import { i18n } from '../../../../i18n';
import type { CalculatorUnits } from '../../../../store/calculatorStore';
import { MINUTES_PER_HOUR } from '../duration';
import type { Field } from '../fieldSchema';

const ONE_SECOND_IN_MINUTES = 1 / 60;
const LOWEST_ALTITUDE_FT = -2000;
const TEMPERATURE_RANGES = {
  celsius: { min: -80, max: 60 },
  fahrenheit: { min: -112, max: 140 },
};

export function buildSpeedField(label: string, max = 1000): Field {
  return { label, unit: i18n.t('calculator.units.kt'), min: 1, max };
}

export function buildDirectionField(label: string): Field {
  return { label, unit: i18n.t('calculator.units.deg'), min: 0, max: 360 };
}

export function buildAltitudeField(label: string, max: number): Field {
  const unit = i18n.t('calculator.units.ft');
  return { label, unit, min: LOWEST_ALTITUDE_FT, max, hasThousands: true };
}

export function buildWindFields() {
  return {
    windFromDeg: buildDirectionField(i18n.t('calculator.fields.windFrom')),
    windSpeedKt: {
      ...buildSpeedField(i18n.t('calculator.fields.windSpeed'), 250),
      min: 0,
    },
  };
}

export function buildTimeField(): Field {
  return {
    label: i18n.t('calculator.fields.time'),
    placeholder: i18n.t('calculator.duration.hint'),
    unit: i18n.t('calculator.units.min'),
    format: 'duration',
    min: ONE_SECOND_IN_MINUTES,
    max: 24 * MINUTES_PER_HOUR,
  };
}

export function buildTemperatureField({ temperature }: CalculatorUnits): Field {
  return {
    label: i18n.t('calculator.fields.temperature'),
    unit: i18n.t(`calculator.units.${temperature}`),
    unitChoice: 'temperature',
    ...TEMPERATURE_RANGES[temperature],
  };
}
