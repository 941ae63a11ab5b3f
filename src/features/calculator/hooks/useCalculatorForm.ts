import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import {
  saveFieldTexts,
  useCalculatorStore,
  type CalculatorName,
} from '../../../store/calculatorStore';
import type { Calculator } from '../utils/calculator';

/** The form of `calculator`, resumed from the store. Mount it anew when `name` changes. */
export function useCalculatorForm(
  name: CalculatorName,
  calculator: Calculator,
) {
  const { control, getValues, reset, trigger, watch } = useForm({
    resolver: zodResolver(calculator.schema),
    defaultValues:
      useCalculatorStore.getState().textsByName[name] ?? calculator.blankTexts,
  });
  const texts = watch();
  const serializedTexts = JSON.stringify(texts);

  // The whole form is validated, because a change of unit or of one field can affect another field.
  useEffect(() => {
    saveFieldTexts(name, getValues());
    void trigger();
  }, [name, calculator, serializedTexts, getValues, trigger]);

  return {
    control,
    solution: calculator.solveTexts(texts),
    isBlank: Object.values(texts).every(text => text === ''),
    clearForm: () => reset(calculator.blankTexts),
  };
}
