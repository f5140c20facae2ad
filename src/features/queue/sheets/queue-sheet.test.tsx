import { screen } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';

import { UNIT_ID } from '../../../../tests/support/fake-services';
import { renderQueue, TICKET_RESULT } from '../../../../tests/support/render-queue';
import { changeText, getCallInputs, pressButton, pressControl } from '../../../../tests/support/screen-actions';

const WAITING = { code: 'A01', customer_name: 'Maria Santos' };
const NAME_LABEL = 'Customer name (optional)';

const returnTicketResult = () => TICKET_RESULT;

function buildRefusal(reason, params) {
  return () => Promise.reject(new AppError(reason, 'Simulated refusal', params));
}

describe('a new ticket', () => {
  async function openNewTicketSheet(options) {
    const services = await renderQueue(options);
    await pressButton('Ticket');
    return services;
  }

  test('previews the automatic code', async () => {
    await openNewTicketSheet({ tickets: [WAITING] });

    expect(await screen.findByPlaceholderText('Automatic · A02')).toBeOnTheScreen();
  });

  test('sends the normalized fields', async () => {
    const services = await openNewTicketSheet({ handlers: { createTicket: returnTicketResult } });
    await changeText(NAME_LABEL, ' Lucía  Fernández ');
    await changeText('Ticket code', ' xpto-1 ');
    await pressControl('radio', 'Priority');
    await pressControl('switch', /^Needs assistance/);
    await pressButton(/Any room/);
    await pressControl('radio', 'Room 02');

    await pressButton('Add to queue');

    expect(getCallInputs(services, 'createTicket')).toMatchObject([
      {
        customer_name: 'Lucía Fernández',
        code: 'XPTO1',
        is_priority: true,
        needs_assistance: true,
        service_point_id: 'room-2',
      },
    ]);
  });

  test('shows the assigned code, then an empty form for the next customer', async () => {
    await openNewTicketSheet({ handlers: { createTicket: returnTicketResult } });
    await changeText(NAME_LABEL, 'Lucía');
    await pressButton('Add to queue');
    expect(await screen.findByText('A01')).toBeOnTheScreen();

    await pressButton('Add another');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  test.each([
    [NAME_LABEL, 'x'.repeat(101), 'Use at most 100 characters'],
    ['Ticket code', 'A#1', 'Use up to 8 letters or digits'],
  ])('names the problem of an invalid "%s" and sends nothing', async (label, text, expectedMessage) => {
    const services = await openNewTicketSheet();
    await changeText(label, text);

    await pressButton('Add to queue');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getCallInputs(services, 'createTicket')).toEqual([]);
  });

  test('reports a duplicate code once', async () => {
    await openNewTicketSheet({ handlers: { createTicket: buildRefusal('duplicate_code', { code: 'B7' }) } });

    await pressButton('Add to queue');

    expect(await screen.findByText('Ticket B7 is already in the queue or being served.')).toBeOnTheScreen();
  });

  test('keeps the typed name after a network failure and retries with the same request_id', async () => {
    const services = await openNewTicketSheet();
    await changeText(NAME_LABEL, 'Lucía');
    await pressButton('Add to queue');
    await screen.findByText('No connection – retry');

    await pressButton('Add to queue');

    const [firstInput, secondInput] = getCallInputs(services, 'createTicket');
    expect(secondInput).toMatchObject({ customer_name: 'Lucía', request_id: firstInput.request_id });
  });

  test('disables the room picker while the request is pending', async () => {
    await openNewTicketSheet({ handlers: { createTicket: () => new Promise(() => {}) } });

    await pressButton('Add to queue');

    expect(screen.getByRole('button', { name: /Any room/ })).toBeDisabled();
  });

  test('asks before discarding a typed name', async () => {
    await openNewTicketSheet();
    await changeText(NAME_LABEL, 'Lucía');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Lucía');
  });
});

describe('a waiting ticket', () => {
  async function openActions(handlers) {
    const services = await renderQueue({ tickets: [WAITING], handlers });
    await pressButton(/^A01,/);
    return services;
  }

  test('says which room has already called it', async () => {
    await openActions({ callTicket: buildRefusal('ticket_already_called', { code: 'A01', room: 'Room 02' }) });

    await pressButton('Call to Room 01');

    expect(await screen.findByText('A01 has already been called to Room 02.')).toBeOnTheScreen();
  });

  test('moves to the front', async () => {
    const services = await openActions({ updateTicket: returnTicketResult });

    await pressButton('Move to the front');

    expect(getCallInputs(services, 'updateTicket')).toMatchObject([{ ticket_id: 'A01', move_to_front: true }]);
  });

  test('an edit sends only the changed field', async () => {
    const services = await openActions({ updateTicket: returnTicketResult });
    await pressButton(/^Edit ticket/);
    await changeText(NAME_LABEL, 'Maria Souza');

    await pressButton('Save');

    expect(getCallInputs(services, 'updateTicket')).toEqual([
      { request_id: expect.any(String), unit_id: UNIT_ID, ticket_id: 'A01', customer_name: 'Maria Souza' },
    ]);
  });

  test('is cancelled only after a confirmation', async () => {
    const services = await openActions({ updateTicketStatus: returnTicketResult });
    await pressButton('Cancel ticket');
    expect(getCallInputs(services, 'updateTicketStatus')).toEqual([]);

    await pressButton('Cancel ticket');

    expect(getCallInputs(services, 'updateTicketStatus')).toMatchObject([{ ticket_id: 'A01', status: 'cancelled' }]);
  });
});

test('forwards a ticket in service to the chosen room', async () => {
  const tickets = [{ ...WAITING, status: 'in_service', service_point_id: 'room-1' }];
  const services = await renderQueue({ tickets, handlers: { requeueTicket: returnTicketResult } });
  await pressButton('Forward');
  await pressControl('radio', 'Room 02');

  await pressButton('Forward A01');

  expect(getCallInputs(services, 'requeueTicket')).toMatchObject([{ ticket_id: 'A01', service_point_id: 'room-2' }]);
});

describe('the notice', () => {
  const handlers = { saveNotice: () => ({}) };

  test('is saved from the header', async () => {
    const services = await renderQueue({ handlers });
    await pressButton('Notice on the TV');
    await changeText('Notice', 'Back at 14:00');

    await pressButton('Show on the TV');

    expect(getCallInputs(services, 'saveNotice')).toEqual([{ unit_id: UNIT_ID, notice_text: 'Back at 14:00' }]);
  });

  test('is cleared from its banner', async () => {
    const services = await renderQueue({
      handlers,
      prepare: ({ database }) => database.saveDocument('unitSettings', { id: UNIT_ID, notice_text: 'Back at 14:00' }),
    });
    await pressButton('Edit');

    await pressButton('Clear notice');

    expect(getCallInputs(services, 'saveNotice')).toEqual([{ unit_id: UNIT_ID, notice_text: '' }]);
  });
});
