import fs from 'node:fs/promises';

import { expect, test } from '../support/e2e-fixtures';
import { addTicket, callNewTicket, runQueueAction } from '../support/queue-actions';
import { createTestOrganisation, updateStoredDocument } from '../support/test-organisation';
import { warmFunctionsBeforeAll } from '../support/warm-functions';

warmFunctionsBeforeAll(['requeueTicket', 'getReport']);

test('an operator brings a cancelled ticket back from History', async ({ openPhone }) => {
  const organisation = await createTestOrganisation();
  const { ticket_id } = await addTicket(organisation, { customer_name: 'Inês Ávila' });
  await runQueueAction(organisation, 'updateTicketStatus', { ticket_id, status: 'cancelled' });
  const page = await openPhone({ user: organisation.operator, path: '/history' });

  await page.getByRole('textbox', { name: 'Search by name or code' }).fill('ines');
  await page.getByRole('button', { name: /^A01, Inês Ávila, Cancelled/ }).click();
  await page.getByRole('button', { name: 'Bring back' }).click();

  await expect(page.getByRole('button', { name: /^A01, Inês Ávila, Waiting/ })).toBeVisible();
});

test('an admin downloads a CSV with a formula label as text and no customer name', async ({ openPhone }) => {
  const organisation = await createTestOrganisation();
  await updateStoredDocument('servicePoints', organisation.room1.id, { label: '=1+1' });
  await callNewTicket(organisation, { customer_name: 'Maria Santos' });
  const page = await openPhone({ user: organisation.admin, path: '/reports' });
  await expect(page.getByLabel('Arrivals: 1')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  const content = await fs.readFile(await download.path(), 'utf8');
  expect(content).toMatch(/^\uFEFFGroup,Label,/);
  expect(content).toContain(`Room or counter,"'=1+1",1,0,0,0,`);
  expect(content).not.toContain('Maria');
});
