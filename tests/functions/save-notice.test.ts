import { createTestOrganisation, readStoredDocument } from '../support/test-organisation';

let organisation;

beforeAll(async () => {
  organisation = await createTestOrganisation();
});

const saveNotice = (text) =>
  organisation.operator.callFunction('saveNotice', { unit_id: organisation.unit.id, notice_text: text });

test('stores the text as one line', async () => {
  await saveNotice(' We are running\n20 minutes late ');

  const settings = await readStoredDocument('unitSettings', organisation.unit.id);
  expect(settings.notice_text).toBe('We are running 20 minutes late');
});

test('refuses more than 150 characters', async () => {
  await expect(saveNotice('x'.repeat(151))).rejects.toMatchObject({ params: { field: 'notice_text' } });
});
