import type { z } from 'zod';

import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import { createFieldError, type BackupLocation } from './backupErrors';

const MAX_QUOTED_LENGTH = 40;
const TYPE_NAMES = ['array', 'boolean', 'int', 'number', 'string'] as const;

function describeType(typeName: string): string {
  const key = TYPE_NAMES.find(name => name === typeName) ?? 'object';
  return i18n.t(`backup.invalid.types.${key}`);
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') {
    const isLong = value.length > MAX_QUOTED_LENGTH;
    return JSON.stringify(
      isLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
    );
  }
  return typeof value === 'object' && value !== null
    ? describeType(Array.isArray(value) ? 'array' : 'object')
    : String(value);
}

function describeExcess(origin: string, maximum: number, actual: string) {
  const limit = formatNumber(maximum);
  if (origin === 'array') {
    return i18n.t('backup.invalid.tooManyItems', { limit });
  }
  return origin === 'string'
    ? i18n.t('backup.invalid.tooLong', { limit })
    : i18n.t('backup.invalid.tooLarge', { limit, actual });
}

function describeProblem(issue: z.core.$ZodIssue, value: unknown): string {
  if (value === undefined) {
    return i18n.t('backup.invalid.missing');
  }
  const actual = describeValue(value);
  switch (issue.code) {
    case 'invalid_type':
      return i18n.t('backup.invalid.wrongType', {
        expected: describeType(issue.expected),
        actual,
      });
    case 'invalid_value':
      return i18n.t('backup.invalid.wrongType', {
        expected: issue.values
          .map(describeValue)
          .join(i18n.t('backup.invalid.or')),
        actual,
      });
    case 'too_big':
      return describeExcess(issue.origin, Number(issue.maximum), actual);
    case 'too_small':
      return issue.origin === 'string'
        ? i18n.t('backup.invalid.notAllowed', { actual })
        : i18n.t('backup.invalid.tooSmall', { limit: issue.minimum, actual });
    case 'not_multiple_of':
      return i18n.t('backup.invalid.wrongStep', {
        step: issue.divisor,
        actual,
      });
    case 'custom':
      return issue.message;
    default:
      return issue.code === 'invalid_format' && issue.format === 'datetime'
        ? i18n.t('backup.invalid.notDateTime', { actual })
        : i18n.t('backup.invalid.notAllowed', { actual });
  }
}

/** Throws InvalidBackupError, naming the location and field of the first issue. */
export function validateValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: BackupLocation,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldValue = issue.path.reduce(
    (parent, key) => (parent as Record<PropertyKey, unknown>)[key],
    value,
  );
  throw createFieldError(
    location,
    issue.path.join('.'),
    describeProblem(issue, fieldValue),
  );
}
