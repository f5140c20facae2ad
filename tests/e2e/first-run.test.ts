import {
  createOrganisation,
  getField,
  openPasswordResetLink,
  pairTv,
  pressButton,
  signIn,
  signUp,
} from '../support/auth-flows';
import { clearEmulators } from '../support/clear-emulators';
import { waitUntilLive } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { warmFunctionsBeforeAll } from '../support/warm-functions';

const OWNER = { email: 'owner@harbour.test', password: 'owner-password' };
const OPERATOR = { email: 'operator@harbour.test', password: 'operator-password' };

warmFunctionsBeforeAll([
  'createOrganisation',
  'saveUnit',
  'saveServicePoint',
  'inviteStaffUser',
  'deviceCodeStart',
  'deviceCodeStatus',
  'approveDeviceCode',
  'createTicket',
  'callNextTicket',
]);

test('an empty project reaches a calling TV through the screens alone', async ({ openPhone, openTv }) => {
  await clearEmulators();
  const admin = await openPhone({ viewport: VIEWPORTS.desktop });

  await test.step('sign up and create the organisation', async () => {
    await signUp(admin, OWNER);
    await createOrganisation(admin, 'Harbour Health');
  });

  await test.step('create a unit and a room', async () => {
    await pressButton(admin, 'Add a unit');
    await getField(admin, 'Unit name').fill('Harbour Clinic');
    await pressButton(admin, 'Create unit');
    await pressButton(admin, 'Add rooms');
    await pressButton(admin, 'Add room or counter');
    await getField(admin, 'Name').fill('Room 7');
    await pressButton(admin, 'Save');
    await expect(admin.getByRole('dialog')).toBeHidden();
    await pressButton(admin, 'Back');
  });

  await test.step('invite an operator', async () => {
    await admin.getByRole('button', { name: /^Team/ }).click();
    await pressButton(admin, 'Invite someone');
    await getField(admin, 'Email').fill(OPERATOR.email);
    await pressButton(admin, 'Send invitation');
    await expect(admin.getByText(`Password email sent to ${OPERATOR.email}`)).toBeVisible();
    await pressButton(admin, 'Back');
  });

  const tv = await openTv();
  await test.step('pair a TV', async () => {
    await pressButton(admin, 'Pair a TV');
    await pairTv(admin, tv);
    await pressButton(admin, 'Done');
    await waitUntilLive(tv);
  });

  await test.step('call a customer as the operator', async () => {
    await openPasswordResetLink(OPERATOR);
    const operator = await openPhone();
    await signIn(operator, OPERATOR);
    await operator.getByRole('button', { name: 'Ticket', exact: true }).last().click();
    await operator.getByLabel('Customer name').fill('Maria Santos');
    await pressButton(operator, 'Add to queue');
    await pressButton(operator, 'Done');
    await pressButton(operator, 'Call next · A01');
  });

  await expect(tv.getByTestId('overlay-title')).toHaveText('MARIA S.');
  await expect(tv.getByTestId('overlay-room')).toHaveText('ROOM 7');
  await expect(admin.getByRole('button', { name: /Harbour Clinic/ })).toBeVisible();
  await expect(admin.getByText('Getting started')).toBeHidden();
});
