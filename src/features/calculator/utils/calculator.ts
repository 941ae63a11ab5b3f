import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { FieldTexts } from '../../../store/calculatorStore';
import { buildFieldSchema, type Field } from './fieldSchema';
import type { WindTriangle } from './wind';

/** A blank field is null. */
export type FieldValues<Name extends string> = Record<Name, number | null>;

export interface Answer {
  label: string;
  value: string;
  unit?: string;
}

export interface WindDiagram extends WindTriangle {
  courseDeg: number;
  trueAirspeedKt: number;
  windSpeedKt: number;
}

/** What the result card shows. With values missing, `note` says what to enter. */
export interface Solution {
  answers: Answer[];
  note: string;
  /** The note reports an impossible or unsafe result. */
  isWarning?: boolean;
  diagram?: WindDiagram;
}

interface CalculatorDefinition<Name extends string> {
  /** In the order of the form. */
  fields: Record<Name, Field>;
  /** Checks the valid fields against one another. */
  findConflict?(
    values: FieldValues<Name>,
  ): { name: Name; message: string } | null;
  solveValues(values: FieldValues<Name>): Solution;
}

export interface Calculator {
  fields: Record<string, Field>;
  schema: z.ZodType<FieldValues<string>, FieldTexts>;
  blankTexts: FieldTexts;
  /** While any text is invalid, the solution has no values. */
  solveTexts(texts: FieldTexts): Solution;
}

export function createCalculator<Name extends string>(
  definition: CalculatorDefinition<Name>,
): Calculator {
  const { fields, findConflict, solveValues }: CalculatorDefinition<string> =
    definition;
  const mapFields = <Value>(mapField: (field: Field) => Value) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, mapField(field)]),
    ) as Record<string, Value>;

  const schema = z
    .object(mapFields(buildFieldSchema))
    .superRefine((values, context) => {
      const conflict = findConflict?.(values);
      if (conflict) {
        const { name, message } = conflict;
        context.addIssue({ code: 'custom', path: [name], message });
      }
    });

  return {
    fields,
    schema,
    blankTexts: mapFields(() => ''),
    solveTexts(texts) {
      const { data: values } = schema.safeParse(texts);
      return values
        ? solveValues(values)
        : {
            answers: solveValues(mapFields(() => null)).answers,
            note: i18n.t('calculator.errors.invalid'),
          };
    },
  };
}
