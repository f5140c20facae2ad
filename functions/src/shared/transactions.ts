import type { Transaction } from 'firebase-admin/firestore';

import { buildDocument, encodeDocument, parseDocument, type CollectionName, type DocumentOf } from '@/domain/documents';
import type { Query } from '@/domain/query';

import { buildFirestoreQuery, getDocumentRef, parseQuerySnapshot } from './documents';

/** Returns the parsed document, or null if it is missing or invalid. */
export async function readInTransaction<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await transaction.get(getDocumentRef(collection, id));
  return parseDocument(collection, id, snapshot.data());
}

/** Returns the parsed results of `query`, without the documents that fail validation. */
export async function readQueryInTransaction<Name extends CollectionName>(
  transaction: Transaction,
  query: Query<Name>,
): Promise<DocumentOf<Name>[]> {
  return parseQuerySnapshot(query.collection, await transaction.get(buildFirestoreQuery(query)));
}

/** Creates the document with its schema defaults. The commit fails if the document exists. */
export function createInTransaction<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  fields: Partial<DocumentOf<Name>>,
): void {
  const document = buildDocument(collection, fields);
  transaction.create(getDocumentRef(collection, document.id), encodeDocument(document));
}
