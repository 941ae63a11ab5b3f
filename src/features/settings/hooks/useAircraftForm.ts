import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getSettings } from '../../../store/settingsStore';
import {
  aircraftFormSchema,
  buildAircraftFormValues,
} from '../utils/aircraftForm';

export function useAircraftForm() {
  return useForm({
    resolver: zodResolver(aircraftFormSchema),
    defaultValues: buildAircraftFormValues(getSettings()),
    mode: 'onTouched',
  });
}
