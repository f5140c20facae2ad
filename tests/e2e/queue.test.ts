import { MINUTE_MS } from '@/domain/unit-time';

import { test } from '../support/display-fixtures';
import { openLiveDisplay, skipOverlay } from '../support/display-page';
import { expect, VIEWPORTS } from '../support/e2e-fixtures';
import { seedTicket, seedTickets } from '../support/queue-actions';
import { readQueue } from '../support/queue-assertions';
import { warmFunctionsBeforeAll } from '../support/warm-functions';

warmFunctionsBeforeAll(['createTicket', 'callNextTicket', 'updateTicketStatus', 'requeueTicket']);

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Waits until the button is not busy, because a busy button ignores presses. */
async function pressButton(page, name) {
  await expect(getButton(page, name)).not.toHaveAttribute('aria-busy', 'true');
  await getButton(page, name).click();
}

async function addTicketOnPhone(phone, { code, isPriority }) {
  await pressButton(phone, 'Ticket');
  await phone.getByLabel('Ticket code').fill(code);
  if (isPriority) await phone.getByRole('radio', { name: 'Priority' }).click();
  await pressButton(phone, 'Add to queue');
  await pressButton(phone, 'Done');
}

async function expectOverlay(tv, title, room) {
  await expect(tv.getByTestId('overlay-title')).toHaveText(title);
  await expect(tv.getByTestId('overlay-room')).toHaveText(room);
}

test('a typed 047 is called as 047, and again in the room that it is forwarded to', async ({
  organisation,
  openPhone,
  openTv,
}) => {
  const [{ page: tv }, phone] = await Promise.all([
    openLiveDisplay(openTv, organisation),
    openPhone({ user: organisation.operator }),
  ]);
  await addTicketOnPhone(phone, { code: '047' });
  await pressButton(phone, 'Call next · 047');
  await expectOverlay(tv, '047', 'ROOM 01');
  await skipOverlay(tv, 1);

  await pressButton(phone, 'Start service');
  await pressButton(phone, 'Forward');
  await phone.getByRole('radio', { name: 'Room 02' }).click();
  await pressButton(phone, 'Forward 047');
  await pressButton(phone, 'Room 01. Change room');
  await phone.getByRole('radio', { name: 'Room 02' }).click();
  await pressButton(phone, 'Call next · 047');

  await expectOverlay(tv, '047', 'ROOM 02');
});

test('a priority ticket has the same position on the phone and the TV', async ({ organisation, openPhone, openTv }) => {
  await seedTickets(organisation, [
    { code: 'W40', created_at: Date.now() - 40 * MINUTE_MS },
    { code: 'W10', created_at: Date.now() - 10 * MINUTE_MS },
  ]);
  const [{ page: tv }, phone] = await Promise.all([
    openLiveDisplay(openTv, organisation),
    openPhone({ user: organisation.operator }),
  ]);

  await addTicketOnPhone(phone, { code: 'P1', isPriority: true });

  const expectedOrder = [/W40/, /P1/, /W10/];
  await expect(phone.getByRole('button', { name: /, No name,/ })).toHaveText(expectedOrder);
  await expect(tv.getByTestId('waiting-ticket')).toHaveText(expectedOrder);
});

test('a retry after a lost response makes no second call', async ({ organisation, openPhone }) => {
  await seedTickets(organisation, [{}, {}]);
  const phone = await openPhone({ user: organisation.operator });
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await phone.route('**/callNextTicket', dropResponse, { times: 1 });
  await pressButton(phone, 'Call next · S1');
  await expect(phone.getByText('No connection – retry')).toBeVisible();

  await Promise.all([phone.waitForResponse('**/callNextTicket'), pressButton(phone, 'Call next · S2')]);

  expect((await readQueue(organisation)).events).toMatchObject([{ ticket_code: 'S1' }]);
});

test('"Edit ticket" focuses the name field', async ({ organisation, openPhone }) => {
  await seedTicket(organisation, 'waiting', { code: 'W1' });
  const phone = await openPhone({ user: organisation.operator });
  await pressButton(phone, /^W1,/);

  await pressButton(phone, /^Edit ticket/);

  await expect(phone.getByLabel('Customer name')).toBeFocused();
});

test('a tablet shows the waiting list beside the current ticket', async ({ organisation, openPhone }) => {
  await seedTicket(organisation, 'called', { code: 'C1' });
  await seedTicket(organisation, 'waiting', { code: 'W1' });

  const tablet = await openPhone({ user: organisation.operator, viewport: VIEWPORTS.tablet });

  const getStartX = async (code) => (await tablet.getByText(code, { exact: true }).boundingBox()).x;
  expect(await getStartX('C1')).toBeLessThan(VIEWPORTS.tablet.width / 2);
  expect(await getStartX('W1')).toBeGreaterThan(VIEWPORTS.tablet.width / 2);
});
