import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useTrafficStore, type BannerLevel } from '../../../store/trafficStore';
import { useOwnShipReference } from '../hooks/useOwnShipReference';
import { useTrafficService } from '../hooks/useTrafficService';
import {
  describeDirection,
  describeDistance,
  describeHeight,
  joinPhrases,
} from '../utils/targetText';
import { BannerFrame, type BannerColors } from './BannerFrame';

const LEVEL_STYLES: Record<
  BannerLevel,
  { icon: IconName; colors: BannerColors }
> = {
  converging: {
    icon: 'call-merge',
    colors: {
      fill: 'panel',
      outline: 'caution',
      icon: 'caution',
      text: 'caution',
    },
  },
  caution: {
    icon: 'alert',
    colors: {
      fill: 'caution',
      outline: 'caution',
      icon: 'textOnFill',
      text: 'textOnFill',
    },
  },
  warning: {
    icon: 'alert-octagon',
    colors: {
      fill: 'warningFill',
      outline: 'warningFill',
      icon: 'text',
      text: 'text',
    },
  },
};

/** Names the most urgent target. A tap acknowledges it. */
export function ThreatBanner() {
  const { t } = useTranslation();
  const traffic = useTrafficService();
  const alert = useFocusedStore(useTrafficStore, state => state.alert);
  const { trackDeg, isAltitudeApproximate } = useOwnShipReference();
  if (!alert) {
    return null;
  }

  const { level, target, otherCount, isAcknowledged } = alert;
  const { icon, colors } = LEVEL_STYLES[level];
  const title = joinPhrases(
    describeDirection(target, trackDeg),
    describeDistance(target.distanceNm),
  );
  const detail = joinPhrases(
    t(`traffic.level.${level}`),
    target.label,
    describeHeight(target.relAltFt, isAltitudeApproximate),
  );
  return (
    <Touchable
      label={joinPhrases(
        detail,
        title,
        otherCount > 0
          ? t('traffic.banner.others', { count: otherCount })
          : null,
        isAcknowledged ? t('traffic.banner.acknowledged') : null,
      )}
      accessibilityHint={t('traffic.banner.acknowledgeHint')}
      touchSize="flight"
      onPress={() => traffic.acknowledgeTarget(target.icaoHex)}
    >
      <BannerFrame
        colors={colors}
        icon={isAcknowledged ? 'bell-off' : icon}
        iconCaption={otherCount > 0 ? `+${otherCount}` : undefined}
        title={title}
        detail={detail}
      />
    </Touchable>
  );
}
