import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { FittedText } from '../../../shared/components/FittedText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useSetting } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useTrafficService } from '../../traffic/hooks/useTrafficService';
import type { RadarNoticeKind } from '../utils/selectRadarNotice';

interface NoticeStyle {
  icon: IconName;
  isFailure?: boolean;
  route: 'ReceiverStatus' | 'Settings' | 'Aircraft' | 'Logbook';
}

const NOTICE_STYLES: Record<RadarNoticeKind, NoticeStyle> = {
  settingsReset: {
    icon: 'cog-refresh-outline',
    isFailure: true,
    route: 'Settings',
  },
  aircraftMismatch: {
    icon: 'airplane-alert',
    isFailure: true,
    route: 'Aircraft',
  },
  logNotSaved: {
    icon: 'content-save-alert-outline',
    isFailure: true,
    route: 'Logbook',
  },
  portUnavailable: {
    icon: 'lan-disconnect',
    isFailure: true,
    route: 'ReceiverStatus',
  },
  noNetwork: { icon: 'wifi-off', route: 'ReceiverStatus' },
  waiting: { icon: 'wifi-sync', route: 'ReceiverStatus' },
  receiverSilent: {
    icon: 'wifi-alert',
    isFailure: true,
    route: 'ReceiverStatus',
  },
  locationOff: { icon: 'map-marker-off-outline', route: 'ReceiverStatus' },
  noFix: { icon: 'satellite-variant', route: 'ReceiverStatus' },
  noneReceived: { icon: 'eye-outline', route: 'ReceiverStatus' },
  noneInRange: { icon: 'eye-outline', route: 'ReceiverStatus' },
  allHidden: { icon: 'filter-outline', route: 'Settings' },
};

/** The height of a notice with two lines of message, at the larger font scale. */
export const NOTICE_HEIGHT = 88;

interface RadarNoticeProps {
  kind: RadarNoticeKind;
  rangeNm: number;
  /** Shows the title alone, on a short screen. */
  isCompact: boolean;
}

/** Says why the display is empty, or what needs the pilot's attention, and opens the screen that helps. */
export function RadarNotice({ kind, rangeNm, isCompact }: RadarNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const traffic = useTrafficService();
  const tailNumber = useSetting('tailNumber');
  const count = useFocusedStore(useTrafficStore, state => state.targets.length);
  const { icon, isFailure, route } = NOTICE_STYLES[kind];
  const title = t(`radar.notice.${kind}.title`, { count, range: rangeNm });
  const message = t(`radar.notice.${kind}.message`, { tailNumber });
  const isDismissible = kind === 'aircraftMismatch';

  function openRoute() {
    if (route === 'Logbook') {
      navigation.navigate('Tabs', { screen: route });
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <Card
      isFlush
      tone={isFailure ? 'caution' : 'border'}
      style={[styles.card, !isCompact && styles.fullHeight]}
    >
      <Touchable
        label={title}
        accessibilityHint={message}
        touchSize="flight"
        style={styles.body}
        onPress={openRoute}
      >
        <Icon
          name={icon}
          tone={isFailure ? 'caution' : 'accent'}
          size={isCompact ? 'medium' : 'large'}
        />
        <View style={styles.text}>
          <FittedText weight="heavy">{title}</FittedText>
          {!isCompact && (
            <AppText
              variant="chip"
              weight="semibold"
              tone="textSecondary"
              numberOfLines={2}
            >
              {message}
            </AppText>
          )}
        </View>
        {!isDismissible && <Icon name="chevron-right" tone="textSecondary" />}
      </Touchable>
      {isDismissible && (
        <IconButton
          label={t('radar.notice.dismiss')}
          icon="close"
          tone="textSecondary"
          touchSize="flight"
          onPress={() => traffic.dismissAircraftMismatch()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  fullHeight: { height: NOTICE_HEIGHT },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});
