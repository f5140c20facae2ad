import { ticketContracts } from '@/domain/callables/tickets';

import { addTicket, callNextTicket, callTicket, runQueueAction, seedTickets } from '../support/queue-actions';
import { expectRefusal, readQueue } from '../support/queue-assertions';
import { createTestOrganisation } from '../support/test-organisation';

const FUNCTION_NAMES = Object.keys(ticketContracts);
const TICKET_FUNCTION_NAMES = FUNCTION_NAMES.filter((name) => 'ticket_id' in ticketContracts[name].input.shape);

let organisation;
let other;
let ownTicket;
let otherTicket;

beforeAll(async () => {
  [organisation, other] = await Promise.all([createTestOrganisation(), createTestOrganisation()]);
  [ownTicket] = await seedTickets(organisation, [{}]);
  [otherTicket] = await seedTickets(other, [{}, {}]);
});

/** Returns fields that pass the input schema of every ticket function. */
function buildFields(fields) {
  return {
    ticket_id: ownTicket.id,
    service_point_id: organisation.room1.id,
    status: 'cancelled',
    notice_text: 'Closed',
    ...fields,
  };
}

test.each(FUNCTION_NAMES)('%s refuses the display role', async (name) => {
  const sendRequest = () => runQueueAction({ ...organisation, operator: organisation.display }, name, buildFields());

  await expectRefusal(organisation, sendRequest, { reason: 'permission_denied' });
});

test.each(FUNCTION_NAMES)("%s refuses another organisation's unit", async (name) => {
  const fields = buildFields({ unit_id: other.unit.id, ticket_id: otherTicket.id, service_point_id: other.room1.id });

  await expectRefusal(other, () => runQueueAction(organisation, name, fields), { reason: 'not_found' });
});

test.each(TICKET_FUNCTION_NAMES)("%s refuses another organisation's ticket", async (name) => {
  const fields = buildFields({ ticket_id: otherTicket.id });

  await expectRefusal(other, () => runQueueAction(organisation, name, fields), { reason: 'not_found' });
});

test("refuses a call to another organisation's room", async () => {
  await expectRefusal(organisation, () => callTicket(organisation, ownTicket.id, other.room1), { reason: 'not_found' });
});

test("refuses a request_id that is another organisation's ticket", async () => {
  await expectRefusal(other, () => addTicket(organisation, { request_id: otherTicket.id }), {
    reason: 'invalid_input',
    params: { field: 'request_id' },
  });
});

test("refuses a request_id that is another organisation's call event", async () => {
  await callNextTicket(other);
  const [event] = (await readQueue(other)).events;

  await expectRefusal(other, () => callNextTicket(organisation, organisation.room1, { request_id: event.id }), {
    reason: 'invalid_input',
    params: { field: 'request_id' },
  });
});
