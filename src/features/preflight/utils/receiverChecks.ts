import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import type { Attitude } from '../../../store/attitudeStore';
import type { OwnShip } from '../../../store/ownShipStore';
import type { ReceiverProfile } from '../../../store/receiverStore';
import type { TrafficState } from '../../../store/trafficStore';
import { getOrientation } from '../../ahrs/utils/attitudeFields';
import type { CheckResult } from './check';

const DISCARD_REASONS = ['ownIdentity', 'ownPosition', 'noPosition'] as const;

function buildNoDataResult(): CheckResult {
  return { status: 'neutral', value: i18n.t('receiver.noData') };
}

export function checkPosition(
  ownShip: OwnShip | null,
  { isGpsValid, satelliteCount }: ReceiverProfile,
): CheckResult {
  if (ownShip === null) {
    return {
      status: 'failed',
      value: i18n.t('receiver.position.none'),
      detail:
        isGpsValid === false
          ? i18n.t('receiver.position.noFixAdvice')
          : i18n.t('receiver.position.noneAdvice'),
    };
  }
  if (ownShip.source === 'device') {
    return {
      status: 'passed',
      value: i18n.t('receiver.position.device'),
      detail: i18n.t('receiver.position.deviceDetail'),
    };
  }
  return {
    status: 'passed',
    value: i18n.t('receiver.position.receiver'),
    detail: satelliteCount
      ? i18n.t('receiver.position.satellites', { count: satelliteCount })
      : undefined,
  };
}

export function checkAltitude(ownShip: OwnShip | null): CheckResult {
  if (ownShip === null) {
    return buildNoDataResult();
  }
  if (ownShip.altFt === null) {
    return {
      status: 'failed',
      value: i18n.t('receiver.altitude.none'),
      detail: i18n.t('receiver.altitude.noneAdvice'),
    };
  }
  const altitude = formatNumber(ownShip.altFt);
  return ownShip.isAltitudeApproximate
    ? {
        status: 'neutral',
        value: i18n.t('receiver.altitude.approximate', { altitude }),
        detail: i18n.t('receiver.altitude.approximateDetail'),
      }
    : {
        status: 'passed',
        value: i18n.t('receiver.altitude.pressure', { altitude }),
      };
}

/** One sentence for each reason why received traffic is not shown as such. */
function listFilterNotes({
  targets,
  displayedTargets,
  discardedCounts,
}: TrafficState): string[] {
  const hiddenCount = targets.length - displayedTargets.length;
  const shadowCount = targets.filter(({ kind }) => kind === 'shadow').length;
  const reasons = DISCARD_REASONS.filter(reason => discardedCounts[reason] > 0)
    .map(reason =>
      i18n.t(`receiver.traffic.reasons.${reason}`, {
        count: discardedCounts[reason],
      }),
    )
    .join(', ');
  return [
    hiddenCount > 0 &&
      i18n.t('receiver.traffic.hidden', { count: hiddenCount }),
    shadowCount > 0 &&
      i18n.t('receiver.traffic.shadows', { count: shadowCount }),
    reasons !== '' && i18n.t('receiver.traffic.discarded', { reasons }),
  ].filter(note => note !== false);
}

export function checkTraffic(
  traffic: TrafficState,
  isReceiving: boolean,
): CheckResult {
  if (!isReceiving) {
    return buildNoDataResult();
  }
  const count = traffic.targets.length;
  const notes = listFilterNotes(traffic);
  if (count > 0) {
    return {
      status: 'passed',
      value: i18n.t('receiver.traffic.received', { count }),
      detail: notes.join(' ') || undefined,
    };
  }
  return {
    status: 'neutral',
    value: i18n.t('receiver.traffic.none'),
    detail: [i18n.t('receiver.traffic.noneDetail'), ...notes].join(' '),
  };
}

export function checkAttitude(
  attitude: Attitude | null,
  { hasInertialSensor }: ReceiverProfile,
  isReceiving: boolean,
): CheckResult {
  if (!isReceiving) {
    return buildNoDataResult();
  }
  if (getOrientation(attitude) === null) {
    return {
      status: 'neutral',
      value: i18n.t('receiver.ahrs.none'),
      detail: i18n.t('receiver.ahrs.noneDetail'),
    };
  }
  return hasInertialSensor === false
    ? {
        status: 'neutral',
        value: i18n.t('receiver.ahrs.estimated'),
        detail: i18n.t('receiver.ahrs.estimatedDetail'),
      }
    : { status: 'passed', value: i18n.t('receiver.ahrs.measured') };
}

export function checkWeather(
  stationCount: number,
  isReceiving: boolean,
): CheckResult {
  if (stationCount > 0) {
    return {
      status: 'passed',
      value: i18n.t('receiver.weather.stations', { count: stationCount }),
    };
  }
  return isReceiving
    ? {
        status: 'neutral',
        value: i18n.t('receiver.weather.none'),
        detail: i18n.t('receiver.weather.noneDetail'),
      }
    : buildNoDataResult();
}
