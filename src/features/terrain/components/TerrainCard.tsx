import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { FittedText } from '../../../shared/components/FittedText';
import { Icon } from '../../../shared/components/Icon';
import { RoundButton } from '../../../shared/components/RoundButton';
import type { ColorName } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/metrics';
import type {
  AvailableTerrain,
  Terrain,
  UnavailableReason,
} from '../hooks/useTerrain';
import { findLowestClearance, type ClearanceLevel } from '../utils/clearance';
import { describeClearance } from '../utils/describeClearance';
import { RANGE_NM } from '../utils/scanTerrain';
import { ProfileChart } from './ProfileChart';

const LEVEL_TONES: Record<ClearanceLevel, ColorName> = {
  warning: 'warning',
  caution: 'caution',
  clear: 'text',
  unknown: 'textSecondary',
};

function TerrainProfile({ profile, mslAltFt }: AvailableTerrain) {
  const { t } = useTranslation();
  const lowest = findLowestClearance(profile, mslAltFt);
  return (
    <>
      <View style={styles.row}>
        <AppText variant="label" tone="textSecondary">
          {t('ahrs.terrain.title')}
        </AppText>
        <FittedText
          variant="caption"
          weight="heavy"
          tone={LEVEL_TONES[lowest?.level ?? 'unknown']}
          isNumeric
          containerStyle={styles.fill}
          style={styles.alignedRight}
        >
          {describeClearance(lowest)}
        </FittedText>
      </View>
      <ProfileChart profile={profile} mslAltFt={mslAltFt} />
      <View aria-hidden style={styles.row}>
        <AppText variant="fixed" tone="textSecondary" style={styles.fill}>
          0
        </AppText>
        <AppText variant="fixed" tone="textSecondary">
          {RANGE_NM / 2}
        </AppText>
        <AppText
          variant="fixed"
          tone="textSecondary"
          style={[styles.fill, styles.alignedRight]}
        >
          {`${RANGE_NM} ${t('common.units.nm')}`}
        </AppText>
      </View>
    </>
  );
}

function UnavailableNotice({ reason }: { reason: UnavailableReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <FittedText weight="heavy">
          {t(`ahrs.terrain.${reason}.title`)}
        </FittedText>
        <AppText variant="caption" tone="textSecondary">
          {t(`ahrs.terrain.${reason}.message`)}
        </AppText>
      </View>
      {reason === 'noRegion' ? (
        <RoundButton
          label={t('ahrs.terrain.download')}
          onPress={() => navigation.navigate('OfflineMaps')}
        >
          <Icon name="download" tone="accent" />
        </RoundButton>
      ) : (
        <Icon
          name="image-filter-hdr-outline"
          tone="textSecondary"
          size="large"
        />
      )}
    </View>
  );
}

interface TerrainCardProps {
  terrain: Terrain;
  /** Must give the card its height. */
  style: StyleProp<ViewStyle>;
}

/** The profile of the terrain ahead, or the reason why there is none. */
export function TerrainCard({ terrain, style }: TerrainCardProps) {
  return (
    <Card style={[styles.card, style]}>
      {terrain.status === 'available' ? (
        <TerrainProfile {...terrain} />
      ) : (
        <UnavailableNotice reason={terrain.status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  alignedRight: { textAlign: 'right' },
});
