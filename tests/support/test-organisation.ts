import { randomUUID } from 'node:crypto';

import { encodeDocument, parseDocument } from '@/domain/documents';
import { createFunctionsService } from '@/services/firebase/functions-service';

import { getFunctionsBaseUrl } from '../../dev/emulators/addresses';
import { connectEmulatorAdmin } from '../../dev/seed/emulator-admin';
import { getTimezoneAtHour } from './timezone-at-hour';
import { testOrigins, testPorts } from './test-ports';

export const TEST_PASSWORD = 'secret12';

/** A cold emulator worker under load can exceed the app's default timeout. */
const FUNCTION_TIMEOUT_MS = 90_000;

export const emulatorAdmin = connectEmulatorAdmin(testPorts);

/** Returns `callFunction(name, input)` for the holder of `idToken`; null is signed out. */
export function createFunctionCaller(idToken) {
  const { callFunction } = createFunctionsService(getFunctionsBaseUrl(testOrigins), async () => idToken);
  return (name, input) => callFunction(name, input, { timeoutMs: FUNCTION_TIMEOUT_MS });
}

/** Sends a request to the Auth emulator's REST API, such as `signInWithPassword`, and returns the body. */
export async function postAuthRequest(method, body) {
  const response = await fetch(`${testOrigins.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, returnSecureToken: true }),
  });
  return response.json();
}

/** Returns a unique address, short enough to type with a D-pad. */
export function createTestEmail() {
  return `${randomUUID().slice(0, 8)}@t.co`;
}

/** Creates a StaffUser and returns it with `password`, `idToken` and `callFunction`. */
export async function createTestUser(orgId, role, name = `Test ${role}`) {
  const credentials = { email: createTestEmail(), password: TEST_PASSWORD };
  const staffUser = await emulatorAdmin.createStaffUser({ org_id: orgId, role, name, ...credentials });
  const { idToken } = await postAuthRequest('signInWithPassword', credentials);
  return { ...staffUser, ...credentials, idToken, callFunction: createFunctionCaller(idToken) };
}

/** Creates an organisation with no units, and one user for each role. The admin is the owner. */
export async function createEmptyTestOrganisation() {
  const id = randomUUID();
  const [admin, operator, display] = await Promise.all(
    ['admin', 'operator', 'display'].map((role) => createTestUser(id, role)),
  );
  await emulatorAdmin.writeDocuments('organisations', [
    { id, org_id: id, name: 'Test Health', owner_id: admin.id, created_at: Date.now() },
  ]);
  return { id, admin, operator, display };
}

/**
 * Creates an organisation with one user for each role and one unit with "Room 01" and "Room 02". It is midday in the
 * unit's default time zone, so that no test crosses its midnight.
 */
export async function createTestOrganisation({ unit: unitFields = {}, unitSettings = {} } = {}) {
  const organisation = await createEmptyTestOrganisation();
  const unit = await emulatorAdmin.createUnit(
    { org_id: organisation.id, name: 'Test Clinic', city: 'Lisbon', timezone: getTimezoneAtHour(12), ...unitFields },
    unitSettings,
  );
  const unitKeys = { org_id: organisation.id, unit_id: unit.id };
  const [room1, room2] = await emulatorAdmin.writeDocuments(
    'servicePoints',
    ['Room 01', 'Room 02'].map((label) => ({ ...unitKeys, label, kind: 'room', active: true })),
  );
  return { ...organisation, unit, unitKeys, room1, room2 };
}

/** Returns the stored document, parsed, or null. */
export async function readStoredDocument(collection, id) {
  const snapshot = await emulatorAdmin.firestore.collection(collection).doc(id).get();
  return parseDocument(collection, id, snapshot.data());
}

/** Returns the organisation's stored documents in `collection`, parsed. */
export async function readStoredDocuments(collection, orgId) {
  const snapshot = await emulatorAdmin.firestore.collection(collection).where('org_id', '==', orgId).get();
  return snapshot.docs.map((document) => parseDocument(collection, document.id, document.data()));
}

export async function updateStoredDocument(collection, id, fields) {
  await emulatorAdmin.firestore.collection(collection).doc(id).update(encodeDocument(fields));
}
