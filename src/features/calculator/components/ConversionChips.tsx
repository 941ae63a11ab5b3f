import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { SPACING } from '../../../shared/theme/metrics';
import {
  useCalculatorStore,
  type Quantity,
} from '../../../store/calculatorStore';
import { UNITS_BY_QUANTITY } from '../utils/conversions';
import { ScrollingChips } from './ScrollingChips';

const QUANTITIES = Object.keys(UNITS_BY_QUANTITY) as Quantity[];

function selectConversion(quantity: Quantity, unitIndex = 0) {
  useCalculatorStore.setState({ conversion: { quantity, unitIndex } });
}

/** The chips wrap where there is room for several lines, and scroll elsewhere. */
export function QuantityChips({ isWrapped }: { isWrapped: boolean }) {
  const { t } = useTranslation();
  const selected = useCalculatorStore(state => state.conversion.quantity);
  const chipProps = {
    label: t('calculator.conversion.quantity'),
    choices: QUANTITIES.map(value => ({
      value,
      label: t(`calculator.conversion.quantities.${value}`),
    })),
    value: selected,
    onChange: (quantity: Quantity) => selectConversion(quantity),
  };
  return isWrapped ? (
    <ChoiceChips {...chipProps} />
  ) : (
    <View style={styles.edgeToEdge}>
      <ScrollingChips {...chipProps} />
    </View>
  );
}

export function UnitChips() {
  const { t } = useTranslation();
  const { quantity, unitIndex } = useCalculatorStore(state => state.conversion);
  return (
    <ChoiceChips
      label={t('calculator.conversion.unit')}
      choices={UNITS_BY_QUANTITY[quantity].map((unit, index) => ({
        value: index,
        label: t(`calculator.units.${unit}`),
      }))}
      value={unitIndex}
      onChange={index => selectConversion(quantity, index)}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACING.lg },
});
