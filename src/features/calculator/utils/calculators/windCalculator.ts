import { i18n } from '../../../../i18n';
import { formatDegrees, formatNumber } from '../../../../shared/utils/format';
import { createCalculator, type Answer, type Calculator } from '../calculator';
import { removeRoundingError } from '../removeRoundingError';
import { solveWindTriangle, type WindTriangle } from '../wind';
import {
  buildDirectionField,
  buildSpeedField,
  buildWindFields,
} from './commonFields';

function buildAnswers(triangle: WindTriangle | null): Answer[] {
  return [
    {
      label: i18n.t('calculator.wind.heading'),
      value: formatDegrees(triangle && triangle.headingDeg),
    },
    {
      label: i18n.t('calculator.fields.groundSpeed'),
      value: formatNumber(triangle && triangle.groundSpeedKt),
      unit: i18n.t('calculator.units.kt'),
    },
  ];
}

function describeCorrection(correctionDeg: number): string {
  const angle = Math.round(Math.abs(correctionDeg));
  if (angle === 0) {
    return i18n.t('calculator.wind.noCorrection');
  }
  return i18n.t(
    correctionDeg < 0
      ? 'calculator.wind.correctLeft'
      : 'calculator.wind.correctRight',
    { angle },
  );
}

function describeTriangle({ correctionDeg, headwindKt }: WindTriangle): string {
  const correction = describeCorrection(correctionDeg);
  const speed = Math.round(removeRoundingError(Math.abs(headwindKt)));
  const component = i18n.t(
    headwindKt < 0 ? 'calculator.wind.tailwind' : 'calculator.wind.headwind',
    { speed },
  );
  return speed === 0 ? correction : `${correction} · ${component}`;
}

export function createWindCalculator(): Calculator {
  return createCalculator({
    fields: {
      courseDeg: buildDirectionField(i18n.t('calculator.fields.course')),
      trueAirspeedKt: buildSpeedField(i18n.t('calculator.fields.trueAirspeed')),
      ...buildWindFields(),
    },
    solveValues({ courseDeg, trueAirspeedKt, windFromDeg, windSpeedKt }) {
      if (
        courseDeg === null ||
        trueAirspeedKt === null ||
        windFromDeg === null ||
        windSpeedKt === null
      ) {
        return {
          answers: buildAnswers(null),
          note: i18n.t('calculator.wind.prompt'),
        };
      }
      const triangle = solveWindTriangle(courseDeg, trueAirspeedKt, {
        windFromDeg,
        windSpeedKt,
      });
      const answers = buildAnswers(triangle);
      if (triangle === null) {
        return {
          answers,
          note: i18n.t('calculator.wind.impossible'),
          isWarning: true,
        };
      }
      return {
        answers,
        note: describeTriangle(triangle),
        diagram: { ...triangle, courseDeg, trueAirspeedKt, windSpeedKt },
      };
    },
  });
}
