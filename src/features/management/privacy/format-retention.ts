import type { Translate } from '@/i18n';

export function formatRetention(retentionDays: number | null, t: Translate): string {
  return retentionDays === null
    ? t('management.privacy.keep')
    : t('management.privacy.eraseAfter', { count: retentionDays });
}
