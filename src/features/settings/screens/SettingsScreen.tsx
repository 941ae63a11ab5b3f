import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { StackHeader } from '../../../shared/components/StackHeader';
import { UnsavedChangesGuard } from '../../../shared/components/UnsavedChangesGuard';
import { useSettingsStore } from '../../../store/settingsStore';
import { BackupSection } from '../../backup/components/BackupSection';
import { AircraftFields } from '../components/AircraftFields';
import { AlertSections } from '../components/AlertSections';
import { DisplaySection } from '../components/DisplaySection';
import { LinksSection } from '../components/LinksSection';
import { ResetNotice } from '../components/ResetNotice';
import { SaveError } from '../components/SaveError';
import { SettingsSection } from '../components/SettingsSection';
import { useSaveSettings } from '../hooks/useSaveSettings';
import {
  buildSettingsFormValues,
  settingsFormSchema,
} from '../utils/settingsForm';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore(state => state.settings);
  const { status, saveChanges } = useSaveSettings();
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    // Importing a backup changes the settings while this screen is open; typed values stay.
    values: useMemo(() => buildSettingsFormValues(settings), [settings]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <Screen>
      <StackHeader title={t('common.settings')} />
      <FormProvider {...form}>
        <ScrollContent
          footer={
            <>
              {hasErrors && <FieldError message={t('settings.blocked')} />}
              <SaveError status={status} />
              <Button
                label={t('common.save')}
                disabled={hasErrors || !isDirty}
                isBusy={isSubmitting}
                onPress={form.handleSubmit(saveChanges)}
              />
            </>
          }
        >
          <ResetNotice />
          <SettingsSection title={t('settings.aircraft.heading')}>
            <AircraftFields />
          </SettingsSection>
          <AlertSections />
          <DisplaySection />
          <SettingsSection title={t('settings.backup.heading')}>
            <BackupSection />
            <AppText variant="caption" tone="textSecondary">
              {t('settings.backup.hint')}
            </AppText>
          </SettingsSection>
          <LinksSection />
        </ScrollContent>
      </FormProvider>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={status === 'saved'} />
    </Screen>
  );
}
