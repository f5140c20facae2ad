import type { DocumentReference, Query as FirestoreQuery, QuerySnapshot } from 'firebase-admin/firestore';

import { AppError } from '@/domain/app-error';
import { encodeFieldValue, parseDocument, type CollectionName, type DocumentOf } from '@/domain/documents';
import type { Query } from '@/domain/query';

import { getDatabase } from './firebase';

export function getDocumentRef(collection: CollectionName, id: string): DocumentReference {
  return getDatabase().collection(collection).doc(id);
}

/** Returns the parsed document, or null if it is missing or invalid. */
export async function readDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await getDocumentRef(collection, id).get();
  return parseDocument(collection, id, snapshot.data());
}

/** Returns `document` if it belongs to `orgId`. Another organisation's document fails like a missing one. */
export function requireOrgDocument<Document extends { org_id: string }>(
  document: Document | null,
  orgId: string,
  path: string,
): Document {
  if (document?.org_id !== orgId) throw new AppError('not_found', `${path} does not exist in org_id=${orgId}`);
  return document;
}

export async function readOrgDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  orgId: string,
): Promise<DocumentOf<Name>> {
  return requireOrgDocument(await readDocument(collection, id), orgId, `${collection}/${id}`);
}

export function buildFirestoreQuery<Name extends CollectionName>(query: Query<Name>): FirestoreQuery {
  let result = getDatabase().collection(query.collection).where('org_id', '==', query.orgId);
  for (const [field, operator, value] of query.filters ?? []) {
    result = result.where(field, operator, encodeFieldValue(field, value));
  }
  for (const [field, direction] of query.orderBy ?? []) result = result.orderBy(field, direction);
  return query.limit === undefined ? result : result.limit(query.limit);
}

/** Returns the parsed documents of `snapshot`, without those that fail validation. */
export function parseQuerySnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: QuerySnapshot,
): DocumentOf<Name>[] {
  return snapshot.docs.flatMap((document) => parseDocument(collection, document.id, document.data()) ?? []);
}

export async function readQuery<Name extends CollectionName>(query: Query<Name>): Promise<DocumentOf<Name>[]> {
  return parseQuerySnapshot(query.collection, await buildFirestoreQuery(query).get());
}
