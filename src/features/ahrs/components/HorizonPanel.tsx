import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import type { Attitude } from '../../../store/attitudeStore';
import type { AvailableTerrain } from '../../terrain/hooks/useTerrain';
import { MuteButton } from '../../traffic/components/MuteButton';
import { getOrientation } from '../utils/attitudeFields';
import { computeHorizonGeometry } from '../utils/horizonGeometry';
import { Horizon } from './Horizon';
import { HorizonFailure } from './HorizonFailure';
import { SideReadouts } from './SideReadouts';
import { SlipIndicator } from './SlipIndicator';

interface HorizonPanelProps {
  attitude: Attitude | null;
  terrain: AvailableTerrain | null;
  /** The height at the top that holds no instrument. */
  topInset: number;
}

export function HorizonPanel({
  attitude,
  terrain,
  topInset,
}: HorizonPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ElevationSampler } = usePlatform().map;
  const [size, onLayout] = useMeasuredSize();
  const geometry = useMemo(
    () => size && computeHorizonGeometry(size.width, size.height, topInset),
    [size, topInset],
  );

  return (
    <View style={styles.panel} onLayout={onLayout}>
      {geometry && (
        <>
          {terrain && <ElevationSampler center={terrain.origin} />}
          {getOrientation(attitude) ? (
            <Horizon geometry={geometry} terrain={terrain} />
          ) : (
            <HorizonFailure
              geometry={geometry}
              hasOtherFields={attitude !== null}
            />
          )}
          {attitude && (
            <>
              <SideReadouts
                geometry={geometry}
                pressureAltFt={attitude.pressureAltFt}
              />
              <SlipIndicator isValid={attitude.slipDeg !== null} />
            </>
          )}
        </>
      )}
      {terrain && (
        <View style={styles.credit}>
          <AppText variant="fixed" weight="semibold" tone="textSecondary">
            {t('ahrs.terrain.credit')}
          </AppText>
        </View>
      )}
      <View style={styles.mute}>
        <MuteButton />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ palette }) => ({
  panel: { flex: 1, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADII.full,
    backgroundColor: HORIZON_COLORS[palette].readout,
  },
  mute: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
