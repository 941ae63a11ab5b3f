import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { FormTextField } from '../../../shared/components/FormTextField';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { UnsavedChangesGuard } from '../../../shared/components/UnsavedChangesGuard';
import { useLayout } from '../../../shared/hooks/useLayout';
import { SPACING } from '../../../shared/theme/metrics';
import { useLogbookService } from '../hooks/useLogbookService';
import type { Flight, FlightEdits } from '../utils/flight';
import {
  buildFlightFormSchema,
  buildFlightFormValues,
} from '../utils/flightForm';
import { formatEndpointPosition } from '../utils/flightText';

export function FlightForm({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const logbook = useLogbookService();
  const { isLandscape } = useLayout();
  const [defaultValues] = useState(() => buildFlightFormValues(flight));
  const [schema] = useState(() => buildFlightFormSchema(defaultValues));
  const [status, setStatus] = useState<'editing' | 'saved' | 'failed'>(
    'editing',
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  async function saveEdits(edits: FlightEdits) {
    try {
      await logbook.editFlight(flight.id, edits);
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <ScrollContent
        footer={
          <>
            {status === 'failed' && (
              <FieldError message={t('logbook.edit.failed')} />
            )}
            <Button
              label={t('common.save')}
              disabled={!isDirty}
              isBusy={isSubmitting}
              onPress={handleSubmit(saveEdits)}
            />
          </>
        }
      >
        <View style={isLandscape ? styles.row : styles.stack}>
          {(['dep', 'arr'] as const).map(endpoint => (
            <FormTextField
              key={endpoint}
              control={control}
              name={`${endpoint}Label`}
              label={t(`logbook.endpoint.${endpoint}`)}
              placeholder={t('logbook.edit.labelPlaceholder')}
              hint={formatEndpointPosition(flight, endpoint)}
              isProminent
              containerStyle={isLandscape ? styles.column : undefined}
            />
          ))}
        </View>
        <View style={styles.row}>
          <FormTextField
            control={control}
            name="tailNumber"
            label={t('logbook.edit.tailNumber')}
            autoCapitalize="characters"
            isProminent
            containerStyle={styles.column}
          />
          <FormTextField
            control={control}
            name="landingCount"
            label={t('logbook.edit.landings')}
            inputMode="numeric"
            isProminent
            containerStyle={styles.column}
          />
        </View>
        <FormTextField
          control={control}
          name="notes"
          label={t('logbook.edit.notes')}
          placeholder={t('logbook.edit.notesPlaceholder')}
          autoCorrect
          multiline
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={status === 'saved'} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
});
