import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText } from '../../../shared/components/FittedText';
import { createStyles } from '../../../shared/theme/createStyles';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { LoggingChip } from '../../hud/components/LoggingChip';
import { AlertBanner } from '../../traffic/components/AlertBanner';
import { getBannerHeight } from '../../traffic/components/BannerFrame';
import { joinPhrases } from '../../traffic/utils/targetText';

function QuietSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const receivedCount = useFocusedStore(
    useTrafficStore,
    state => state.targets.length,
  );
  const hiddenCount = useFocusedStore(
    useTrafficStore,
    state => state.targets.length - state.displayedTargets.length,
  );
  return (
    <View style={styles.summary}>
      <LoggingChip />
      <FittedText
        variant="chip"
        tone="textSecondary"
        isNumeric
        containerStyle={styles.counts}
        style={styles.countText}
      >
        {joinPhrases(
          t('radar.summary.received', { count: receivedCount }),
          hiddenCount > 0
            ? t('radar.summary.hidden', { count: hiddenCount })
            : null,
        )}
      </FittedText>
    </View>
  );
}

function Slot() {
  return (
    <View style={useStyles().slot}>
      <AlertBanner fallback={<QuietSummary />} />
    </View>
  );
}

/** Always as high as a banner, so that an alert never moves or covers the display. */
export const BannerSlot = memo(Slot);

const useStyles = createStyles(theme => ({
  slot: { height: getBannerHeight(theme), marginHorizontal: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  counts: { flex: 1, paddingRight: SPACING.xs },
  countText: { textAlign: 'right' },
}));
