import { AppError } from '@/domain/app-error';

import { getErrorMessage, getLocale } from './i18n';

test('does not expand a substituted value', () => {
  expect(getLocale('en').t('common.minutes', { value: '%{value} $&' })).toBe('%{value} $& min');
});

test('isolates a substituted value in right-to-left text', () => {
  expect(getLocale('ar').t('common.minutes', { value: 'A-1' })).toContain('\u2068A-1\u2069');
});

test('translates the reason of an AppError', () => {
  expect(getErrorMessage(new AppError('network', 'timeout'), getLocale('en').t)).toBe('No connection – retry');
});

test('shows the general message for a reason from a newer server', () => {
  const { t } = getLocale('en');
  expect(getErrorMessage(new AppError('future_reason', ''), t)).toBe(t('errors.unknown'));
});
