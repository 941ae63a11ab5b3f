import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppDialog } from '../../../shared/components/AppDialog';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { BoundingBox } from '../../../shared/types';
import { estimateSizeBytes } from '../utils/regionArea';
import { formatSize, suggestRegionName } from '../utils/regionText';

const MAX_NAME_LENGTH = 40;

interface RegionNameDialogProps {
  bbox: BoundingBox;
  onSubmit(name: string): void;
  onCancel(): void;
}

export function RegionNameDialog({
  bbox,
  onSubmit,
  onCancel,
}: RegionNameDialogProps) {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => ({ name: suggestRegionName(bbox) }));
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(
      z.object({ name: z.string().trim().min(1, t('offline.form.required')) }),
    ),
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <AppDialog title={t('offline.form.title')} onDismiss={onCancel}>
      <FormTextField
        control={control}
        name="name"
        label={t('offline.form.name')}
        hint={t('offline.form.hint', {
          size: formatSize(estimateSizeBytes(bbox)),
        })}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('offline.form.submit')} onPress={submitForm} />
      <Button label={t('common.cancel')} kind="secondary" onPress={onCancel} />
    </AppDialog>
  );
}
