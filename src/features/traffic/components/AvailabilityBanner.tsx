import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { dismissLossNotice } from '../../../store/noticeStore';
import { useTrafficStore } from '../../../store/trafficStore';
import type { BannerKind } from '../hooks/useBannerKind';
import { BannerFrame } from './BannerFrame';

const CONTENT = {
  noPosition: {
    icon: 'crosshairs-question',
    tone: 'caution',
    detail: 'alertsPaused',
  },
  unavailable: { icon: 'access-point-off', tone: 'caution', detail: 'noData' },
  restored: {
    icon: 'check-circle-outline',
    tone: 'success',
    detail: 'alertsResumed',
  },
} as const;

interface AvailabilityBannerProps {
  kind: Exclude<BannerKind, 'alert'>;
  isDismissible: boolean;
}

/** Says that traffic alerts cannot work, or that they work again. */
export function AvailabilityBanner({
  kind,
  isDismissible,
}: AvailabilityBannerProps) {
  const { t } = useTranslation();
  const isLost = useFocusedStore(
    useTrafficStore,
    state => state.availability === 'lost',
  );
  const { icon, tone, detail } = CONTENT[kind];
  const detailKey = kind === 'noPosition' && isLost ? 'unavailable' : detail;
  return (
    <View role="alert">
      <BannerFrame
        colors={{ fill: 'panel', outline: tone, icon: tone, text: 'text' }}
        icon={icon}
        title={t(`traffic.banner.${kind}`)}
        detail={t(`traffic.banner.${detailKey}`)}
        accessory={
          isDismissible &&
          isLost && (
            <IconButton
              label={t('traffic.banner.dismiss')}
              icon="close"
              tone="textSecondary"
              onPress={dismissLossNotice}
            />
          )
        }
      />
    </View>
  );
}
