import { compareQueueOrder } from '@/domain/ticket-rules';

import { readStoredDocuments } from './test-organisation';

/** Returns the organisation's stored tickets in queue order, its events in sequence order, and its queue state. */
export async function readQueue(organisation) {
  const [tickets, events, [state]] = await Promise.all(
    ['tickets', 'callEvents', 'queueStates'].map((collection) => readStoredDocuments(collection, organisation.id)),
  );
  return {
    tickets: tickets.sort(compareQueueOrder),
    events: events.sort((first, second) => first.sequence - second.sequence),
    state,
  };
}

export async function readWaitingCodes(organisation) {
  const { tickets } = await readQueue(organisation);
  return tickets.filter((ticket) => ticket.status === 'waiting').map((ticket) => ticket.code);
}

/** Asserts that `sendRequest` fails with `expectedError` and leaves the organisation's queue unchanged. */
export async function expectRefusal(organisation, sendRequest, expectedError) {
  const queueBefore = await readQueue(organisation);
  await expect(sendRequest()).rejects.toMatchObject(expectedError);
  expect(await readQueue(organisation)).toEqual(queueBefore);
}
