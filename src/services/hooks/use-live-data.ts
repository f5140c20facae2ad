import { useEffect, useEffectEvent, useState } from 'react';

import { AppError } from '@/domain/app-error';
import type { CollectionName, DocumentOf } from '@/domain/documents';
import type { Query } from '@/domain/query';

import type { Observer } from '../firebase/database-service';
import { useServices } from '../services-context';
import type { Unsubscribe } from '../unsubscribe';

/** Loading while both `data` and `error` are undefined. `data` is kept if the listener fails later. */
export interface LiveData<Data> {
  data: Data | undefined;
  error: AppError | undefined;
  retry: () => void;
}

/** Firestore reports no error without a network, so a missing first snapshot is reported after this long. */
const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;

/** Subscribes again whenever `key` changes. A null `key` disables the subscription. */
function useSubscription<Data>(
  key: string | null,
  watchData: (observer: Observer<Data>) => Unsubscribe,
): LiveData<Data> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [state, setState] = useState<{ key: string; data?: Data; error?: AppError } | null>(null);
  const startWatching = useEffectEvent(watchData);

  useEffect(() => {
    if (key === null) return;
    const reportError = (error: AppError) =>
      setState((previous) => ({ key, data: previous?.key === key ? previous.data : undefined, error }));
    const timer = setTimeout(
      () => reportError(new AppError('network', `No snapshot of ${key} within ${FIRST_SNAPSHOT_TIMEOUT_MS} ms`)),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    const unsubscribe = startWatching({
      onNext(data) {
        clearTimeout(timer);
        setState({ key, data });
      },
      onError(error) {
        clearTimeout(timer);
        reportError(error);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [key, attemptIndex]);

  const current = state?.key === key ? state : null;
  function retryListener(): void {
    setState((previous) => previous && { ...previous, error: undefined });
    setAttemptIndex((index) => index + 1);
  }
  return { data: current?.data, error: current?.error, retry: retryListener };
}

/** Listens to `query`, or to nothing while it is null. */
export function useLiveQuery<Name extends CollectionName>(query: Query<Name> | null): LiveData<DocumentOf<Name>[]> {
  const { database } = useServices();
  return useSubscription(query && JSON.stringify(query), (observer) =>
    query ? database.watchQuery(query, observer) : () => {},
  );
}

/** Listens to a document, or to nothing while `id` is null. `data` is null for a missing document. */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): LiveData<DocumentOf<Name> | null> {
  const { database } = useServices();
  return useSubscription(id && `${collection}/${id}`, (observer) =>
    id ? database.watchDocument(collection, id, observer) : () => {},
  );
}
