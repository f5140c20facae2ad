import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';

import { createFakeServices, ORG_ID } from '../../../tests/support/fake-services';
import { pressTexts } from '../../../tests/support/press-texts';
import { renderApp } from '../../../tests/support/render-app';

const NEW_ACCOUNT = { uid: 'new-user', email: 'sam@example.com', isEmailVerified: false };

async function renderSignedOut(path, options) {
  const services = createFakeServices({ role: null, ...options });
  await renderApp(services, path);
  return services;
}

async function renderWelcome(account, options) {
  const services = await renderSignedOut('/', options);
  await act(async () => services.auth.setAccount(account));
  return services;
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitCredentials(buttonName, email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressTexts(buttonName);
}

describe('Sign-in', () => {
  test('normalizes the email and keeps the password as typed', async () => {
    const services = await renderSignedOut('/');

    await submitCredentials('Sign in', ' Sam@Example.com ', ' secret ');

    expect(services.auth.signInWithPassword).toHaveBeenCalledWith('sam@example.com', ' secret ');
  });

  test('shows an invalid email beside its field and sends nothing', async () => {
    const services = await renderSignedOut('/');

    await submitCredentials('Sign in', 'sam', 'secret');

    expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(services.auth.signInWithPassword).not.toHaveBeenCalled();
  });

  test.each([
    ['wrong_credentials', 'Wrong email or password'],
    ['network', 'No connection – retry'],
  ])('shows reason %s and keeps what was typed', async (reason, expectedMessage) => {
    const services = await renderSignedOut('/');
    services.auth.signInWithPassword.mockRejectedValue(new AppError(reason, 'refused'));

    await submitCredentials('Sign in', 'sam@example.com', 'secret');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  });

  test('sends a reset link to the email that was typed on Sign-in', async () => {
    const services = await renderSignedOut('/');
    await fillField('Email', 'sam+desk@example.com');

    await pressTexts('Forgot your password?');
    await pressTexts('Send link');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(services.auth.sendPasswordResetEmail).toHaveBeenCalledWith('sam+desk@example.com', 'en');
  });
});

describe('Sign-up', () => {
  test('refuses a password under 8 characters', async () => {
    const services = await renderSignedOut('/sign-up');

    await submitCredentials('Create account', 'sam@example.com', 'short');

    expect(await screen.findByRole('alert', { name: 'Use at least 8 characters' })).toBeOnTheScreen();
    expect(services.auth.createAccount).not.toHaveBeenCalled();
  });

  test('sends the verification email and opens Welcome', async () => {
    const services = await renderSignedOut('/sign-up');

    await submitCredentials('Create account', 'sam@example.com', 'long enough');

    expect(await screen.findByText('Verify your email')).toBeOnTheScreen();
    expect(services.auth.sendVerificationEmail).toHaveBeenCalledTimes(1);
  });

  test('says when the verification email was not sent', async () => {
    const services = await renderSignedOut('/sign-up');
    services.auth.sendVerificationEmail.mockRejectedValue(new AppError('network', 'offline'));

    await submitCredentials('Create account', 'sam@example.com', 'long enough');

    expect(await screen.findByText(/^We couldn’t send the link/)).toBeOnTheScreen();
  });
});

describe('Welcome', () => {
  test('says when the email is not verified yet', async () => {
    await renderWelcome(NEW_ACCOUNT);

    await pressTexts('I’ve opened the link');

    expect(await screen.findByText(/^Not verified yet/)).toBeOnTheScreen();
  });

  test('continues by itself once the email is verified', async () => {
    const services = await renderWelcome(NEW_ACCOUNT);
    await screen.findByText('Verify your email');

    services.auth.reloadAccount.mockResolvedValue({ ...NEW_ACCOUNT, isEmailVerified: true });
    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
  });

  test('explains a refused organisation', async () => {
    const createOrganisation = () => Promise.reject(new AppError('organisation_creation_not_allowed', 'refused'));
    await renderWelcome({ ...NEW_ACCOUNT, isEmailVerified: true }, { handlers: { createOrganisation } });

    await fillField('Organisation name', 'Harbour Health');
    await pressTexts('Create organisation');

    expect(await screen.findByText(/^This email isn’t allowed to create an organisation/)).toBeOnTheScreen();
  });

  test.each([
    ['admin', '/manage'],
    ['operator', '/queue'],
  ])('continues as %s to %s when the StaffUser appears', async (role, expectedPathname) => {
    const services = await renderWelcome(NEW_ACCOUNT);
    await screen.findByText('Verify your email');

    const staffUser = { id: NEW_ACCOUNT.uid, org_id: ORG_ID, email: NEW_ACCOUNT.email, role };
    await act(async () => services.database.saveDocument('staffUsers', staffUser));

    await waitFor(() => expect(screen).toHavePathname(expectedPathname));
  });
});
