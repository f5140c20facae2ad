import { randomUUID } from 'node:crypto';

import { contracts } from '@/domain/callables';
import { adminContracts } from '@/domain/callables/admin';

import {
  createTestEmail,
  createTestOrganisation,
  emulatorAdmin,
  readStoredDocuments,
} from '../support/test-organisation';

const COLLECTIONS = ['organisations', 'staffUsers', 'units', 'unitSettings', 'servicePoints', 'displayHeartbeats'];

let organisation;
let otherOrganisation;
let validInputs;
let initialDocuments;

function readAllDocuments() {
  return Promise.all(COLLECTIONS.map((collection) => readStoredDocuments(collection, organisation.id)));
}

beforeAll(async () => {
  [organisation, otherOrganisation] = await Promise.all([createTestOrganisation(), createTestOrganisation()]);
  const { id: org_id, unit, room1, operator } = organisation;
  const [pairedDisplay] = await emulatorAdmin.writeDocuments('staffUsers', [{ org_id, email: '', role: 'display' }]);
  const unit_id = unit.id;
  validInputs = {
    saveOrganisation: { name: 'Renamed' },
    saveUnit: { unit_id, name: 'Renamed', city: '', timezone: 'UTC', code_prefix: 'B', priority_offset_minutes: 5 },
    saveServicePoint: { service_point_id: room1.id, unit_id, label: 'Renamed', kind: 'room', active: true },
    saveUnitSettings: { unit_id, call_mode: 'code' },
    inviteStaffUser: { request_id: randomUUID(), email: createTestEmail(), role: 'admin' },
    updateStaffRole: { user_id: operator.id, role: 'admin' },
    removeStaffUser: { user_id: operator.id },
    removeDisplay: { display_id: pairedDisplay.id },
  };
  initialDocuments = await readAllDocuments();
});

async function expectRefusal(request, expectedError) {
  await expect(request).rejects.toMatchObject(expectedError);
  expect(await readAllDocuments()).toEqual(initialDocuments);
}

const ADMIN_FUNCTIONS = Object.keys(adminContracts).filter((name) => contracts[name].access === 'admin');

describe.each(['operator', 'display'])('a caller with role=%s', (role) => {
  test.each(ADMIN_FUNCTIONS)('is refused by %s', async (name) => {
    await expectRefusal(organisation[role].callFunction(name, validInputs[name]), { reason: 'permission_denied' });
  });
});

describe("another organisation's admin", () => {
  test.each([
    'saveUnit',
    'saveServicePoint',
    'saveUnitSettings',
    'updateStaffRole',
    'removeStaffUser',
    'removeDisplay',
  ])('is refused by %s', async (name) => {
    await expectRefusal(otherOrganisation.admin.callFunction(name, validInputs[name]), { reason: 'not_found' });
  });

  test('cannot move a service point into their own unit', async () => {
    const input = { ...validInputs.saveServicePoint, unit_id: otherOrganisation.unit.id };

    await expectRefusal(otherOrganisation.admin.callFunction('saveServicePoint', input), { reason: 'not_found' });
  });

  test.each(['saveOrganisation', 'inviteStaffUser'])('cannot redirect %s with an org_id field', async (name) => {
    await otherOrganisation.admin.callFunction(name, { ...validInputs[name], org_id: organisation.id });

    expect(await readAllDocuments()).toEqual(initialDocuments);
  });
});

test.each([
  ['saveOrganisation', 'name', '   '],
  ['saveOrganisation', 'name_retention_days', 7],
  ['saveUnit', 'name', 'x'.repeat(61)],
  ['saveUnit', 'timezone', 'Europe/Atlantis'],
  ['saveUnit', 'code_prefix', 'ABCD'],
  ['saveUnit', 'priority_offset_minutes', -1],
  ['saveServicePoint', 'label', 'x'.repeat(31)],
  ['saveUnitSettings', 'phrase_template', '{name}, come in'],
  ['saveUnitSettings', 'overlay_seconds', 31],
  ['saveUnitSettings', 'repeat', 0],
  ['inviteStaffUser', 'email', 'sam@'],
  ['updateStaffRole', 'role', 'owner'],
  ['removeStaffUser', 'user_id', 'staffUsers/other'],
  ['removeDisplay', 'display_id', ''],
])('%s names an invalid %s and saves nothing', async (name, field, value) => {
  const request = organisation.admin.callFunction(name, { ...validInputs[name], [field]: value });

  await expectRefusal(request, { reason: 'invalid_input', params: { field } });
});
