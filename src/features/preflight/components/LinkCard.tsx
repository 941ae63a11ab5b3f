import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Readout } from '../../../shared/components/Readout';
import type { ColorName } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/metrics';
import { formatNumber } from '../../../shared/utils/format';
import type { LinkActivity } from '../../../store/receiverStore';
import { useReceiverService } from '../../receiver/hooks/useReceiverService';
import type { LinkDiagnosis } from '../utils/diagnoseLink';

/** `ready` is a working link with no failed check. */
type LinkSummary = LinkDiagnosis | 'ready';

const APPEARANCES: Record<LinkSummary, { icon: IconName; tone: ColorName }> = {
  ready: { icon: 'check-decagram', tone: 'success' },
  working: { icon: 'wifi-check', tone: 'accent' },
  listening: { icon: 'wifi-sync', tone: 'accent' },
  disconnected: { icon: 'wifi-off', tone: 'warning' },
  stale: { icon: 'wifi-alert', tone: 'caution' },
  noHeartbeat: { icon: 'wifi-alert', tone: 'caution' },
  heartbeatsOnly: { icon: 'pulse', tone: 'caution' },
  corrupt: { icon: 'wifi-alert', tone: 'caution' },
  encrypted: { icon: 'lock-outline', tone: 'warning' },
  unreadable: { icon: 'help-network-outline', tone: 'warning' },
  portUnavailable: { icon: 'lan-disconnect', tone: 'warning' },
};

interface LinkCardProps {
  summary: LinkSummary;
  deviceName: string | null;
  activity: LinkActivity;
}

export function LinkCard({ summary, deviceName, activity }: LinkCardProps) {
  const { t } = useTranslation();
  const receiver = useReceiverService();
  const { icon, tone } = APPEARANCES[summary];
  // `activity` covers the last 10 s, so it outlasts a lost link.
  const hasActivity =
    activity.datagramCount > 0 &&
    summary !== 'stale' &&
    summary !== 'disconnected';
  return (
    <Card tone={tone}>
      <View style={styles.heading}>
        <Icon name={icon} tone={tone} size="large" />
        <View style={styles.column}>
          <AppText aria-live="polite" variant="title" tone={tone}>
            {t(`receiver.link.${summary}.title`)}
          </AppText>
          {deviceName !== null && <AppText weight="bold">{deviceName}</AppText>}
        </View>
      </View>
      <AppText variant="caption" tone="textSecondary">
        {t(`receiver.link.${summary}.advice`)}
      </AppText>
      {summary === 'portUnavailable' && (
        <Button
          kind="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={receiver.restartSocket}
        />
      )}
      {hasActivity && (
        <>
          <Divider />
          <View style={styles.readouts}>
            <Readout
              label={t('receiver.readouts.rate')}
              value={formatNumber(activity.framesPerSecond)}
              unit={t('receiver.readouts.perSecond')}
              style={styles.column}
            />
            <Readout
              label={t('receiver.readouts.badFrames')}
              value={formatNumber(activity.rejectedFrameCount)}
              unit={t('receiver.readouts.window')}
              tone={summary === 'corrupt' ? 'caution' : 'text'}
              style={styles.column}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  readouts: { flexDirection: 'row' },
  column: { flex: 1 },
});
