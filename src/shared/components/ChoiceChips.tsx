import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ChoiceChip } from './ChoiceChip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice, as a row of chips that wraps. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map(choice => (
        <ChoiceChip
          key={choice.value}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
