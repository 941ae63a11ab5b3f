import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import type { Aircraft } from '../../../store/settingsSchema';
import { AircraftFields } from '../../settings/components/AircraftFields';
import { SaveError } from '../../settings/components/SaveError';
import { useSaveSettings } from '../../settings/hooks/useSaveSettings';
import type { AircraftFormValues } from '../../settings/utils/aircraftForm';
import { StepIntroduction } from './StepIntroduction';

/** Saves at once, so that the own-ship filter works while the pilot connects the receiver. */
export function AircraftStep({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<
    AircraftFormValues,
    unknown,
    Aircraft
  >();
  const { status, saveChanges } = useSaveSettings();

  async function saveAircraft(aircraft: Aircraft) {
    if (await saveChanges(aircraft)) {
      onContinue();
    }
  }

  return (
    <ScrollContent
      footer={
        <>
          <SaveError status={status} />
          <Button
            label={t('common.continue')}
            onPress={handleSubmit(saveAircraft)}
          />
        </>
      }
    >
      <StepIntroduction
        title={t('settings.aircraft.title')}
        explanation={t('settings.aircraft.explanation')}
      />
      <AircraftFields />
    </ScrollContent>
  );
}
