import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/app-error';

import { createRequestIdTracker } from './request-id-tracker';

const INPUT = { service_point_id: 'room-1' };

let lastSuccess;

beforeEach(() => {
  jest.useFakeTimers();
  lastSuccess = { timeMs: 0 };
});

afterEach(() => jest.useRealTimers());

function createTracker(name = 'callNextTicket') {
  return createRequestIdTracker(name, randomUUID, lastSuccess);
}

/** Sends a request that fails with `reason`, or succeeds without one, and returns its id. */
async function sendRequest(tracker, { reason, input = INPUT } = {}) {
  const send = jest.fn(async () => reason && Promise.reject(new AppError(reason, 'Simulated failure')));
  await Promise.allSettled([tracker.sendRequest(input, send)]);
  return send.mock.calls[0][0];
}

test.each(['network', 'unknown', 'unauthenticated'])('reuses the id after reason %s', async (reason) => {
  const tracker = createTracker();
  const failedId = await sendRequest(tracker, { reason });

  expect(await sendRequest(tracker)).toBe(failedId);
});

test.each([undefined, 'queue_empty'])('uses a new id after a definite answer (reason %s)', async (reason) => {
  const tracker = createTracker();
  const failedId = await sendRequest(tracker, { reason: 'network' });
  await sendRequest(tracker, { reason });

  expect(await sendRequest(tracker)).not.toBe(failedId);
});

test('uses a new id for a different input', async () => {
  const tracker = createTracker();
  const failedId = await sendRequest(tracker, { reason: 'network' });

  expect(await sendRequest(tracker, { input: { service_point_id: 'room-2' } })).not.toBe(failedId);
});

test('uses a new id for "Call next" more than a minute after the failure', async () => {
  const tracker = createTracker();
  const failedId = await sendRequest(tracker, { reason: 'network' });
  jest.advanceTimersByTime(60_001);

  expect(await sendRequest(tracker)).not.toBe(failedId);
});

test('uses a new id for "Call next" once another action has succeeded', async () => {
  const tracker = createTracker();
  const failedId = await sendRequest(tracker, { reason: 'network' });
  jest.advanceTimersByTime(5_000);
  await sendRequest(createTracker('updateTicketStatus'));

  expect(await sendRequest(tracker)).not.toBe(failedId);
});

test('keeps the id of a new ticket without a time limit', async () => {
  const tracker = createTracker('createTicket');
  const failedId = await sendRequest(tracker, { reason: 'network' });
  jest.advanceTimersByTime(3_600_000);

  expect(await sendRequest(tracker)).toBe(failedId);
});
