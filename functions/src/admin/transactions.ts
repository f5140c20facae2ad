import type { Transaction } from 'firebase-admin/firestore';

import { buildDocument, encodeDocument, parseDocument, type CollectionName, type DocumentOf } from '@/domain/documents';

import { getDocumentRef } from '../shared/documents';

/** Returns the parsed document, or null if it is missing or invalid. */
export async function readInTransaction<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await transaction.get(getDocumentRef(collection, id));
  return parseDocument(collection, id, snapshot.data());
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
