import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';
import {
  useCalculatorStore,
  type CalculatorName,
} from '../../../store/calculatorStore';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { CALCULATOR_FACTORIES } from '../utils/calculators';
import { QuantityChips, UnitChips } from './ConversionChips';
import { NumberField } from './NumberField';
import { PinnedResult } from './PinnedResult';
import { ResultCard } from './ResultCard';

const PHONE_DRAWING_HEIGHT = 76;
const TABLET_DRAWING_HEIGHT = 220;
/** Their answers have at most four characters, which fit a phone in large type. */
const SHORT_ANSWER_NAMES: CalculatorName[] = ['wind', 'crosswind', 'airspeed'];

export function CalculatorForm({ name }: { name: CalculatorName }) {
  const { t } = useTranslation();
  const { isLandscape, isWide } = useLayout();
  const units = useCalculatorStore(state => state.units);
  const conversion = useCalculatorStore(state => state.conversion);
  const calculator = useMemo(
    () => CALCULATOR_FACTORIES[name]({ units, conversion }),
    [name, units, conversion],
  );
  const { control, solution, isBlank, clearForm } = useCalculatorForm(
    name,
    calculator,
  );
  const hasColumns = isLandscape && isWide;
  const isPortraitTablet = !isLandscape && isWide;
  const drawingHeight = isPortraitTablet
    ? TABLET_DRAWING_HEIGHT
    : PHONE_DRAWING_HEIGHT;

  return (
    <>
      <ScrollContent>
        {name === 'conversion' && (
          <QuantityChips isWrapped={isPortraitTablet} />
        )}
        <View style={[styles.stack, hasColumns && styles.columns]}>
          <View style={hasColumns && styles.column}>
            <ResultCard
              solution={solution}
              drawingHeight={name === 'wind' ? drawingHeight : null}
              hasLargeAnswers={
                isPortraitTablet ||
                (!isLandscape && SHORT_ANSWER_NAMES.includes(name))
              }
            />
          </View>
          <View style={[styles.stack, hasColumns && styles.column]}>
            <View style={styles.fields}>
              {Object.entries(calculator.fields).map(([fieldName, field]) => (
                <NumberField
                  key={fieldName}
                  control={control}
                  name={fieldName}
                  field={field}
                />
              ))}
            </View>
            {name === 'conversion' && <UnitChips />}
            <Button
              kind="secondary"
              label={t('calculator.clear')}
              disabled={isBlank}
              onPress={clearForm}
            />
          </View>
        </View>
      </ScrollContent>
      <PinnedResult solution={solution} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
