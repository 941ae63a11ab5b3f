import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { SPACING } from '../../../shared/theme/metrics';
import { findMissingElement, type Conditions } from '../utils/conditions';
import type { Observation } from '../utils/decodeMetar';
import {
  formatAirData,
  formatCeiling,
  formatPhenomena,
  formatVisibility,
  formatWind,
} from '../utils/formatConditions';

interface ConditionReadoutsProps {
  conditions: Conditions | Observation;
}

export function ConditionReadouts({ conditions }: ConditionReadoutsProps) {
  const { t } = useTranslation();
  const phenomena = formatPhenomena(conditions);
  const airData = 'temperatureC' in conditions ? formatAirData(conditions) : '';
  const missingElement = findMissingElement(conditions);
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <Readout
          variant="body"
          label={t('weather.wind.label')}
          value={formatWind(conditions.wind)}
          style={styles.wind}
        />
        <Readout
          variant="body"
          label={t('weather.visibility.label')}
          value={formatVisibility(conditions.visibility)}
          style={styles.visibility}
        />
        <Readout
          variant="body"
          label={t('weather.ceiling.label')}
          value={formatCeiling(conditions.ceilingFt)}
          style={styles.ceiling}
        />
      </View>
      {missingElement !== null && (
        <AppText variant="caption" tone="caution">
          {t(`weather.${missingElement}.missing`)}
        </AppText>
      )}
      {phenomena !== '' && <AppText weight="bold">{phenomena}</AppText>}
      {airData !== '' && <AppText variant="caption">{airData}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // The minimum widths align the columns of neighbouring cards.
  wind: { minWidth: '38%' },
  visibility: { minWidth: '22%' },
  ceiling: { minWidth: '25%' },
});
