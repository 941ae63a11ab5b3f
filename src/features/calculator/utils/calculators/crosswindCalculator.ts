import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../shared/utils/format';
import { createCalculator, type Answer, type Calculator } from '../calculator';
import { removeRoundingError } from '../removeRoundingError';
import { computeWindComponents, type WindComponents } from '../wind';
import { buildWindFields } from './commonFields';

const DEGREES_PER_RUNWAY_NUMBER = 10;
/** A smaller component is shown as 0 kt, so it has no direction. */
const MIN_COMPONENT_KT = 0.5;

function buildAnswers(components: WindComponents | null): Answer[] {
  const unit = i18n.t('calculator.units.kt');
  const isTailwind =
    components !== null && components.headwindKt <= -MIN_COMPONENT_KT;
  return [
    {
      label: i18n.t('calculator.crosswind.crosswind'),
      value: formatComponent(components && components.crosswindKt),
      unit,
    },
    {
      label: i18n.t(
        isTailwind
          ? 'calculator.crosswind.tailwind'
          : 'calculator.crosswind.headwind',
      ),
      value: formatComponent(components && components.headwindKt),
      unit,
    },
  ];
}

/** The label gives the direction. */
function formatComponent(componentKt: number | null): string {
  return formatNumber(
    componentKt && removeRoundingError(Math.abs(componentKt)),
  );
}

function describeSide(crosswindKt: number): string {
  if (Math.abs(crosswindKt) < MIN_COMPONENT_KT) {
    return i18n.t('calculator.crosswind.aligned');
  }
  return i18n.t(
    crosswindKt < 0
      ? 'calculator.crosswind.fromLeft'
      : 'calculator.crosswind.fromRight',
  );
}

export function createCrosswindCalculator(): Calculator {
  const { windFromDeg: windFromField, windSpeedKt: windSpeedField } =
    buildWindFields();
  return createCalculator({
    fields: {
      runway: {
        label: i18n.t('calculator.fields.runway'),
        format: 'integer',
        min: 1,
        max: 36,
      },
      // Runway numbers are magnetic, whereas the wind of a METAR is true.
      windFromDeg: {
        ...windFromField,
        unit: i18n.t('calculator.units.degMagnetic'),
      },
      windSpeedKt: windSpeedField,
      gustKt: {
        ...windSpeedField,
        label: i18n.t('calculator.fields.gust'),
        placeholder: i18n.t('calculator.optional'),
      },
    },
    findConflict: ({ windSpeedKt, gustKt }) =>
      windSpeedKt !== null && gustKt !== null && gustKt < windSpeedKt
        ? { name: 'gustKt', message: i18n.t('calculator.errors.gust') }
        : null,
    solveValues({ runway, windFromDeg, windSpeedKt, gustKt }) {
      if (runway === null || windFromDeg === null || windSpeedKt === null) {
        return {
          answers: buildAnswers(null),
          note: i18n.t('calculator.crosswind.prompt'),
        };
      }
      const runwayDeg = runway * DEGREES_PER_RUNWAY_NUMBER;
      const steady = computeWindComponents(runwayDeg, {
        windFromDeg,
        windSpeedKt,
      });
      const peak = computeWindComponents(runwayDeg, {
        windFromDeg,
        windSpeedKt: gustKt ?? windSpeedKt,
      });
      const side = describeSide(peak.crosswindKt);
      const gust = i18n.t('calculator.crosswind.gust', {
        speed: formatComponent(peak.crosswindKt),
      });
      return {
        answers: buildAnswers(steady),
        note: gustKt === null ? side : `${side} · ${gust}`,
      };
    },
  });
}
