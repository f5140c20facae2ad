import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { HOUR_MS } from '@/domain/unit-time';

import { ORG_ID, setUpRulesEnvironment } from './rules-environment';

const STAFF = ['display', 'operator', 'admin'];
const OPERATORS = ['operator', 'admin'];

function getDateHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

/** Each row: path, fields beside `org_id`, the callers who may read it. */
const DOCUMENTS = [
  [`organisations/${ORG_ID}`, {}, STAFF],
  ['staffUsers/colleague', { role: 'operator' }, ['admin']],
  ['staffPreferences/colleague', {}, []],
  ['units/unit', {}, STAFF],
  ['servicePoints/room', {}, STAFF],
  ['unitSettings/unit', {}, STAFF],
  ['queueStates/unit', {}, STAFF],
  ['tickets/waiting', { status: 'waiting' }, STAFF],
  ['tickets/called', { status: 'called' }, OPERATORS],
  ['callEvents/47-hours-old', { created_at: getDateHoursAgo(47) }, STAFF],
  ['callEvents/49-hours-old', { created_at: getDateHoursAgo(49) }, OPERATORS],
  ['displayHeartbeats/device', {}, OPERATORS],
  ['deviceCodes/code', {}, []],
  ['rateLimits/counter', {}, []],
  ['displayRemovals/device', {}, []],
];

const { listAllowedCallers } = setUpRulesEnvironment(
  Object.fromEntries(DOCUMENTS.map(([path, fields]) => [path, { org_id: ORG_ID, ...fields }])),
);

describe.each(DOCUMENTS)('%s', (path, fields, expectedReaders) => {
  test(`is read by: ${expectedReaders.join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedCallers((firestore) => getDoc(doc(firestore, path)))).toEqual(expectedReaders);
  });

  test('is created by nobody', async () => {
    const createCopy = (firestore) => setDoc(doc(firestore, `${path}-copy`), { org_id: ORG_ID, ...fields });
    expect(await listAllowedCallers(createCopy)).toEqual([]);
  });

  test('is updated by nobody', async () => {
    expect(await listAllowedCallers((firestore) => updateDoc(doc(firestore, path), { unit_id: 'other' }))).toEqual([]);
  });

  test('is deleted by nobody', async () => {
    expect(await listAllowedCallers((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

test.each([
  ['units', 'all', [], STAFF],
  ['staffUsers', 'all', [], ['admin']],
  ['staffPreferences', 'all', [], []],
  ['deviceCodes', 'all', [], []],
  ['displayHeartbeats', 'all', [], OPERATORS],
  ['tickets', 'all', [], OPERATORS],
  ['tickets', 'waiting', [where('status', '==', 'waiting')], STAFF],
  ['callEvents', 'all', [], OPERATORS],
  ['callEvents', 'last 26 hours', [where('created_at', '>=', getDateHoursAgo(26))], STAFF],
  ['callEvents', 'last 49 hours', [where('created_at', '>=', getDateHoursAgo(49))], OPERATORS],
])("a query of the organisation's %s (%s)", async (name, _description, constraints, expectedReaders) => {
  const runQuery = (firestore) =>
    getDocs(query(collection(firestore, name), where('org_id', '==', ORG_ID), ...constraints));
  expect(await listAllowedCallers(runQuery)).toEqual(expectedReaders);
});

test('a query across organisations is refused', async () => {
  expect(await listAllowedCallers((firestore) => getDocs(collection(firestore, 'units')))).toEqual([]);
});
