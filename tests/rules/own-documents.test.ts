import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';

import { ORG_ID, setUpRulesEnvironment } from './rules-environment';

const { getFirestore, listAllowedCallers } = setUpRulesEnvironment({});

const SIGNED_IN_CALLERS = ['no_staff_user', 'other_org_admin', 'display', 'operator', 'admin'];
const preferences = { org_id: ORG_ID, unit_id: 'unit', service_point_id: null };

test.each(['staffUsers', 'staffPreferences'])('each signed-in user reads their own %s document', async (name) => {
  expect(await listAllowedCallers((firestore, uid) => getDoc(doc(firestore, name, uid)))).toEqual(SIGNED_IN_CALLERS);
});

test('nobody writes their own role', async () => {
  const writeOwnAdminRole = (firestore, uid) =>
    setDoc(doc(firestore, 'staffUsers', uid), { org_id: ORG_ID, role: 'admin' });
  expect(await listAllowedCallers(writeOwnAdminRole)).toEqual([]);
});

test('operators and admins write their own preferences', async () => {
  const saveOwnPreferences = (firestore, uid) => setDoc(doc(firestore, 'staffPreferences', uid), preferences);
  expect(await listAllowedCallers(saveOwnPreferences)).toEqual(['operator', 'admin']);
});

test("only the operator writes the operator's preferences", async () => {
  const saveOperatorPreferences = (firestore) => setDoc(doc(firestore, 'staffPreferences/operator'), preferences);
  expect(await listAllowedCallers(saveOperatorPreferences)).toEqual(['operator']);
});

test.each([
  ['an extra field', { ...preferences, role: 'admin' }],
  ['a missing field', { org_id: ORG_ID, unit_id: 'unit' }],
  ['another organisation', { ...preferences, org_id: 'other-org' }],
  ['a numeric id', { ...preferences, unit_id: 7 }],
  ['an oversized id', { ...preferences, service_point_id: 'x'.repeat(129) }],
])('preferences with %s are refused', async (_description, fields) => {
  await assertFails(setDoc(doc(getFirestore('operator'), 'staffPreferences/operator'), fields));
});
