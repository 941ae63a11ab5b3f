import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { FittedText } from '../../../shared/components/FittedText';
import { Sheet } from '../../../shared/components/Sheet';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import { useDirectionDisplay } from '../../../store/hooks/useDirectionDisplay';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useTrafficStore, type Target } from '../../../store/trafficStore';
import { useOwnShipReference } from '../hooks/useOwnShipReference';
import { getTargetTone } from '../utils/targetAppearance';
import {
  describeCategory,
  describeEmergency,
  describeStatus,
  joinPhrases,
} from '../utils/targetText';
import { TargetOutlook } from './TargetOutlook';
import { TargetReadouts } from './TargetReadouts';

function TargetIdentity({ target, nowMs }: { target: Target; nowMs: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = describeStatus(target);
  const emergency = describeEmergency(target);
  const seconds = Math.floor((nowMs - target.lastSeen) / MS_PER_SECOND);
  return (
    <>
      <View style={styles.nameRow}>
        <AppText role="heading" variant="value">
          {target.label}
        </AppText>
        {status && (
          <Badge text={status} color={colors[getTargetTone(target)]} />
        )}
        {emergency && <Badge text={emergency} color={colors.warning} />}
      </View>
      <FittedText variant="caption" tone="textSecondary" isNumeric>
        {joinPhrases(
          describeCategory(target),
          target.icaoHex,
          t('traffic.sheet.age', { seconds }),
        )}
      </FittedText>
    </>
  );
}

interface TargetSheetProps {
  icaoHex: string;
  onClose(): void;
}

export function TargetSheet({ icaoHex, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const directions = useDirectionDisplay();
  const { isAltitudeApproximate } = useOwnShipReference();
  const publishedAt = useFocusedStore(
    useTrafficStore,
    state => state.publishedAt,
  );
  const target = useFocusedStore(useTrafficStore, state =>
    state.targets.find(candidate => candidate.icaoHex === icaoHex),
  );

  if (!target) {
    return (
      <Sheet
        header={
          <AppText role="heading" variant="title">
            {t('traffic.sheet.lostTitle')}
          </AppText>
        }
        onClose={onClose}
      >
        <AppText tone="textSecondary">{t('traffic.sheet.lostMessage')}</AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      header={<TargetIdentity target={target} nowMs={publishedAt} />}
      onClose={onClose}
    >
      <TargetReadouts
        target={target}
        directions={directions}
        isAltitudeApproximate={isAltitudeApproximate}
      />
      <TargetOutlook
        target={target}
        isAltitudeApproximate={isAltitudeApproximate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
