import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '../../../shared/components/Readout';
import { SPACING } from '../../../shared/theme/metrics';
import {
  formatDistanceNm,
  formatHoursMinutes,
  formatNumber,
  UNKNOWN_VALUE,
} from '../../../shared/utils/format';
import type { FlightSummary } from '../utils/flight';

export function FlightStatistics({ flight }: { flight: FlightSummary }) {
  const { t } = useTranslation();
  const statistics = [
    ['duration', formatHoursMinutes(flight.durationMs)],
    ['distance', formatDistanceNm(flight.distanceNm), 'nm'],
    ['peakSpeed', formatNumber(flight.peakGsKt), 'kt'],
    ['maxAltitude', formatNumber(flight.maxAltFt), 'ft'],
    ['landings', formatNumber(flight.landingCount)],
    ['aircraft', flight.tailNumber ?? UNKNOWN_VALUE],
  ] as const;
  return (
    <View style={styles.grid}>
      {statistics.map(([name, value, unit]) => (
        <Readout
          key={name}
          label={t(`debrief.statistics.${name}`)}
          value={value}
          unit={unit && t(`common.units.${unit}`)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  cell: { minWidth: '50%' },
});
