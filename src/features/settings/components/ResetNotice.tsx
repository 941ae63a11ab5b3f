import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useSettingsStore } from '../../../store/settingsStore';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SaveError } from './SaveError';

/** Names the stored settings that could not be read. Any successful save removes it. */
export function ResetNotice() {
  const { t } = useTranslation();
  const resetFields = useSettingsStore(state => state.resetFields);
  const { status, saveChanges } = useSaveSettings();
  if (resetFields.length === 0) {
    return null;
  }
  const names = resetFields
    .map(field => t(`settings.fieldNames.${field}`))
    .join(', ');
  return (
    <Notice
      icon="cog-refresh-outline"
      title={t('settings.reset.title')}
      message={t('settings.reset.message', { names })}
    >
      <Button
        label={t('settings.reset.confirm')}
        kind="secondary"
        onPress={() => saveChanges({})}
      />
      <SaveError status={status} />
    </Notice>
  );
}
