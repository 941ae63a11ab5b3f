import { View } from 'react-native';

import { i18n } from '../../../i18n';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { createStyles } from '../../../shared/theme/createStyles';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import type { Target } from '../../../store/trafficStore';
import { getTargetTone } from '../utils/targetAppearance';
import { describeDistance, describeHeight } from '../utils/targetText';

const MAX_SECONDS_SHOWN = 120;

function describeTime(timeSec: number): string {
  return timeSec < MAX_SECONDS_SHOWN
    ? i18n.t('traffic.sheet.seconds', { seconds: Math.round(timeSec) })
    : i18n.t('traffic.sheet.minutes', { minutes: Math.round(timeSec / 60) });
}

function describeOutlook(target: Target, isApproximate: boolean): string {
  if (target.stale) {
    return i18n.t('traffic.sheet.stale');
  }
  if (target.kind === 'shadow' || target.kind === 'bearingless') {
    return i18n.t(`traffic.sheet.${target.kind}`);
  }
  if (!target.closestApproach) {
    return i18n.t('traffic.sheet.noPrediction');
  }
  const { timeSec, distanceNm, relAltFt } = target.closestApproach;
  return i18n.t('traffic.sheet.closest', {
    time: describeTime(timeSec),
    distance: describeDistance(distanceNm),
    height: describeHeight(relAltFt, isApproximate),
  });
}

interface TargetOutlookProps {
  target: Target;
  isAltitudeApproximate: boolean;
}

/** The closest approach, or why there is none. */
export function TargetOutlook({
  target,
  isAltitudeApproximate,
}: TargetOutlookProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Icon
        name={target.closestApproach ? 'call-merge' : 'information-outline'}
        tone={getTargetTone(target)}
      />
      <AppText variant="caption" weight="bold" isNumeric style={styles.text}>
        {describeOutlook(target, isAltitudeApproximate)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
}));
