import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '../../../shared/components/Readout';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import {
  formatDistanceNm,
  formatNumber,
  formatSignedNumber,
} from '../../../shared/utils/format';
import { roundToStep } from '../../../shared/utils/math';
import type { DirectionDisplay } from '../../../store/hooks/useDirectionDisplay';
import type { Target } from '../../../store/trafficStore';
import { getApproximationPrefix } from '../utils/targetText';

/** The width that three columns of the large numerals need, at font scale 1. */
const LARGE_NUMERALS_WIDTH = 280;

interface TargetReadoutsProps {
  target: Target;
  directions: DirectionDisplay;
  isAltitudeApproximate: boolean;
}

function formatRounded(value: number | null, step: number): string {
  return formatSignedNumber(value === null ? null : roundToStep(value, step));
}

export function TargetReadouts({
  target,
  directions,
  isAltitudeApproximate,
}: TargetReadoutsProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const { formatDirection, referenceLetter } = directions;
  const variant =
    size && size.width < LARGE_NUMERALS_WIDTH * fontScale ? 'title' : 'value';
  const prefix = getApproximationPrefix(
    isAltitudeApproximate && target.relAltFt !== null,
  );

  return (
    <View style={styles.columns} onLayout={onLayout}>
      <View style={styles.column}>
        <Readout
          variant={variant}
          label={t('traffic.sheet.distance')}
          value={formatDistanceNm(target.distanceNm)}
          unit={t('common.units.nm')}
        />
        <Readout
          variant={variant}
          label={t('traffic.sheet.speed')}
          value={formatNumber(target.gsKt)}
          unit={t('common.units.kt')}
        />
      </View>
      <View style={styles.column}>
        <Readout
          variant={variant}
          label={t('traffic.sheet.bearing')}
          value={formatDirection(target.bearingDeg)}
          unit={referenceLetter}
        />
        <Readout
          variant={variant}
          label={t('traffic.sheet.track')}
          value={formatDirection(target.trackDeg)}
          unit={referenceLetter}
        />
      </View>
      <View style={styles.column}>
        <Readout
          variant={variant}
          label={t('traffic.sheet.relativeAltitude')}
          value={prefix + formatRounded(target.relAltFt, 25)}
          unit={t('common.units.ft')}
        />
        <Readout
          variant={variant}
          label={t('traffic.sheet.verticalSpeed')}
          value={formatRounded(target.vsFpm, 100)}
          unit={t('common.units.fpm')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flexGrow: 1, gap: SPACING.sm },
});
