import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { StackHeader } from '../../../shared/components/StackHeader';
import { UnsavedChangesGuard } from '../../../shared/components/UnsavedChangesGuard';
import { useSetting } from '../../../store/settingsStore';
import { AircraftFields } from '../components/AircraftFields';
import { SaveError } from '../components/SaveError';
import { SettingsSection } from '../components/SettingsSection';
import { useAircraftForm } from '../hooks/useAircraftForm';
import { useSaveSettings } from '../hooks/useSaveSettings';

/** Switches to a recent aircraft with one tap, or to a new one. */
export function AircraftScreen() {
  const { t } = useTranslation();
  const recentAircraft = useSetting('recentAircraft');
  const { status, saveChanges } = useSaveSettings();
  const form = useAircraftForm();
  const { isDirty } = form.formState;

  return (
    <Screen>
      <StackHeader title={t('settings.aircraft.title')} />
      <ScrollContent
        footer={
          <>
            <SaveError status={status} />
            <Button
              label={t('common.save')}
              disabled={!isDirty}
              onPress={form.handleSubmit(saveChanges)}
            />
          </>
        }
      >
        {recentAircraft.length > 0 && (
          <SettingsSection title={t('settings.aircraft.recent')}>
            <RowGroup>
              {recentAircraft.map(aircraft => (
                <ListRow
                  key={aircraft.tailNumber}
                  icon="airplane"
                  label={aircraft.tailNumber}
                  description={
                    aircraft.icaoHex
                      ? t('settings.aircraft.recentAddress', {
                          icaoHex: aircraft.icaoHex,
                        })
                      : undefined
                  }
                  accessory={
                    <Icon name="swap-horizontal" tone="textSecondary" />
                  }
                  onPress={() => saveChanges(aircraft)}
                />
              ))}
            </RowGroup>
          </SettingsSection>
        )}
        <SettingsSection title={t('settings.aircraft.current')}>
          <FormProvider {...form}>
            <AircraftFields />
          </FormProvider>
        </SettingsSection>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={status === 'saved'} />
    </Screen>
  );
}
