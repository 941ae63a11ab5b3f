import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import {
  ChoiceChips,
  type Choice,
} from '../../../shared/components/ChoiceChips';
import { SPACING } from '../../../shared/theme/metrics';
import type { SettingsFormValues } from '../utils/settingsForm';

type ChoiceField =
  | 'palette'
  | 'fontScale'
  | 'directionReference'
  | 'trafficFilter';

interface SettingChoiceProps<Name extends ChoiceField> {
  name: Name;
  label: string;
  choices: Choice<SettingsFormValues[Name]>[];
}

export function SettingChoice<Name extends ChoiceField>({
  name,
  label,
  choices,
}: SettingChoiceProps<Name>) {
  const { field } = useController<SettingsFormValues, ChoiceField>({ name });
  return (
    <View style={styles.row}>
      <AppText weight="bold">{label}</AppText>
      <ChoiceChips
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
