import { randomUUID } from 'node:crypto';

import { createTicket, requeueTicket, updateTicket } from '../../functions/src/tickets';
import { QueueChange } from '../../functions/src/tickets/queue-change';
import { addTicket, seedTicket } from '../support/queue-actions';
import { createTestOrganisation } from '../support/test-organisation';
import { callInProcess, runBeforeNextCall } from './call-in-process';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

afterEach(() => jest.restoreAllMocks());

function deactivateRoom2() {
  const { id, unit_id, label, kind } = organisation.room2;
  return organisation.admin.callFunction('saveServicePoint', {
    service_point_id: id,
    unit_id,
    label,
    kind,
    active: false,
  });
}

test.each([
  ['createTicket', createTicket, 'waiting'],
  ['updateTicket', updateTicket, 'waiting'],
  ['requeueTicket', requeueTicket, 'in_service'],
])('%s refuses a room that is deactivated between its check and its commit', async (_name, callable, status) => {
  const ticket = await seedTicket(organisation, status);
  runBeforeNextCall(QueueChange.prototype, 'commitWrites', deactivateRoom2);

  const request = callInProcess(callable, organisation.operator, {
    request_id: randomUUID(),
    unit_id: organisation.unit.id,
    ticket_id: ticket.id,
    service_point_id: organisation.room2.id,
  });

  await expect(request).rejects.toMatchObject({ reason: 'service_point_inactive' });
});

test('exactly one of a concurrent assignment and deactivation is refused', async () => {
  const results = await Promise.allSettled([
    addTicket(organisation, { service_point_id: organisation.room2.id }),
    deactivateRoom2(),
  ]);

  expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual([
    expect.stringMatching(/^service_point_(inactive|has_waiting_tickets)$/),
  ]);
});
