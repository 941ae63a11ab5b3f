import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

/** A card of short statements, each with an icon. */
export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, title, text }) => (
        <View key={title} style={styles.row}>
          <Icon name={icon} tone="accent" />
          <View style={styles.text}>
            <AppText weight="heavy">{title}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
