import { warmFunctions } from '../../dev/emulators/start-emulators';
import {
  createOrganisation,
  getField,
  openPasswordResetLink,
  pressButton,
  signIn,
  signInWithRemote,
  signUp,
} from '../support/auth-flows';
import { expect } from '../support/e2e-fixtures';
import { test } from '../support/fault-proxy';
import { createRemoteDriver } from '../support/remote-driver';
import { createTestEmail, TEST_PASSWORD } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';

const UNKNOWN_CREDENTIALS = { email: 'g@g.gg', password: 'gg' };

// A cold start on a slow machine can exceed the app's request timeout.
test.beforeAll(() => warmFunctions(testPorts, ['createOrganisation']));

test('acceptance 1: signing in with no network shows "No connection – retry"', async ({ openTv, faultProxy }) => {
  faultProxy.setFault('refuse');
  const page = await openTv(faultProxy.appOptions);

  await signInWithRemote(page, UNKNOWN_CREDENTIALS);

  await expect(page.getByText('No connection – retry')).toBeVisible();
  await createRemoteDriver(page).expectFocus('Sign in');
});

test('acceptance 2: the D-pad alone signs in and reaches the Unit picker', async ({ organisation, openTv }) => {
  const page = await openTv();

  await signInWithRemote(page, organisation.operator);

  await expect(page.getByRole('heading', { name: 'Choose a unit' })).toBeVisible();
  await expect(page.getByText('Test Clinic')).toBeVisible();
  expect(await createRemoteDriver(page).listReachableControls()).toEqual(['Sign out', 'Test Clinic, Lisbon']);
});

test('the D-pad reaches every control of Sign-in, also after an error', async ({ openTv }) => {
  const page = await openTv();
  const remote = createRemoteDriver(page);

  await signInWithRemote(page, UNKNOWN_CREDENTIALS);
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await remote.expectFocus('Password');
  await expect(page.getByTestId('focus-outline')).toHaveCount(1);
  expect(await remote.listReachableControls()).toEqual(['Email', 'Password', 'Sign in']);

  await remote.selectControl('Password');
  await remote.expectFocus('g');
  expect(await remote.listReachableControls()).toHaveLength(47);

  await remote.pressBack();
  await remote.expectFocus('Password');
});

test('a new account verifies its email, creates an organisation and lands in Manage', async ({ openPhone }) => {
  const page = await openPhone();

  await signUp(page, { email: createTestEmail(), password: TEST_PASSWORD });
  await createOrganisation(page, 'Harbour Health');

  await expect(page.getByRole('tab', { name: 'Manage' })).toHaveAttribute('aria-selected', 'true');
});

test('an operator resets the password and signs in with the new one', async ({ organisation, openPhone }) => {
  const credentials = { email: organisation.operator.email, password: 'a new password' };
  const page = await openPhone();

  await getField(page, 'Email').fill(credentials.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');
  await openPasswordResetLink(credentials);
  await pressButton(page, 'Back to sign-in');
  await signIn(page, credentials);

  await expect(page).toHaveURL(/\/queue$/);
});
