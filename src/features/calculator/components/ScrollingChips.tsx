import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '../../../shared/components/ChoiceChip';
import type { Choice } from '../../../shared/components/ChoiceChips';
import { SPACING } from '../../../shared/theme/metrics';

/** How much of the row stays visible before the selected chip. */
const LEADING_WIDTH = 120;

interface ScrollingChipsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice on one line, which scrolls to reveal the neighbours of the selected chip. */
export function ScrollingChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ScrollingChipsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>()).current;

  function revealChip(chipValue: Value, animated: boolean) {
    const x = Math.max(0, (offsetsByValue.get(chipValue) ?? 0) - LEADING_WIDTH);
    scrollRef.current?.scrollTo({ x, animated });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
      onLayout={() => revealChip(value, false)}
    >
      {choices.map(choice => (
        <ChoiceChip
          key={choice.value}
          label={choice.label}
          isSelected={choice.value === value}
          onLayout={({ nativeEvent }) => {
            offsetsByValue.set(choice.value, nativeEvent.layout.x);
            revealChip(value, false);
          }}
          onPress={() => {
            onChange(choice.value);
            revealChip(choice.value, true);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
