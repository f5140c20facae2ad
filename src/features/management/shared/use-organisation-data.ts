import type { CollectionName } from '@/domain/documents';
import { useStaffUser } from '@/features/auth/use-session';
import { useLiveDocument, useLiveQuery, type LiveData } from '@/services/hooks/use-live-data';

/** Listens to every document of the caller's organisation in `collection`. */
export function useOrganisationQuery<Name extends CollectionName>(collection: Name) {
  return useLiveQuery({ collection, orgId: useStaffUser().org_id });
}

export function useOrganisation() {
  return useLiveDocument('organisations', useStaffUser().org_id);
}

type CombinedData<Sources> = {
  [Key in keyof Sources]: Sources[Key] extends LiveData<infer Data> ? NonNullable<Data> : never;
};

/** Combines listeners. `data` is undefined until each has reported, and null if one reports a missing document. */
export function combineLiveData<Sources extends Record<string, LiveData<unknown>>>(
  sources: Sources,
): LiveData<CombinedData<Sources> | null> {
  const entries = Object.entries(sources);
  const failedSources = Object.values(sources).filter((source) => source.error);

  function combineData() {
    if (entries.some(([, source]) => source.data === null)) return null;
    if (entries.some(([, source]) => source.data === undefined)) return undefined;
    return Object.fromEntries(entries.map(([key, source]) => [key, source.data])) as CombinedData<Sources>;
  }
  return {
    data: combineData(),
    error: failedSources[0]?.error,
    retry: () => failedSources.forEach((source) => source.retry()),
  };
}
