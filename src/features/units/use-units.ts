import type { Unit } from '@/domain/documents';
import { compareLabels } from '@/domain/text';
import { useStaffUser } from '@/features/auth/use-session';
import { useLiveQuery, type LiveData } from '@/services/hooks/use-live-data';

/** Listens to the units of the user's organisation, sorted by name. */
export function useUnits(): LiveData<Unit[]> {
  const { data, error, retry } = useLiveQuery({ collection: 'units', orgId: useStaffUser().org_id });
  return { data: data && [...data].sort((first, second) => compareLabels(first.name, second.name)), error, retry };
}
