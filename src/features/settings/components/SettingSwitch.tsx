import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../shared/components/SwitchRow';
import type { SettingsFormValues } from '../utils/settingsForm';

export function SettingSwitch({
  name,
}: {
  name: FieldPathByValue<SettingsFormValues, boolean>;
}) {
  const { t } = useTranslation();
  const { field } = useController<SettingsFormValues, typeof name>({ name });
  return (
    <SwitchRow
      label={t(`settings.switches.${name}.label`)}
      description={t(`settings.switches.${name}.description`)}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
