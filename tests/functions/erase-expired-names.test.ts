import { runNameErasure, writeCalledTickets } from '../support/name-erasure';
import {
  createTestOrganisation,
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '../support/test-organisation';

async function createOrganisationWithRetention(retentionDays) {
  const organisation = await createTestOrganisation();
  await updateStoredDocument('organisations', organisation.id, { name_retention_days: retentionDays });
  return organisation;
}

async function countNames({ id }) {
  const countInCollection = async (collection) =>
    (await readStoredDocuments(collection, id)).filter((document) => document.customer_name !== null).length;
  return { tickets: await countInCollection('tickets'), callEvents: await countInCollection('callEvents') };
}

test.each([1, 30, 90])('erases the names of a ticket and its call only after %i days', async (retentionDays) => {
  const organisation = await createOrganisationWithRetention(retentionDays);
  const [expiredTicket] = await writeCalledTickets(organisation, { ageDays: retentionDays + 0.01 });
  await writeCalledTickets(organisation, { ageDays: retentionDays - 0.01 });

  await runNameErasure();

  expect(await readStoredDocument('tickets', expiredTicket.id)).toEqual({ ...expiredTicket, customer_name: null });
  expect(await countNames(organisation)).toEqual({ tickets: 1, callEvents: 1 });
});

test('erases nothing in an organisation that has not chosen a retention period', async () => {
  const [organisation] = await Promise.all([createTestOrganisation(), createOrganisationWithRetention(1)]);
  await writeCalledTickets(organisation, { ageDays: 400 });

  await runNameErasure();

  expect(await countNames(organisation)).toEqual({ tickets: 1, callEvents: 1 });
});

test('keeps the name of an open ticket', async () => {
  const organisation = await createOrganisationWithRetention(1);
  await writeCalledTickets(organisation, { ageDays: 5, status: 'called' });

  await runNameErasure();

  expect(await countNames(organisation)).toEqual({ tickets: 1, callEvents: 1 });
});

test('erases more than one page of tickets in one run', async () => {
  const organisation = await createOrganisationWithRetention(1);
  await writeCalledTickets(organisation, { count: 310, ageDays: 2 });

  await runNameErasure();

  expect(await countNames(organisation)).toEqual({ tickets: 0, callEvents: 0 });
});
