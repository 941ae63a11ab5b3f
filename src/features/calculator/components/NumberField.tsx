import { useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { TextField } from '../../../shared/components/TextField';
import { SPACING } from '../../../shared/theme/metrics';
import { toggleUnit, type FieldTexts } from '../../../store/calculatorStore';
import type { FieldValues } from '../utils/calculator';
import { describeFractionalMinutes } from '../utils/duration';
import type { Field } from '../utils/fieldSchema';
import { FieldKey } from './FieldKey';

const MAX_TEXT_LENGTH = 12;
/** Text on the way to a valid value, such as "-" or "1:3". */
const UNFINISHED_TEXT = /^-?[.,]?$|:\d?$/;

function toggleSign(text: string): string {
  const unsigned = text.replace(/^\s*[-−–+]?/, '');
  return /^\s*[-−–]/.test(text) ? unsigned : `-${unsigned}`;
}

interface NumberFieldProps {
  control: Control<FieldTexts, unknown, FieldValues<string>>;
  name: string;
  field: Field;
}

/** The decimal pad has no minus sign or colon on iOS, so a field that takes one has its own key. */
export function NumberField({ control, name, field }: NumberFieldProps) {
  const { t } = useTranslation();
  const { field: input, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { label, unitChoice } = field;
  const hasSignKey = field.min < 0;
  const hasColonKey = field.format === 'duration';
  const hasKey = hasSignKey || hasColonKey || unitChoice !== undefined;
  const isClockText = hasColonKey && input.value.includes(':');
  const unit = isClockText ? t('calculator.units.hoursMinutes') : field.unit;
  const isUnfinished = isFocused && UNFINISHED_TEXT.test(input.value);

  function replaceText(text: string) {
    input.onChange(text);
    inputRef.current?.focus();
  }

  const accessory = (
    <View style={[styles.accessory, hasKey && styles.keys]}>
      {unitChoice ? (
        <FieldKey
          label={t('calculator.keys.unit', { field: label, unit })}
          text={unit ?? ''}
          onPress={() => toggleUnit(unitChoice)}
        />
      ) : (
        <AppText
          variant="caption"
          weight="bold"
          tone="textSecondary"
          style={hasKey && styles.unitBeforeKey}
        >
          {unit}
        </AppText>
      )}
      {hasSignKey && (
        <FieldKey
          label={t('calculator.keys.sign', { field: label })}
          text="±"
          isSymbol
          onPress={() => replaceText(toggleSign(input.value))}
        />
      )}
      {hasColonKey && (
        <FieldKey
          label={t('calculator.keys.colon', { field: label })}
          text=":"
          isSymbol
          onPress={() => replaceText(`${input.value.trim()}:`)}
        />
      )}
    </View>
  );

  return (
    <TextField
      ref={inputRef}
      label={label}
      placeholder={field.placeholder}
      hint={hasColonKey ? describeFractionalMinutes(input.value) : undefined}
      keyboardType={field.format === 'integer' ? 'number-pad' : 'decimal-pad'}
      maxLength={MAX_TEXT_LENGTH}
      isProminent
      value={input.value}
      errorMessage={isUnfinished ? undefined : fieldState.error?.message}
      accessory={accessory}
      containerStyle={hasKey ? styles.fullRow : styles.halfRow}
      onChangeText={input.onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const styles = StyleSheet.create({
  fullRow: { flexBasis: '100%' },
  halfRow: { flexBasis: '40%', flexGrow: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Cancels most of the frame's padding.
  keys: { marginRight: 2 - SPACING.md },
  unitBeforeKey: { marginRight: SPACING.xs },
});
