import { useLocalSearchParams } from 'expo-router';

import type { ServicePoint, Unit, UnitSettings } from '@/domain/documents';
import { buildUnitQuery } from '@/domain/query';
import { useLiveDocument, useLiveQuery, type LiveData } from '@/services/hooks/use-live-data';

import { combineLiveData, useOrganisationQuery } from './use-organisation-data';

export interface UnitData {
  unit: Unit;
  settings: UnitSettings;
  servicePoints: ServicePoint[];
}

/** Listens to the unit in the URL. `data` is null if the organisation has no such unit. */
export function useRouteUnit(): LiveData<UnitData | null> {
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  // A direct read of an unknown id is refused by the security rules, which would hide the real cause.
  const units = useOrganisationQuery('units');
  const unit = units.data && (units.data.find(({ id }) => id === unitId) ?? null);
  const settings = useLiveDocument('unitSettings', unit?.id ?? null);
  const servicePoints = useLiveQuery(
    unit ? buildUnitQuery('servicePoints', { orgId: unit.org_id, unitId: unit.id }) : null,
  );
  return combineLiveData({ unit: { ...units, data: unit }, settings, servicePoints });
}
