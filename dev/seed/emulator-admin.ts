import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  buildDocument,
  encodeDocument,
  type CollectionName,
  type DocumentOf,
  type Role,
  type StaffUser,
  type Unit,
  type UnitSettings,
} from '@/domain/documents';

import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../emulators/addresses';

const BATCH_SIZE = 500;

interface StaffUserSeed {
  org_id: string;
  email: string;
  password: string;
  role: Role;
  name: string;
}

export type EmulatorAdmin = ReturnType<typeof connectEmulatorAdmin>;

/** Connects the Admin SDK to the emulators on `ports`, and returns writers for sample and test data. */
export function connectEmulatorAdmin(ports: Ports) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  const auth = getAuth(app);

  /** Writes each document with its schema defaults and, unless given, a random id. */
  async function writeDocuments<Name extends CollectionName>(
    collection: Name,
    partialDocuments: Partial<DocumentOf<Name>>[],
  ): Promise<DocumentOf<Name>[]> {
    const documents = partialDocuments.map((fields) => buildDocument(collection, { id: randomUUID(), ...fields }));
    for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
      const batch = firestore.batch();
      for (const document of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
        batch.set(firestore.collection(collection).doc(document.id), encodeDocument(document));
      }
      await batch.commit();
    }
    return documents;
  }

  async function createStaffUser({ password, ...fields }: StaffUserSeed): Promise<StaffUser> {
    const { uid } = await auth.createUser({ email: fields.email, password, emailVerified: true });
    const staffUser = buildDocument('staffUsers', { id: uid, ...fields });
    await writeDocuments('staffUsers', [staffUser]);
    return staffUser;
  }

  /** Writes a unit with its `unitSettings` and `queueStates` documents. */
  async function createUnit(fields: Partial<Unit>, settings: Partial<UnitSettings> = {}): Promise<Unit> {
    const unit = buildDocument('units', { id: randomUUID(), ...fields });
    const keys = { id: unit.id, org_id: unit.org_id, unit_id: unit.id };
    await Promise.all([
      writeDocuments('units', [unit]),
      writeDocuments('unitSettings', [{ ...keys, ...settings }]),
      writeDocuments('queueStates', [keys]),
    ]);
    return unit;
  }

  return { firestore, auth, writeDocuments, createStaffUser, createUnit };
}
