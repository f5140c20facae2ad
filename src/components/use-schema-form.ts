import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useLocale, type Translate } from '@/i18n';
import type { TranslationKey } from '@/locales';

/**
 * A refinement selects its message with `params: { messageKey, ...placeholderValues }`. The key stays a plain
 * string in `domain/`, which the server shares.
 */
function getIssueMessage(issue: z.core.$ZodRawIssue, t: Translate): string {
  if (issue.code === 'custom' && issue.params?.messageKey) {
    return t(issue.params.messageKey as TranslationKey, issue.params);
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooLarge';
    return t(key, { max: Number(issue.maximum) });
  }
  if (issue.code === 'too_small') {
    const key = issue.origin === 'string' ? 'common.validation.tooShort' : 'common.validation.tooSmall';
    return issue.input === '' ? t('common.validation.required') : t(key, { min: Number(issue.minimum) });
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return t(isEmail ? 'common.validation.email' : 'common.validation.invalid');
}

/** Returns a react-hook-form form that validates with `schema` and has translated error messages. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const { t } = useLocale();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => getIssueMessage(issue, t) }),
  });
}
