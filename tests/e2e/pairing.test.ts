import { warmFunctions } from '../../dev/emulators/start-emulators';
import { confirmPairing, getField, pairTv, pressButton, readDeviceCode, signIn } from '../support/auth-flows';
import { waitUntilLive } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { testPorts } from '../support/test-ports';

test.beforeAll(() => warmFunctions(testPorts, ['deviceCodeStart', 'deviceCodeStatus', 'approveDeviceCode']));

test('a pairing link survives signing in, and the TV goes live with no key pressed', async ({
  organisation,
  openTv,
  openPhone,
}) => {
  const tv = await openTv();
  const code = await readDeviceCode(tv);
  const phone = await openPhone({ path: `/pair?code=${code}` });

  await signIn(phone, organisation.operator);
  await expect(getField(phone, 'Code on the TV')).toHaveValue(code);
  await confirmPairing(phone);

  await waitUntilLive(tv);
  await expect(tv.getByText('Test Clinic')).toBeVisible();
});

test('a tablet is paired as a display', async ({ organisation, openPhone }) => {
  const tablet = await openPhone({ viewport: VIEWPORTS.tablet });
  await pressButton(tablet, 'Use this device as a display');
  const phone = await openPhone({ user: organisation.operator, path: '/account' });

  await phone.getByRole('button', { name: /^Pair a TV/ }).click();
  await pairTv(phone, tablet);

  await waitUntilLive(tablet);
});

test('a removed TV returns to Sign-in', async ({ organisation, openTv }) => {
  const tv = await openTv();
  const approval = { code: await readDeviceCode(tv), name: 'Lobby', unit_id: organisation.unit.id };
  const { user_id } = await organisation.operator.callFunction('approveDeviceCode', approval);
  await waitUntilLive(tv);

  await organisation.admin.callFunction('removeDisplay', { display_id: user_id });

  await expect(tv.getByText('An admin has removed this device’s access.')).toBeVisible();
  await expect(tv.getByTestId('device-code')).not.toHaveText(approval.code);
});
