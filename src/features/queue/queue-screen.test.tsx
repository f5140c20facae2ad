import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';
import { DAY_MS, MINUTE_MS } from '@/domain/unit-time';

import { UNIT_ID, UNIT_KEYS } from '../../../tests/support/fake-services';
import { renderQueue, saveTicket, TICKET_RESULT } from '../../../tests/support/render-queue';
import { getCallInputs, pressButton, pressControl } from '../../../tests/support/screen-actions';

const WAITING = { code: 'A01', customer_name: 'Maria Santos' };
const CALLED = { ...WAITING, status: 'called', service_point_id: 'room-1', call_count: 1 };

const returnTicketResult = () => TICKET_RESULT;

function saveHeartbeat(services, fields) {
  services.database.saveDocument('displayHeartbeats', { ...UNIT_KEYS, id: 'tv', user_id: 'tv', ...fields });
}

describe('the waiting list', () => {
  test('says what to do when it is empty', async () => {
    await renderQueue();

    expect(await screen.findByText('Add a ticket when a customer arrives.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call next' })).toBeDisabled();
  });

  test('labels a row with its code, name, flags, room and wait', async () => {
    const flags = { is_priority: true, needs_assistance: true, service_point_id: 'room-2' };
    await renderQueue({ tickets: [{ ...WAITING, ...flags, created_at: Date.now() - 65.5 * MINUTE_MS }] });

    expect(
      await screen.findByLabelText('A01, Maria Santos, Priority, Needs assistance, Room 02, 1 h 5 min'),
    ).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long queue', async () => {
    await renderQueue({ tickets: Array.from({ length: 300 }, (_, index) => ({ code: `B${index}` })) });

    await screen.findByText('Waiting · 300');
    expect(screen.getAllByLabelText(/^B\d+,/).length).toBeLessThan(50);
  });

  test('filters by a name typed without accents', async () => {
    await renderQueue({ tickets: [WAITING, { code: 'A02', customer_name: 'Tomás Ribeiro' }] });
    await pressButton('Search by name or code');

    fireEvent.changeText(screen.getByPlaceholderText('Search by name or code'), 'tomas');

    expect(screen.getAllByLabelText(/^A0\d,/).map((row) => row.props.accessibilityLabel.slice(0, 3))).toEqual(['A02']);
  });

  test('offers a retry after a listener fails', async () => {
    const services = await renderQueue({ tickets: [WAITING] });
    await screen.findByText('Maria Santos');
    await act(async () => services.database.failListeners('tickets', new AppError('network', 'Simulated failure')));

    await pressButton('Try again');

    expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
  });
});

describe('"Call next"', () => {
  test('names the first ticket that is not assigned to another room', async () => {
    await renderQueue({ tickets: [{ ...WAITING, service_point_id: 'room-2' }, { code: 'A02' }] });

    expect(await screen.findByRole('button', { name: 'Call next · A02' })).toBeEnabled();
  });

  test('calls from the chosen room, with haptic feedback', async () => {
    const services = await renderQueue({ tickets: [WAITING], handlers: { callNextTicket: returnTicketResult } });
    await pressButton('Room 01. Change room');
    await pressControl('radio', 'Room 02');

    await pressButton(/^Call next/);

    expect(getCallInputs(services, 'callNextTicket')).toMatchObject([{ unit_id: UNIT_ID, service_point_id: 'room-2' }]);
    expect(services.device.playHaptic).toHaveBeenLastCalledWith('success');
  });

  test('makes one call for a double tap, even if the response arrives between the taps', async () => {
    const services = await renderQueue({ tickets: [WAITING], handlers: { callNextTicket: returnTicketResult } });

    await pressButton(/^Call next/);
    await act(async () => jest.advanceTimersByTime(200));
    await pressButton(/^Call next/);

    expect(getCallInputs(services, 'callNextTicket')).toHaveLength(1);
  });

  test('makes a second call for a tap one second later', async () => {
    const services = await renderQueue({ tickets: [WAITING], handlers: { callNextTicket: returnTicketResult } });

    await pressButton(/^Call next/);
    await act(async () => jest.advanceTimersByTime(1_000));
    await pressButton(/^Call next/);

    expect(new Set(getCallInputs(services, 'callNextTicket').map((input) => input.request_id)).size).toBe(2);
  });

  test('reports a network failure and retries with the same request_id', async () => {
    const services = await renderQueue({ tickets: [WAITING] });
    await pressButton(/^Call next/);
    await screen.findByText('No connection – retry');

    await pressButton(/^Call next/);

    const [firstInput, secondInput] = getCallInputs(services, 'callNextTicket');
    expect(secondInput).toEqual(firstInput);
  });
});

describe('a current ticket', () => {
  test.each([
    ['called', 'Recall', 'recallTicket', { service_point_id: 'room-1' }],
    ['called', 'Start service', 'updateTicketStatus', { status: 'in_service' }],
    ['in_service', 'Done', 'updateTicketStatus', { status: 'done' }],
  ])('when %s, "%s" sends %s', async (status, label, name, expectedFields) => {
    const services = await renderQueue({ tickets: [{ ...CALLED, status }], handlers: { [name]: returnTicketResult } });

    await pressButton(label);

    expect(getCallInputs(services, name)).toMatchObject([{ ticket_id: 'A01', ...expectedFields }]);
  });

  test('a double tap on "Start service" does not also finish the service', async () => {
    const services = await renderQueue({ tickets: [CALLED], handlers: { updateTicketStatus: returnTicketResult } });
    await pressButton('Start service');
    await act(async () => saveTicket(services, { ...CALLED, status: 'in_service' }));

    await pressButton('Done');

    expect(getCallInputs(services, 'updateTicketStatus')).toHaveLength(1);
  });

  test('disables the no-show before the third call', async () => {
    await renderQueue({ tickets: [{ ...CALLED, call_count: 2 }] });

    await pressButton('More actions for A01');

    expect(screen.getByRole('button', { name: /^No-show/ })).toBeDisabled();
  });

  test('tells the operator to meet a customer who needs assistance', async () => {
    await renderQueue({ tickets: [{ ...CALLED, needs_assistance: true }] });

    expect(await screen.findByText('Needs assistance – go and meet them')).toBeOnTheScreen();
  });

  test("from a deactivated room is recalled to the operator's room", async () => {
    const services = await renderQueue({
      tickets: [{ ...CALLED, service_point_id: 'room-2' }],
      handlers: { recallTicket: returnTicketResult },
      prepare: ({ database }) => database.saveDocument('servicePoints', { id: 'room-2', active: false }),
    });

    await pressButton('Recall');

    expect(getCallInputs(services, 'recallTicket')).toMatchObject([{ service_point_id: 'room-1' }]);
  });

  test('of another room is listed without a card', async () => {
    await renderQueue({ tickets: [{ ...CALLED, service_point_id: 'room-2' }] });

    expect(await screen.findByLabelText('A01, Maria Santos, Room 02, Called')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Recall' })).toBeNull();
  });
});

describe('warnings', () => {
  test('appear when the heartbeats stop', async () => {
    await renderQueue({ prepare: (services) => saveHeartbeat(services, { last_seen_at: Date.now() - 2 * MINUTE_MS }) });
    await screen.findByText('Nobody is waiting');
    expect(screen.queryByText(/^The TV is offline/)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText(/^The TV is offline/)).toBeOnTheScreen();
  });

  test('repeat a TV without audio in the no-show question', async () => {
    await renderQueue({
      tickets: [{ ...CALLED, call_count: 3 }],
      prepare: (services) => saveHeartbeat(services, { last_seen_at: Date.now(), has_audio: false }),
    });

    await pressButton('No-show');

    expect(screen.getAllByText(/^The TV has no sound/)).toHaveLength(2);
  });

  test('offer to cancel the tickets of earlier days', async () => {
    await renderQueue({
      tickets: [{ ...WAITING, created_at: Date.now() - 2 * DAY_MS }],
      handlers: { cancelStaleTickets: () => ({ cancelled_count: 1 }) },
    });
    await screen.findByText('1 ticket is left from an earlier day');

    await pressButton('Clear');
    await pressButton('Cancel tickets');

    expect(await screen.findByText('Tickets cancelled: 1')).toBeOnTheScreen();
  });
});
