import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../shared/components/FormTextField';
import { Icon } from '../../../shared/components/Icon';
import {
  normalizeIdentifier,
  tailNumberSchema,
} from '../../../store/settingsSchema';
import { getSettings } from '../../../store/settingsStore';
import type { AircraftFormValues } from '../utils/aircraftForm';

/** The tail number and ICAO address of the surrounding `FormProvider`. */
export function AircraftFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue, getFieldState } =
    useFormContext<AircraftFormValues>();
  const tailNumber = useWatch({ control, name: 'tailNumber' });

  // The saved address belongs to the saved tail number. Left beside another
  // one, it would hide that other aircraft and let own-ship raise alerts.
  function changeTailNumber(text: string) {
    const saved = getSettings();
    const isSavedAircraft = normalizeIdentifier(text) === saved.tailNumber;
    const addressText = getValues('icaoHex');
    if (
      !isSavedAircraft &&
      addressText === saved.icaoHex &&
      !getFieldState('icaoHex').isTouched
    ) {
      setValue('icaoHex', '');
    } else if (isSavedAircraft && addressText === '') {
      setValue('icaoHex', saved.icaoHex ?? '');
    }
    setValue('tailNumber', text, {
      shouldDirty: true,
      shouldValidate: getFieldState('tailNumber').invalid,
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="tailNumber"
        label={t('settings.aircraft.tailNumber')}
        placeholder={t('settings.aircraft.tailNumberPlaceholder')}
        autoCapitalize="characters"
        isProminent
        accessory={
          tailNumberSchema.safeParse(tailNumber).success && (
            <Icon name="check-circle" tone="success" />
          )
        }
        onChangeText={changeTailNumber}
      />
      <FormTextField
        control={control}
        name="icaoHex"
        label={t('settings.aircraft.icaoHex')}
        placeholder={t('settings.aircraft.icaoHexPlaceholder')}
        hint={t('settings.aircraft.icaoHexHint')}
        autoCapitalize="characters"
        isProminent
      />
    </>
  );
}
