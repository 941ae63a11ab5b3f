import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../shared/components/Screen';
import { SettingsButton } from '../../../shared/components/SettingsButton';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';
import {
  useCalculatorStore,
  type CalculatorName,
} from '../../../store/calculatorStore';
import { CalculatorForm } from '../components/CalculatorForm';
import { ScrollingChips } from '../components/ScrollingChips';
import { CALCULATOR_FACTORIES } from '../utils/calculators';

const CALCULATOR_NAMES = Object.keys(CALCULATOR_FACTORIES) as CalculatorName[];

export function CalculatorScreen() {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const selectedName = useCalculatorStore(state => state.selectedName);
  return (
    <Screen>
      <View style={styles.fill}>
        {/* In landscape the chips replace the title, which leaves room for a field above the keyboard. */}
        {!isLandscape && <TabHeader title={t('calculator.title')} />}
        <View style={styles.chipRow}>
          <View style={styles.fill}>
            <ScrollingChips
              label={t('calculator.choose')}
              choices={CALCULATOR_NAMES.map(value => ({
                value,
                label: t(`calculator.names.${value}`),
              }))}
              value={selectedName}
              onChange={name =>
                useCalculatorStore.setState({ selectedName: name })
              }
            />
          </View>
          {isLandscape && <SettingsButton />}
        </View>
        <CalculatorForm key={selectedName} name={selectedName} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
  },
});
