import { randomUUID } from 'node:crypto';

import {
  createEmptyTestOrganisation,
  createTestOrganisation,
  emulatorAdmin,
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '../support/test-organisation';

function buildUnitInput(fields = {}) {
  const unit = { name: 'Harbour', city: 'Porto', timezone: 'Europe/Lisbon' };
  return { unit_id: randomUUID(), ...unit, code_prefix: 'H', priority_offset_minutes: 15, ...fields };
}

function buildServicePointInput(unit, fields = {}) {
  return { service_point_id: randomUUID(), unit_id: unit.id, label: 'Room 03', kind: 'room', active: true, ...fields };
}

describe('saveUnit', () => {
  test('creates the unit with its settings and queue state', async () => {
    const { admin } = await createEmptyTestOrganisation();
    const input = buildUnitInput({ code_prefix: ' h-b ', initial_language: 'pt-BR' });

    await admin.callFunction('saveUnit', input);

    expect(await readStoredDocument('units', input.unit_id)).toMatchObject({ name: 'Harbour', city: 'Porto' });
    expect(await readStoredDocument('unitSettings', input.unit_id)).toMatchObject({
      code_prefix: 'HB',
      priority_offset_minutes: 15,
      language: 'pt-BR',
    });
    expect(await readStoredDocument('queueStates', input.unit_id)).toMatchObject({ revision: 0 });
  });

  test('makes no duplicate when a create is retried', async () => {
    const { id, admin } = await createEmptyTestOrganisation();
    const input = buildUnitInput();

    await admin.callFunction('saveUnit', input);
    await admin.callFunction('saveUnit', input);

    expect(await readStoredDocuments('units', id)).toHaveLength(1);
  });

  test("keeps an existing unit's other settings and queue state", async () => {
    const { admin, unit } = await createTestOrganisation({ unitSettings: { language: 'fr' } });
    await updateStoredDocument('queueStates', unit.id, { call_sequence: 7 });

    await admin.callFunction('saveUnit', buildUnitInput({ unit_id: unit.id, initial_language: 'en' }));

    expect(await readStoredDocument('unitSettings', unit.id)).toMatchObject({ code_prefix: 'H', language: 'fr' });
    expect(await readStoredDocument('queueStates', unit.id)).toMatchObject({ call_sequence: 7 });
  });
});

describe('saveServicePoint', () => {
  test('makes no duplicate when a create is retried', async () => {
    const { id, admin, unit } = await createTestOrganisation();
    const input = buildServicePointInput(unit);

    await admin.callFunction('saveServicePoint', input);
    await admin.callFunction('saveServicePoint', input);

    const labels = (await readStoredDocuments('servicePoints', id)).map((servicePoint) => servicePoint.label);
    expect(labels.sort()).toEqual(['Room 01', 'Room 02', 'Room 03']);
  });

  test('renames and deactivates a service point', async () => {
    const { admin, unit, room1 } = await createTestOrganisation();
    const changes = { label: 'X-ray', active: false };

    await admin.callFunction(
      'saveServicePoint',
      buildServicePointInput(unit, { service_point_id: room1.id, ...changes }),
    );

    expect(await readStoredDocument('servicePoints', room1.id)).toMatchObject(changes);
  });

  test('refuses a label that differs from another only in case and spaces', async () => {
    const { admin, unit } = await createTestOrganisation();

    await expect(
      admin.callFunction('saveServicePoint', buildServicePointInput(unit, { label: ' ROOM  01' })),
    ).rejects.toMatchObject({ reason: 'duplicate_service_point_label' });
  });

  test('refuses to deactivate a service point that has an assigned waiting ticket', async () => {
    const { admin, unit, unitKeys, room1 } = await createTestOrganisation();
    await emulatorAdmin.writeDocuments('tickets', [
      { ...unitKeys, code: 'A01', status: 'waiting', position: 1, created_at: 1, service_point_id: room1.id },
    ]);
    const input = buildServicePointInput(unit, { service_point_id: room1.id, active: false });

    await expect(admin.callFunction('saveServicePoint', input)).rejects.toMatchObject({
      reason: 'service_point_has_waiting_tickets',
    });
  });
});

describe('saveUnitSettings', () => {
  test('changes only the given fields', async () => {
    const unitSettings = { notice_text: 'Running late', max_name_visibility: 'code', phrase_template: '{code} {room}' };
    const { admin, unit } = await createTestOrganisation({ unitSettings });

    await admin.callFunction('saveUnitSettings', { unit_id: unit.id, repeat: 3 });

    expect(await readStoredDocument('unitSettings', unit.id)).toMatchObject({ ...unitSettings, repeat: 3 });
  });

  test('saves { Room } as {room}', async () => {
    const { admin, unit } = await createTestOrganisation();

    await admin.callFunction('saveUnitSettings', { unit_id: unit.id, phrase_template: '{name} to { Room }' });

    expect(await readStoredDocument('unitSettings', unit.id)).toMatchObject({ phrase_template: '{name} to {room}' });
  });
});
