import { i18n } from '../../../../i18n';
import { formatNumber, UNKNOWN_VALUE } from '../../../../shared/utils/format';
import {
  createCalculator,
  type Answer,
  type Calculator,
  type FieldValues,
  type Solution,
} from '../calculator';
import { formatDuration, MINUTES_PER_HOUR } from '../duration';
import { buildSpeedField, buildTimeField } from './commonFields';

type Leg = Record<'distanceNm' | 'speedKt' | 'timeMinutes', number>;

/** Returns null unless exactly one value is missing. */
function completeLeg({
  distanceNm,
  speedKt,
  timeMinutes,
}: FieldValues<keyof Leg>): Leg | null {
  if (distanceNm === null && speedKt !== null && timeMinutes !== null) {
    const hours = timeMinutes / MINUTES_PER_HOUR;
    return { distanceNm: speedKt * hours, speedKt, timeMinutes };
  }
  if (distanceNm !== null && speedKt === null && timeMinutes !== null) {
    const hours = timeMinutes / MINUTES_PER_HOUR;
    return { distanceNm, speedKt: distanceNm / hours, timeMinutes };
  }
  if (distanceNm !== null && speedKt !== null && timeMinutes === null) {
    const hours = distanceNm / speedKt;
    return { distanceNm, speedKt, timeMinutes: hours * MINUTES_PER_HOUR };
  }
  return null;
}

function solveLeg(values: FieldValues<keyof Leg>): Solution {
  const leg = completeLeg(values);
  if (leg === null) {
    const isFull = Object.values(values).every(value => value !== null);
    return {
      answers: [
        { label: i18n.t('calculator.time.answer'), value: UNKNOWN_VALUE },
      ],
      note: i18n.t(
        isFull ? 'calculator.time.overdetermined' : 'calculator.time.prompt',
      ),
    };
  }
  const distance = formatNumber(leg.distanceNm, 1);
  const speed = formatNumber(leg.speedKt);
  const time = formatDuration(leg.timeMinutes);
  let answer: Answer = { label: i18n.t('calculator.fields.time'), value: time };
  if (values.distanceNm === null) {
    answer = {
      label: i18n.t('calculator.fields.distance'),
      value: distance,
      unit: i18n.t('calculator.units.nm'),
    };
  } else if (values.speedKt === null) {
    answer = {
      label: i18n.t('calculator.fields.groundSpeed'),
      value: speed,
      unit: i18n.t('calculator.units.kt'),
    };
  }
  return {
    answers: [answer],
    note: i18n.t('calculator.time.summary', { distance, speed, time }),
  };
}

export function createTimeCalculator(): Calculator {
  return createCalculator({
    fields: {
      distanceNm: {
        label: i18n.t('calculator.fields.distance'),
        unit: i18n.t('calculator.units.nm'),
        min: 0.1,
        max: 10_000,
        hasThousands: true,
      },
      speedKt: buildSpeedField(i18n.t('calculator.fields.groundSpeed')),
      timeMinutes: buildTimeField(),
    },
    solveValues: solveLeg,
  });
}
