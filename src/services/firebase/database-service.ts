import * as firestore from 'firebase/firestore';

import type { AppError } from '@/domain/app-error';
import {
  encodeDocument,
  encodeFieldValue,
  parseDocument,
  type CollectionName,
  type DocumentOf,
  type StaffPreferences,
} from '@/domain/documents';
import type { Query } from '@/domain/query';

import type { Unsubscribe } from '../unsubscribe';
import { convertFirebaseError, runFirebaseRequest } from './firebase-errors';
import type { HealthCheckResult } from './health-check';

export interface Observer<Value> {
  onNext(value: Value): void;
  /** The listener has ended. Network loss raises no error. */
  onError(error: AppError): void;
}

/** Results are parsed, invalid documents are skipped, and listeners report only what the server has confirmed. */
export interface DatabaseService {
  /** Reports null for a missing document. */
  watchDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<DocumentOf<Name> | null>,
  ): Unsubscribe;
  watchQuery<Name extends CollectionName>(query: Query<Name>, observer: Observer<DocumentOf<Name>[]>): Unsubscribe;
  readQuery<Name extends CollectionName>(query: Query<Name>): Promise<DocumentOf<Name>[]>;
  /** The only write that the security rules allow a client. */
  savePreferences(preferences: StaffPreferences): Promise<void>;
  checkHealth(unitId: string): Promise<HealthCheckResult>;
  /** Replaces the SDK's connection, which can stall without an error. Listeners resume on the new one. */
  resetConnection(): Promise<void>;
}

// Without metadata changes, a listener is not told when the server confirms a snapshot that came from the cache.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildFirestoreQuery<Name extends CollectionName>(database: firestore.Firestore, query: Query<Name>) {
  const { collection, orgId, filters = [], orderBy = [], limit } = query;
  return firestore.query(
    firestore.collection(database, collection),
    firestore.where('org_id', '==', orgId),
    ...filters.map(([field, operator, value]) => firestore.where(field, operator, encodeFieldValue(field, value))),
    ...orderBy.map(([field, direction]) => firestore.orderBy(field, direction)),
    ...(limit === undefined ? [] : [firestore.limit(limit)]),
  );
}

/** Returns a snapshot parser that keeps the object identity of documents unchanged since the last snapshot. */
function createSnapshotParser<Name extends CollectionName>(collection: Name) {
  const documentsById = new Map<string, DocumentOf<Name> | null>();
  return (snapshot: firestore.QuerySnapshot): DocumentOf<Name>[] => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') documentsById.delete(doc.id);
      else documentsById.set(doc.id, parseDocument(collection, doc.id, doc.data()));
    }
    return snapshot.docs.flatMap((doc) => documentsById.get(doc.id) ?? []);
  };
}

export function createDatabaseService(
  database: firestore.Firestore,
  checkHealth: DatabaseService['checkHealth'],
): DatabaseService {
  let lastReset = Promise.resolve();

  async function resetNetwork(): Promise<void> {
    await firestore.disableNetwork(database);
    await firestore.enableNetwork(database);
  }

  /** A connection reset rejects the reads in flight, so those are sent again. */
  async function readFromServer(query: firestore.Query): Promise<firestore.QuerySnapshot> {
    const precedingReset = lastReset;
    try {
      await precedingReset;
      return await firestore.getDocsFromServer(query);
    } catch (error) {
      if (lastReset === precedingReset) throw error;
      return readFromServer(query);
    }
  }

  return {
    watchDocument: (collection, id, observer) =>
      firestore.onSnapshot(firestore.doc(database, collection, id), LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) observer.onNext(parseDocument(collection, id, snapshot.data()));
        },
        error: (error) => observer.onError(convertFirebaseError(error)),
      }),

    watchQuery(query, observer) {
      const parseSnapshot = createSnapshotParser(query.collection);
      return firestore.onSnapshot(buildFirestoreQuery(database, query), LISTEN_OPTIONS, {
        next(snapshot) {
          const documents = parseSnapshot(snapshot);
          // An offline start emits an empty snapshot with fromCache=true, which would replace the saved queue.
          if (!snapshot.metadata.fromCache) observer.onNext(documents);
        },
        error: (error) => observer.onError(convertFirebaseError(error)),
      });
    },

    async readQuery(query) {
      const snapshot = await runFirebaseRequest(() => readFromServer(buildFirestoreQuery(database, query)));
      return createSnapshotParser(query.collection)(snapshot);
    },

    savePreferences: (preferences) =>
      runFirebaseRequest(() =>
        firestore.setDoc(firestore.doc(database, 'staffPreferences', preferences.id), encodeDocument(preferences)),
      ),

    checkHealth,

    resetConnection() {
      const reset = resetNetwork();
      lastReset = reset.catch(() => {});
      return reset;
    },
  };
}
