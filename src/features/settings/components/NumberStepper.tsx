import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { BareTextInput } from '../../../shared/components/BareTextInput';
import { FieldError } from '../../../shared/components/FieldError';
import { IconButton } from '../../../shared/components/IconButton';
import { createStyles } from '../../../shared/theme/createStyles';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import {
  NUMBER_FIELDS,
  stepFieldText,
  type NumberField,
  type SettingsFormValues,
} from '../utils/settingsForm';

interface NumberStepperProps {
  name: NumberField;
  label: string;
  /** Names the value on its own, for a screen reader. */
  fullLabel: string;
}

/** A number that can be stepped or typed. */
export function NumberStepper({ name, label, fullLabel }: NumberStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, trigger } = useFormContext<SettingsFormValues>();
  const { field, fieldState } = useController({ control, name });

  function changeText(text: string) {
    field.onChange(text);
    // A caution value decides whether the warning value is valid, so all fields are checked.
    void trigger();
  }

  function renderButton(direction: 1 | -1) {
    return (
      <IconButton
        label={t(`settings.number.${direction > 0 ? 'increase' : 'decrease'}`, {
          name: fullLabel,
        })}
        icon={direction > 0 ? 'plus' : 'minus'}
        tone="accent"
        style={styles.button}
        onPress={() => changeText(stepFieldText(name, field.value, direction))}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={styles.stepper}>
          {renderButton(-1)}
          <View style={styles.value}>
            <BareTextInput
              label={fullLabel}
              value={field.value}
              keyboardType="decimal-pad"
              selectTextOnFocus
              style={[styles.input, fieldState.invalid && styles.invalid]}
              onChangeText={changeText}
            />
            <AppText variant="chip" tone="textSecondary" style={styles.unit}>
              {t(`common.units.${NUMBER_FIELDS[name].unit}`)}
            </AppText>
          </View>
          {renderButton(1)}
        </View>
      </View>
      {fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, typography, fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  // Beside the stepper the label takes the spare width; on a line of its own the stepper does.
  label: { minWidth: 68 * fontScale, flexGrow: 100 },
  stepper: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
  },
  button: { borderRadius: RADII.field, backgroundColor: colors.raised },
  value: {
    width: 56 * fontScale + 40,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    textAlign: 'right',
  },
  invalid: { color: colors.warning },
  unit: { width: 38, paddingLeft: SPACING.xs, paddingTop: SPACING.xs },
}));
