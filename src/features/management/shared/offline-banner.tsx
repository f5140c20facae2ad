import { Banner } from '@/components/banner';
import { useUnitConnection } from '@/features/connection/use-unit-connection';
import { useLocale } from '@/i18n';

import { useOrganisationQuery } from './use-organisation-data';

export function OfflineBanner() {
  const { t } = useLocale();
  // The health check reads a unit's queue state, so any unit's id is valid.
  const unitId = useOrganisationQuery('units').data?.[0]?.id ?? null;
  if (useUnitConnection(unitId) === 'live') return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={t('management.offline')} />;
}
