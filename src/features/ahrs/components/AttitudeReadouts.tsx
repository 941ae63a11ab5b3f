import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../shared/theme/metrics';
import type { TextVariant } from '../../../shared/theme/typography';
import { formatNumber, formatSignedNumber } from '../../../shared/utils/format';
import type { Attitude } from '../../../store/attitudeStore';
import { getOrientation } from '../utils/attitudeFields';
import { FlaggedReadout } from './FlaggedReadout';

interface AttitudeReadoutsProps {
  attitude: Attitude | null;
  variant: TextVariant;
}

export function AttitudeReadouts({ attitude, variant }: AttitudeReadoutsProps) {
  const { t } = useTranslation();
  const { pitchDeg = null, rollDeg = null } =
    getOrientation(attitude) ?? attitude ?? {};
  const gLoad = attitude?.gLoad ?? null;
  const bankDeg = Math.round(Math.abs(rollDeg ?? 0));
  const side = t((rollDeg ?? 0) < 0 ? 'ahrs.left' : 'ahrs.right');
  return (
    <View style={styles.row}>
      <FlaggedReadout
        variant={variant}
        style={styles.cell}
        label={t('ahrs.pitch')}
        value={pitchDeg === null ? null : `${formatSignedNumber(pitchDeg)}°`}
      />
      <FlaggedReadout
        variant={variant}
        style={styles.cell}
        align="center"
        label={t('ahrs.roll')}
        value={rollDeg === null ? null : `${bankDeg}°`}
        unit={bankDeg === 0 ? '' : side}
      />
      <FlaggedReadout
        variant={variant}
        style={styles.cell}
        align="flex-end"
        label={t('ahrs.load')}
        value={gLoad === null ? null : formatNumber(gLoad, 1)}
        unit={t('ahrs.gravity')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  cell: { flex: 1 },
});
