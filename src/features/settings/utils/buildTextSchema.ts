import { z } from 'zod';

/** Applies a stored field's rule to typed text, with one message that says what is allowed. */
export function buildTextSchema<Value>(
  convertText: (text: string) => unknown,
  valueSchema: z.ZodType<Value>,
  message: string,
) {
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(convertText(text));
    if (!result.success) {
      context.addIssue(message);
      return z.NEVER;
    }
    return result.data;
  });
}
