import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { listTimeTicks, type ChartScale } from '../utils/chartGeometry';

const LABEL_WIDTH = 56;

export function TimeAxis({ timeScale }: { timeScale: ChartScale }) {
  return (
    <View style={styles.axis}>
      {listTimeTicks(timeScale).map(epochMs => (
        <AppText
          key={epochMs}
          variant="fixed"
          tone="textSecondary"
          isCentered
          style={[styles.label, { left: timeScale(epochMs) - LABEL_WIDTH / 2 }]}
        >
          {formatLocalTime(epochMs, 'minute')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
