import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { AppError } from '@/domain/app-error';
import { MINUTE_MS } from '@/domain/unit-time';

import { createFakeServices, UNIT_KEYS, USER_ID } from '../../../tests/support/fake-services';
import { renderApp } from '../../../tests/support/render-app';

let services;

/** Parses a June 2026 time in the unit's time zone, Europe/Lisbon. */
const parseTime = (time, day = '10') => Date.parse(`2026-06-${day}T${time}+01:00`);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findRow = (code) => screen.findByRole('button', { name: new RegExp(`^${code},`) });
const getListedCodes = () => screen.UNSAFE_getByType(FlatList).props.data.map((ticket) => ticket.code);

function saveTicket(code, fields = {}) {
  const ticket = { id: code, code, status: 'done', position: 0, created_at: parseTime('09:00'), ...fields };
  services.database.saveDocument('tickets', { ...UNIT_KEYS, ...ticket });
}

/** Saves A1 to A<ticketCount>, one a minute. The oldest is Inês's. */
function saveManyTickets(ticketCount) {
  for (let number = 1; number <= ticketCount; number += 1) {
    const customer_name = number === 1 ? 'Inês Ávila' : null;
    saveTicket(`A${number}`, { customer_name, created_at: parseTime('08:00') + number * MINUTE_MS });
  }
}

async function renderHistory(nowMs = parseTime('12:00')) {
  jest.useFakeTimers({ now: nowMs });
  await renderApp(services, '/history');
  await advanceTime(1);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Search by name or code'), text);
  await advanceTime(1);
}

beforeEach(() => {
  services = createFakeServices();
});

describe('the list', () => {
  test("holds the tickets of the unit's local day, newest first", async () => {
    saveTicket('A99', { created_at: parseTime('23:59:59', '09') });
    saveTicket('A01', { created_at: parseTime('00:00') });
    saveTicket('A02', { created_at: parseTime('11:00') });

    await renderHistory();

    expect(getListedCodes()).toEqual(['A02', 'A01']);
  });

  test('shows a change of status at once', async () => {
    saveTicket('A01', { status: 'waiting', customer_name: 'Maria Santos' });
    await renderHistory();

    act(() => saveTicket('A01', { status: 'called', service_point_id: 'room-2' }));

    expect(screen.getByLabelText('A01, Maria Santos, Called, 09:00 · Room 02')).toBeOnTheScreen();
  });

  test('loads 50 more tickets at its end', async () => {
    saveManyTickets(120);
    await renderHistory();
    expect(getListedCodes()).toHaveLength(50);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime(1);

    expect(getListedCodes()).toHaveLength(100);
  });

  test('shows the empty state on a day without tickets', async () => {
    await renderHistory();

    expect(screen.getByText('No tickets on this day')).toBeOnTheScreen();
  });

  test('retries a failed listener', async () => {
    await renderHistory();
    act(() => services.database.failListeners('tickets', new AppError('network', 'Listener failed')));
    saveTicket('A01');

    await pressButton('Try again');

    expect(await findRow('A01')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds a ticket beyond the first page, ignoring case and accents', async () => {
    saveManyTickets(120);
    await renderHistory();

    await searchFor('ines avila');

    expect(getListedCodes()).toEqual(['A1']);
  });

  test('says when nothing matches', async () => {
    saveTicket('A01');
    await renderHistory();

    await searchFor('nobody');

    expect(screen.getByText('No match on this day')).toBeOnTheScreen();
  });
});

describe('the day picker', () => {
  test('steps to the previous day', async () => {
    saveTicket('A07', { created_at: parseTime('10:00', '09') });
    await renderHistory();

    await pressButton('Previous day');

    expect(getListedCodes()).toEqual(['A07']);
  });

  test('opens a day of an earlier month from the calendar', async () => {
    saveTicket('A07', { created_at: Date.parse('2026-05-31T10:00+01:00') });
    await renderHistory();

    await pressButton('Today. Choose a day');
    await pressButton('Previous month');
    fireEvent.press(screen.getByRole('radio', { name: 'Sunday 31 May' }));

    expect(await findRow('A07')).toBeOnTheScreen();
  });

  test('offers no day after today', async () => {
    await renderHistory();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

    await pressButton('Today. Choose a day');

    expect(screen.getByRole('radio', { name: 'Thursday 11 June' })).toBeDisabled();
  });

  test('follows today across midnight', async () => {
    saveTicket('A01');
    await renderHistory(parseTime('23:59:30'));

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('No tickets on this day')).toBeOnTheScreen();
  });
});

describe("a ticket's sheet", () => {
  function saveCall(sequence, time, label) {
    services.database.saveDocument('callEvents', {
      ...UNIT_KEYS,
      id: `call-${time}`,
      ticket_id: 'A01',
      ticket_code: 'A01',
      service_point_id: 'room-1',
      service_point_label: label,
      announced_by: USER_ID,
      created_at: parseTime(time),
      sequence,
      call_count: sequence,
    });
  }

  async function openTicket(fields) {
    saveTicket('A01', fields);
    await renderHistory();
    await pressButton(/^A01,/);
  }

  test('lists the timeline in order', async () => {
    saveCall(1, '09:10', 'Room 01');
    saveCall(2, '09:12', 'Room 02');

    await openTicket({ started_at: parseTime('09:13'), closed_at: parseTime('09:30') });

    const expectedEntries = [
      'Joined the queue09:00',
      'Called to Room 0109:10',
      'Called again to Room 0209:12',
      'Service started09:13',
      'Served09:30',
    ];
    const entries = screen.getAllByRole('listitem');
    expect(entries).toHaveLength(expectedEntries.length);
    expectedEntries.forEach((text, index) => expect(entries[index]).toHaveTextContent(text));
  });

  test.each([
    ['no_show', 'Bring back', null],
    ['no_show', 'Bring back to Room 02', 'room-2'],
    ['cancelled', 'Bring back', null],
  ])('requeues a %s ticket with "%s"', async (status, buttonName, expectedServicePointId) => {
    const requeueTicket = jest.fn(() => ({ ticket_id: 'new', code: 'A01' }));
    services.functions.handlers.requeueTicket = requeueTicket;
    await openTicket({ status, service_point_id: 'room-2' });

    await pressButton(buttonName);

    expect(await screen.findByText('A01 is back in the queue')).toBeOnTheScreen();
    expect(requeueTicket.mock.calls).toMatchObject([[{ ticket_id: 'A01', service_point_id: expectedServicePointId }]]);
  });

  test("shows the server's refusal to bring a ticket back", async () => {
    services.functions.handlers.requeueTicket = () => {
      throw new AppError('duplicate_code', 'code=A01 is open', { code: 'A01' });
    };
    await openTicket({ status: 'no_show' });

    await pressButton('Bring back');

    expect(await screen.findByText('Ticket A01 is already in the queue or being served.')).toBeOnTheScreen();
  });

  test('does not offer to bring back a served ticket', async () => {
    await openTicket({ status: 'done' });

    expect(screen.getByText('Joined the queue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Bring back' })).toBeNull();
  });

  test('does not offer to bring a ticket back twice', async () => {
    saveTicket('B01', { status: 'waiting', previous_ticket_id: 'A01', created_at: parseTime('10:00') });

    await openTicket({ status: 'no_show' });

    expect(screen.getByText('Back in the queue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Bring back' })).toBeNull();
  });
});
