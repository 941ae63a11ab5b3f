import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip } from '../../../shared/components/StatusChip';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { clampNumber } from '../../../shared/utils/math';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useReceiverStore } from '../../../store/receiverStore';
import { LoggingChip } from '../../hud/components/LoggingChip';
import { StatusRow } from '../../hud/components/StatusRow';
import { TerrainCard } from '../../terrain/components/TerrainCard';
import { useTerrain } from '../../terrain/hooks/useTerrain';
import type { ElevationCache } from '../../terrain/services/elevationCache';
import { AlertBanner } from '../../traffic/components/AlertBanner';
import { getBannerHeight } from '../../traffic/components/BannerFrame';
import { useAttitude } from '../hooks/useAttitude';
import { getOrientation } from '../utils/attitudeFields';
import { AttitudeReadouts } from './AttitudeReadouts';
import { DirectionTape } from './DirectionTape';
import { HorizonPanel } from './HorizonPanel';

/** In a shorter window the readouts are smaller, which leaves the height to the horizon. */
const TALL_WINDOW_HEIGHT = 740;
const CARD_HEIGHT = { ratio: 0.14, min: 96, max: 220 };

function HorizonChips({ hasHorizon }: { hasHorizon: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEstimated = useFocusedStore(
    useReceiverStore,
    ({ profile }) => profile.hasInertialSensor === false,
  );
  return (
    <View style={styles.chips}>
      {hasHorizon && isEstimated && (
        <StatusChip text={t('ahrs.estimated')} textTone="caution" />
      )}
      <LoggingChip />
    </View>
  );
}

/** The banner has room of its own in both orientations, so an alert covers and moves no instrument. */
export function Instruments({ cache }: { cache: ElevationCache }) {
  const styles = useStyles();
  const bannerHeight = getBannerHeight(useTheme());
  const { height, isLandscape } = useLayout();
  const attitude = useAttitude();
  const terrain = useTerrain(cache);

  const banner = (
    <AlertBanner
      fallback={<HorizonChips hasHorizon={getOrientation(attitude) !== null} />}
    />
  );
  const cardHeight = clampNumber(
    height * CARD_HEIGHT.ratio,
    CARD_HEIGHT.min,
    CARD_HEIGHT.max,
  );
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {!isLandscape && <StatusRow />}
      <View style={styles.fill}>
        <HorizonPanel
          attitude={attitude}
          terrain={terrain.status === 'available' ? terrain : null}
          topInset={isLandscape ? SPACING.sm : bannerHeight + SPACING.sm}
        />
        <DirectionTape attitude={attitude} />
        {!isLandscape && <View style={styles.floatingBanner}>{banner}</View>}
      </View>
      <View style={isLandscape && styles.sideColumn}>
        {isLandscape && <StatusRow />}
        <View style={[styles.details, isLandscape && styles.fill]}>
          {isLandscape && (
            <View style={{ height: bannerHeight }}>{banner}</View>
          )}
          <AttitudeReadouts
            attitude={attitude}
            variant={height >= TALL_WINDOW_HEIGHT ? 'value' : 'title'}
          />
          <TerrainCard
            terrain={terrain}
            style={isLandscape ? styles.sideCard : { height: cardHeight }}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { width: '47%', maxWidth: 400 },
  details: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
    backgroundColor: colors.background,
  },
  sideCard: { flex: 1, maxHeight: CARD_HEIGHT.max },
  floatingBanner: {
    position: 'absolute',
    top: 6,
    left: SPACING.sm,
    right: SPACING.sm,
  },
  chips: { flexDirection: 'row', gap: SPACING.sm },
}));
